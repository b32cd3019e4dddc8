import type { PdfPrinter } from "@/lib/services/pdf-printer";

import type { BrowserFileStore } from "./browser-file-store";

// TODO: implement.
export function createBrowserPdfPrinter(fileStore: BrowserFileStore): PdfPrinter {
  return { fileStore };
}
