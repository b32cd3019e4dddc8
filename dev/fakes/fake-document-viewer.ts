import type { DocumentViewer } from "@/lib/services/document-viewer";
import type { FilePath } from "@/lib/services/file-store";

export class FakeDocumentViewer implements DocumentViewer {
  hasViewerApp = true;
  readonly openedPaths: FilePath[] = [];

  async openDocument(path: FilePath): Promise<void> {
    if (!this.hasViewerApp) throw new Error(`injected failure of opening ${path}`);
    this.openedPaths.push(path);
  }
}
