import type { PdfPrinter } from "@/lib/services/pdf-printer";

// TODO: implement.
export function createDevicePdfPrinter(): PdfPrinter {
  return {};
}
