// TODO: implement.
export type PdfPrinter = object;
