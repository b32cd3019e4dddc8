import { format } from "date-fns/format";

import type { CatalogRepository, RepositoryServices } from "@/lib/database/catalog-repository";
import { runCleanup } from "@/lib/database/media-cleanup-queue";
import { createTimeSlicer } from "@/lib/domain/time-slicing";
import { toTimestamp } from "@/lib/format/dates";
import { getMediaPath } from "@/lib/media/media-paths";
import { createTemporaryPath } from "@/lib/media/temporary-files";
import type { Catalog } from "@/lib/schemas/catalog";
import type { FilePath } from "@/lib/services/file-store";

import { DATABASE_ENTRY, MANIFEST_ENTRY_NAME, type MediaEntry } from "./backup-entries";
import { assertFreeSpace } from "./backup-errors";
import { planBackup } from "./backup-plan";
import { type ChunkSink, createFileSource, writeFile } from "./chunks";
import { createDatabaseSource } from "./database-json";
import { createEntryTracker, type TransferOptions } from "./entry-tracker";
import { BACKUP_VERSION, countRecords } from "./manifest";
import { ZipWriter } from "./zip-writer";

export type CreatedBackup = {
  /** The zip, in temporary storage. */
  path: FilePath;
  /** The size of the content, without the zip's headers. */
  sizeBytes: number;
  createdAt: string;
  snapshot: Catalog;
  /** Files that a record references but the phone no longer has. */
  missingEntries: MediaEntry[];
};

async function writeBackup(
  { fileStore, cryptoProvider, deviceInfo, getCurrentTime }: RepositoryServices,
  snapshot: Catalog,
  { signal, onProgress }: TransferOptions,
): Promise<CreatedBackup> {
  const now = getCurrentTime();
  const createdAt = toTimestamp(now);
  const yieldIfDue = createTimeSlicer(signal);
  const plan = await planBackup(fileStore, snapshot, yieldIfDue);
  const { totalBytes, missingEntries } = plan;
  await assertFreeSpace(fileStore, totalBytes);

  async function writeZip(fileSink: ChunkSink): Promise<void> {
    const zip = new ZipWriter(fileSink, now);
    const tracker = createEntryTracker({ cryptoProvider, yieldIfDue, totalBytes, onProgress });
    const databaseSource = tracker.trackEntry(DATABASE_ENTRY, createDatabaseSource(snapshot));
    await zip.addEntry(DATABASE_ENTRY.name, databaseSource);
    for (const entry of plan.mediaEntries) {
      const mediaPath = getMediaPath(snapshot.mediaDirectory, entry.fileName);
      const mediaSource = tracker.trackEntry(entry, createFileSource(fileStore, mediaPath));
      await zip.addEntry(entry.name, mediaSource);
    }

    const { appVersion } = deviceInfo;
    const counts = countRecords(snapshot);
    const fields = { version: BACKUP_VERSION, createdAt, appVersion, counts } as const;
    const manifest = { ...fields, checksum: await tracker.calculateChecksum(fields) };
    const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest, null, 2));
    await zip.addEntry(MANIFEST_ENTRY_NAME, (sink) => sink(manifestBytes));
    await zip.writeDirectory();
  }

  const fileName = `Dunnage-backup-${format(now, "yyyy-MM-dd-HHmm")}.zip`;
  const path = createTemporaryPath(fileName, { now, createId: cryptoProvider.createId });
  try {
    await writeFile(fileStore, path, writeZip);
  } catch (error) {
    await runCleanup(() => fileStore.deleteFile(path));
    throw error;
  }
  return { path, sizeBytes: totalBytes, createdAt, snapshot, missingEntries };
}

/** Writes the current catalog to a zip. Edits and deletions made meanwhile do not affect it. */
export function createBackup(
  services: RepositoryServices,
  repository: CatalogRepository,
  options: TransferOptions = {},
): Promise<CreatedBackup> {
  return repository.retainMediaDuring(async () => {
    // An empty change writes nothing, and returns the snapshot after every commit in progress.
    const snapshot = await repository.commitChange((catalog) => catalog);
    return writeBackup(services, snapshot, options);
  });
}
