import type { FilePicker, FilePickResult } from "@/lib/services/file-picker";
import type { FileStore } from "@/lib/services/file-store";

export class FakeFilePicker implements FilePicker {
  /** The file that the user picks. Without one, the user cancels. */
  selectedFile?: { name: string; bytes: Uint8Array };

  private pickCount = 0;
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async pickFile(maxBytes: number): Promise<FilePickResult> {
    if (!this.selectedFile) return { status: "cancelled" };
    const { name, bytes } = this.selectedFile;
    if (bytes.length > maxBytes) return { status: "tooLarge", name, sizeBytes: bytes.length };

    this.pickCount += 1;
    const path = `cache/picked/file-${this.pickCount}` as const;
    await this.fileStore.writeBytes(path, bytes);
    return { status: "picked", file: { path, name, sizeBytes: bytes.length } };
  }
}
