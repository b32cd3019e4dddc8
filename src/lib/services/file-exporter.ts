import type { FilePath } from "./file-store";

/** Hands a file to the user. The last segment of `path` is the name that the receiver sees. */
export type FileExporter = {
  /** Opens the share sheet. It resolves the same way for a cancel, so never report "saved". */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  /** Copies the file into a directory that the user picks. */
  saveToDirectory(path: FilePath): Promise<"saved" | "cancelled">;
};
