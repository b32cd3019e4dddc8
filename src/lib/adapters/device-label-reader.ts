import type { LabelReader } from "@/lib/services/label-reader";

// TODO: implement.
export function createDeviceLabelReader(): LabelReader {
  return {};
}
