import type { FileStore } from "@/lib/services/file-store";
import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  PickedPhoto,
} from "@/lib/services/photo-picker";

export class FakePhotoPicker implements PhotoPicker {
  outcome: PhotoPickResult["status"] | "failed" = "picked";
  /** How many photos the user selects, if that many are allowed. */
  selectionCount = 1;
  hasPendingPhoto = false;
  readonly requestedSources: PhotoSource[] = [];

  private createdCount = 0;
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
    this.requestedSources.push(source);
    if (this.outcome === "failed") throw new Error(`injected failure of source ${source}`);
    if (this.outcome !== "picked") return { status: this.outcome };

    const photos: [PickedPhoto, ...PickedPhoto[]] = [await this.createPhoto()];
    while (photos.length < Math.min(this.selectionCount, maxCount)) {
      photos.push(await this.createPhoto());
    }
    return { status: "picked", photos };
  }

  async getPendingPhoto(): Promise<PickedPhoto | null> {
    if (!this.hasPendingPhoto) return null;
    this.hasPendingPhoto = false;
    return this.createPhoto();
  }

  /** Each file holds its own path as content. */
  private async createPhoto(): Promise<PickedPhoto> {
    this.createdCount += 1;
    const path = `cache/picked/${this.createdCount}/photo.jpg` as const;
    const thumbnailPath = `cache/picked/${this.createdCount}/thumbnail.jpg` as const;
    for (const filePath of [path, thumbnailPath]) {
      await this.fileStore.writeBytes(filePath, new TextEncoder().encode(filePath));
    }
    return { path, thumbnailPath, width: 1500, height: 2000 };
  }
}
