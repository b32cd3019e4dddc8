import type { Photo } from "@/lib/schemas/bottle-records";
import type { CryptoProvider } from "@/lib/services/crypto-provider";
import type { FileStore } from "@/lib/services/file-store";
import type { PhotoFiles } from "@/lib/services/photo-picker";

import { getPhotoFiles } from "./media-paths";

type PhotoStorageServices = { fileStore: FileStore; cryptoProvider: CryptoProvider };

/**
 * Copies `source` into `mediaDirectory` under new names and returns the record to commit. If no
 * commit references the copies, garbage collection deletes them at the next launch.
 */
export async function storePhoto(
  { fileStore, cryptoProvider }: PhotoStorageServices,
  mediaDirectory: string,
  source: PhotoFiles,
): Promise<Photo> {
  const id = cryptoProvider.createId();
  const photo = { id, fileUri: `${id}.jpg`, thumbnailUri: `${id}-thumbnail.jpg`, isPrimary: false };
  const destination = getPhotoFiles(mediaDirectory, photo);
  await fileStore.copyFile(source.path, destination.path);
  await fileStore.copyFile(source.thumbnailPath, destination.thumbnailPath);
  return photo;
}
