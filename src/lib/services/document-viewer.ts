import type { FilePath } from "./file-store";

export type DocumentViewer = {
  /** Hands the file to another app, chosen by its extension. Rejects if none can open it. */
  openDocument(path: FilePath): Promise<void>;
};
