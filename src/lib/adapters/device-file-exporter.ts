import type { FileExporter } from "@/lib/services/file-exporter";

// TODO: implement.
export function createDeviceFileExporter(): FileExporter {
  return {} as FileExporter;
}
