import type { PdfPrinter } from "@/lib/services/pdf-printer";

import type { BrowserFileStore } from "./browser-file-store";

/** A web page cannot write a PDF, so the output is the HTML, which the browser can open and print. */
export function createBrowserPdfPrinter(fileStore: BrowserFileStore): PdfPrinter {
  return {
    usesCssPageRule: true,
    printToFile: ({ html, fileName }) =>
      fileStore.writeTemporaryBlob(
        fileName.replace(/\.pdf$/, ".html"),
        new Blob([html], { type: "text/html" }),
      ),
  };
}
