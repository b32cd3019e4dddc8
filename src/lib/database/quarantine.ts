import { MEDIA_ROOT_PATH } from "@/lib/media/media-paths";
import type { FileStore } from "@/lib/services/file-store";
import type { KeyValueStore } from "@/lib/services/key-value-store";

import {
  getKeyRevision,
  getQuarantinedRootKey,
  isDataKey,
  ROOT_KEY,
  type StoredRoot,
} from "./storage-format";

type StorageServices = { keyValueStore: KeyValueStore; fileStore: FileStore };
type StorageInventory = NonNullable<StoredRoot["quarantine"]>;

/** Lists every data key and media directory, whether or not a root references it. */
export async function listStoredData(services: StorageServices): Promise<StorageInventory> {
  return {
    keys: (await services.keyValueStore.getAllKeys()).filter(isDataKey),
    mediaDirectories: await services.fileStore.listDirectory(MEDIA_ROOT_PATH),
  };
}

export function getHighestRevision({ keys }: StorageInventory): number {
  return keys.reduce((highest, key) => Math.max(highest, getKeyRevision(key)), 0);
}

/** Copies the root of a catalog that failed to load, and lists everything that must be kept. */
export async function createQuarantine(services: StorageServices): Promise<StorageInventory> {
  const inventory = await listStoredData(services);
  const rootText = await services.keyValueStore.getItem(ROOT_KEY);
  if (rootText === null) return inventory;

  const rootCopyKey = getQuarantinedRootKey(getHighestRevision(inventory) + 1);
  await services.keyValueStore.setItem(rootCopyKey, rootText);
  return { ...inventory, keys: [...inventory.keys, rootCopyKey] };
}
