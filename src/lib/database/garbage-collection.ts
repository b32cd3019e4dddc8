import {
  getMediaDirectoryPath,
  getMediaFileNames,
  getMediaPath,
  MEDIA_ROOT_PATH,
} from "@/lib/media/media-paths";
import type { Catalog } from "@/lib/schemas/catalog";
import type { FileStore } from "@/lib/services/file-store";
import type { KeyValueStore } from "@/lib/services/key-value-store";

import {
  getReferencedKeys,
  getReferencedMediaDirectories,
  isDataKey,
  type StoredRoot,
} from "./storage-format";

export async function deleteUnreferencedKeys(
  store: KeyValueStore,
  root: StoredRoot,
): Promise<void> {
  const referencedKeys = getReferencedKeys(root);
  const dataKeys = (await store.getAllKeys()).filter(isDataKey);
  const unreferencedKeys = dataKeys.filter((key) => !referencedKeys.has(key));
  if (unreferencedKeys.length > 0) await store.multiRemove(unreferencedKeys);
}

export async function deleteUnreferencedMediaDirectories(
  fileStore: FileStore,
  root: StoredRoot,
): Promise<void> {
  const referencedDirectories = getReferencedMediaDirectories(root);
  for (const mediaDirectory of await fileStore.listDirectory(MEDIA_ROOT_PATH)) {
    if (!referencedDirectories.has(mediaDirectory)) {
      await fileStore.deleteDirectory(getMediaDirectoryPath(mediaDirectory));
    }
  }
}

export async function deleteUnreferencedMediaFiles(
  fileStore: FileStore,
  { bottles, mediaDirectory }: Catalog,
): Promise<void> {
  const storedFileNames = await fileStore.listDirectory(getMediaDirectoryPath(mediaDirectory));
  const referencedFileNames = new Set(bottles.flatMap(getMediaFileNames));
  for (const fileName of storedFileNames) {
    if (!referencedFileNames.has(fileName)) {
      await fileStore.deleteFile(getMediaPath(mediaDirectory, fileName));
    }
  }
}
