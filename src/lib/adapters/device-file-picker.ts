import type { FilePicker } from "@/lib/services/file-picker";

// TODO: implement.
export function createDeviceFilePicker(): FilePicker {
  return {} as FilePicker;
}
