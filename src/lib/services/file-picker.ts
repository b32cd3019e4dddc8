import type { FilePath } from "./file-store";

/** A copy of the chosen file in temporary storage. `name` is the original file name. */
export type PickedFile = { path: FilePath; name: string; sizeBytes: number };

export type FilePickResult =
  | { status: "picked"; file: PickedFile }
  | { status: "tooLarge"; name: string; sizeBytes: number }
  | { status: "cancelled" };

export type FilePicker = {
  /** Offers files of every type. A file above `maxBytes` is reported without being kept. */
  pickFile(maxBytes: number): Promise<FilePickResult>;
};
