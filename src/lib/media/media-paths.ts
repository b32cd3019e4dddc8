import type { Bottle } from "@/lib/schemas/bottle";
import type { Photo } from "@/lib/schemas/bottle-records";
import type { FilePath } from "@/lib/services/file-store";
import type { PhotoFiles } from "@/lib/services/photo-picker";

/** Holds one media directory per catalog: the current one, and one that a restore replaced. */
export const MEDIA_ROOT_PATH = "documents/media";

export function getMediaDirectoryPath(mediaDirectory: string): FilePath {
  return `${MEDIA_ROOT_PATH}/${mediaDirectory}`;
}

export function getMediaPath(mediaDirectory: string, fileName: string): FilePath {
  return `${getMediaDirectoryPath(mediaDirectory)}/${fileName}`;
}

export function getPhotoFiles(mediaDirectory: string, photo: Photo): PhotoFiles {
  return {
    path: getMediaPath(mediaDirectory, photo.fileUri),
    thumbnailPath: getMediaPath(mediaDirectory, photo.thumbnailUri),
  };
}

/** Returns the name of every file that the bottle references. */
export function getMediaFileNames({ photos, documents }: Bottle): string[] {
  return [
    ...photos.flatMap((photo) => [photo.fileUri, photo.thumbnailUri]),
    ...documents.map((document) => document.fileUri),
  ];
}
