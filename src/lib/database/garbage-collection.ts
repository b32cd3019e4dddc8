import { millisecondsInDay } from "date-fns/constants";

import {
  getMediaDirectoryPath,
  getMediaFileNames,
  getMediaPath,
  MEDIA_ROOT_PATH,
} from "@/lib/media/media-paths";
import type { Catalog } from "@/lib/schemas/catalog";
import type { FileStore } from "@/lib/services/file-store";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import type { Services } from "@/lib/services/services";

import {
  getReferencedKeys,
  getReferencedMediaDirectories,
  isDataKey,
  type StoredRoot,
} from "./storage-format";

const LAST_MEDIA_SCAN_KEY = "cleanup:last-media-scan";
const MEDIA_SCAN_INTERVAL_MS = 30 * millisecondsInDay;
/** Listing blocks the JavaScript thread, so a larger directory is not scanned at every launch. */
const MAX_FILE_COUNT_FOR_EVERY_LAUNCH = 200;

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

/** Resolves to true, and stores the time, at most once per MEDIA_SCAN_INTERVAL_MS. */
async function claimMediaScan(store: KeyValueStore, now: Date): Promise<boolean> {
  const lastScanTimeMs = Number(await store.getItem(LAST_MEDIA_SCAN_KEY));
  if (Math.abs(now.getTime() - lastScanTimeMs) < MEDIA_SCAN_INTERVAL_MS) return false;
  await store.setItem(LAST_MEDIA_SCAN_KEY, String(now.getTime()));
  return true;
}

export async function deleteUnreferencedMediaFiles(
  {
    fileStore,
    keyValueStore,
    getCurrentTime,
  }: Pick<Services, "fileStore" | "keyValueStore" | "getCurrentTime">,
  { bottles, mediaDirectory }: Catalog,
): Promise<void> {
  const fileNames = bottles.flatMap(getMediaFileNames);
  const isLarge = fileNames.length > MAX_FILE_COUNT_FOR_EVERY_LAUNCH;
  if (isLarge && !(await claimMediaScan(keyValueStore, getCurrentTime()))) return;

  const referencedFileNames = new Set(fileNames);
  for (const fileName of await fileStore.listDirectory(getMediaDirectoryPath(mediaDirectory))) {
    if (!referencedFileNames.has(fileName)) {
      await fileStore.deleteFile(getMediaPath(mediaDirectory, fileName));
    }
  }
}
