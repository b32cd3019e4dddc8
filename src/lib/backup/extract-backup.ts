import { BYTES_PER_MEGABYTE } from "@/lib/constants/limits";
import type { RepositoryServices } from "@/lib/database/catalog-repository";
import { createTimeSlicer } from "@/lib/domain/time-slicing";
import { getMediaPath } from "@/lib/media/media-paths";
import type { ChunkReader } from "@/lib/services/file-store";

import { DATABASE_ENTRY, listMediaEntries } from "./backup-entries";
import { assertFreeSpace, assertIntact } from "./backup-errors";
import { writeFile } from "./chunks";
import { type BackupDatabase, parseDatabase } from "./database-json";
import { validateDatabase } from "./database-validation";
import { createEntryTracker, type TransferOptions } from "./entry-tracker";
import type { Manifest } from "./manifest";
import { openBackup } from "./open-backup";
import { createEntrySource } from "./zip-entry";

/** The capacity of the key-value store. */
const MAX_DATABASE_BYTES = 512 * BYTES_PER_MEGABYTE;

type ExtractOptions = TransferOptions & { fileName: string; mediaDirectory: string };

/**
 * Verifies a whole backup while it extracts the media into `mediaDirectory`, which must be unused.
 * It reads only the entries that the validated records name. The caller cleans up after a failure.
 */
export async function extractBackup(
  { fileStore, cryptoProvider }: RepositoryServices,
  reader: ChunkReader,
  { fileName, mediaDirectory, signal, onProgress }: ExtractOptions,
): Promise<{ manifest: Manifest; database: BackupDatabase }> {
  const yieldIfDue = createTimeSlicer(signal);
  const { manifest, entries } = await openBackup(reader, fileName, yieldIfDue);
  const databaseEntry = entries.get(DATABASE_ENTRY.name);
  assertIntact(databaseEntry, `entry ${DATABASE_ENTRY.name} is missing`);
  assertIntact(databaseEntry.sizeBytes <= MAX_DATABASE_BYTES, "database exceeds its size limit");

  const totalBytes = [...entries.values()].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  await assertFreeSpace(fileStore, totalBytes);
  const tracker = createEntryTracker({ cryptoProvider, yieldIfDue, totalBytes, onProgress });

  const database = await parseDatabase(
    tracker.trackEntry(DATABASE_ENTRY, createEntrySource(reader, databaseEntry)),
    yieldIfDue,
  );
  await validateDatabase(database, manifest.counts, yieldIfDue);

  for (const mediaEntry of listMediaEntries(database.bottles)) {
    const zipEntry = entries.get(mediaEntry.name);
    // The checksum matches only if the file was already missing when the backup was made.
    if (!zipEntry) continue;
    const source = tracker.trackEntry(mediaEntry, createEntrySource(reader, zipEntry));
    await writeFile(fileStore, getMediaPath(mediaDirectory, mediaEntry.fileName), source);
  }

  const checksum = await tracker.calculateChecksum(manifest);
  assertIntact(checksum === manifest.checksum, "checksum must match the manifest");
  return { manifest, database };
}
