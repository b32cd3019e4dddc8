import type { FilePath, FileStore } from "@/lib/services/file-store";
import type { PdfPrinter, PrintJob } from "@/lib/services/pdf-printer";

/** Records each job, and writes its HTML in place of a PDF. */
export class FakePdfPrinter implements PdfPrinter {
  usesCssPageRule = true;
  outcome: "completed" | "failed" | "unresponsive" = "completed";
  readonly jobs: PrintJob[] = [];

  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async printToFile(job: PrintJob): Promise<FilePath> {
    this.jobs.push(job);
    if (this.outcome === "failed") throw new Error(`injected failure of printing ${job.fileName}`);
    if (this.outcome === "unresponsive") await new Promise(() => undefined);

    const path = `cache/printed/${this.jobs.length}/${job.fileName}` as const;
    await this.fileStore.writeBytes(path, new TextEncoder().encode(job.html));
    return path;
  }
}
