import type { YieldIfDue } from "@/lib/domain/time-slicing";
import { getMediaPath } from "@/lib/media/media-paths";
import type { Catalog } from "@/lib/schemas/catalog";
import type { FileStore } from "@/lib/services/file-store";

import { listMediaEntries, type MediaEntry } from "./backup-entries";
import { createDatabaseSource } from "./database-json";

type BackupPlan = { mediaEntries: MediaEntry[]; missingEntries: MediaEntry[]; totalBytes: number };

/** Measures what a backup of `catalog` will hold, and finds the files that are missing. */
export async function planBackup(
  fileStore: FileStore,
  catalog: Catalog,
  yieldIfDue: YieldIfDue,
): Promise<BackupPlan> {
  const plan: BackupPlan = { mediaEntries: [], missingEntries: [], totalBytes: 0 };

  const databaseSource = createDatabaseSource(catalog);
  await databaseSource((chunk) => {
    plan.totalBytes += chunk.length;
    return yieldIfDue();
  });

  for (const entry of listMediaEntries(catalog.bottles)) {
    const path = getMediaPath(catalog.mediaDirectory, entry.fileName);
    const sizeBytes = await fileStore.getFileSize(path);
    if (sizeBytes === null) {
      plan.missingEntries.push(entry);
    } else {
      plan.mediaEntries.push(entry);
      plan.totalBytes += sizeBytes;
    }
    await yieldIfDue();
  }
  return plan;
}
