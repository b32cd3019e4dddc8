import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { PdfPrinter } from "@/lib/services/pdf-printer";

import { moveToTemporaryStorage } from "./device-files";

export function createDevicePdfPrinter(): PdfPrinter {
  return {
    // Only iOS reads the `margins` option.
    usesCssPageRule: Platform.OS === "android",

    async printToFile({ html, page: { width, height, margin }, fileName }) {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android otherwise scales the text by the system font size.
        textZoom: 100,
      });
      return moveToTemporaryStorage(uri, fileName);
    },
  };
}
