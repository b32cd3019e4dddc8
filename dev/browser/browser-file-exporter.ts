import type { FileExporter } from "@/lib/services/file-exporter";
import type { FilePath, FileStore } from "@/lib/services/file-store";

/** Sharing and saving both download the file. */
export function createBrowserFileExporter(fileStore: FileStore): FileExporter {
  function downloadFile(path: FilePath): void {
    const link = document.createElement("a");
    link.href = fileStore.resolveUri(path);
    link.download = path.slice(path.lastIndexOf("/") + 1);
    link.click();
  }

  return {
    shareFile: async (path) => downloadFile(path),
    saveToDirectory: async (path) => {
      downloadFile(path);
      return "saved";
    },
  };
}
