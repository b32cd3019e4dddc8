import type { FilePath } from "./file-store";

export const PDF_MIME_TYPE = "application/pdf";

/** In points, of which an inch has 72. */
export type PageLayout = { width: number; height: number; margin: number };

export type PrintJob = { html: string; page: PageLayout; fileName: string };

export type PdfPrinter = {
  /** Whether the HTML must set the page margins in CSS. Otherwise the printer applies them. */
  readonly usesCssPageRule: boolean;
  /** Resolves to a path in temporary storage. Images in the HTML must be data URIs. */
  printToFile(job: PrintJob): Promise<FilePath>;
};
