import { requireOptionalNativeModule } from "expo";

import type { LabelReader, RecognizedLine } from "@/lib/services/label-reader";

type TextRecognitionModule = {
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
};

export function createDeviceLabelReader(): LabelReader {
  const nativeModule = requireOptionalNativeModule<TextRecognitionModule>("TextRecognition");
  return {
    async read(imageUri) {
      if (!nativeModule) throw new Error("the TextRecognition module is not linked in this build");
      return nativeModule.recognizeLines(imageUri);
    },
  };
}
