import type { FileExporter } from "@/lib/services/file-exporter";
import type { FilePath } from "@/lib/services/file-store";

export class FakeFileExporter implements FileExporter {
  outcome: "completed" | "cancelled" | "failed" = "completed";
  readonly sharedFiles: { path: FilePath; mimeType: string }[] = [];
  readonly savedPaths: FilePath[] = [];

  async shareFile(path: FilePath, mimeType: string): Promise<void> {
    if (this.outcome === "failed") throw new Error(`injected failure of sharing ${path}`);
    this.sharedFiles.push({ path, mimeType });
  }

  async saveToDirectory(path: FilePath): Promise<"saved" | "cancelled"> {
    if (this.outcome === "failed") throw new Error(`injected failure of saving ${path}`);
    if (this.outcome === "cancelled") return "cancelled";
    this.savedPaths.push(path);
    return "saved";
  }
}
