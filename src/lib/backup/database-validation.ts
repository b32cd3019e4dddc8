import type { YieldIfDue } from "@/lib/domain/time-slicing";
import { getMediaFileNames } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";

import { assertIntact } from "./backup-errors";
import type { BackupDatabase } from "./database-json";
import { countRecords, type RecordCounts } from "./manifest";

const CHILD_KEYS = ["photos", "documents", "drams", "journalEntries", "valueEntries"] as const;

function assertUniqueIds(listName: string, records: readonly { id: string }[]): void {
  const ids = new Set(records.map(({ id }) => id));
  assertIntact(ids.size === records.length, `ids in ${listName} must be unique`);
}

function assertDramReferences({ drams, journalEntries }: Bottle): void {
  const dramIds = new Set(drams.map(({ id }) => id));
  assertIntact(
    journalEntries.every(({ dramId }) => dramId === undefined || dramIds.has(dramId)),
    "dramId must reference a dram of the same bottle",
  );
}

/** Checks what the record schemas cannot: counts, unique ids and references between records. */
export async function validateDatabase(
  database: BackupDatabase,
  expectedCounts: RecordCounts,
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const counts = countRecords(database);
  for (const key of ["bottles", "wishItems", ...CHILD_KEYS] as const) {
    assertIntact(counts[key] === expectedCounts[key], `counts.${key} must be ${counts[key]}`);
  }
  assertUniqueIds("bottles", database.bottles);
  assertUniqueIds("wishlist", database.wishlist);

  const fileNames = new Set<string>();
  for (const bottle of database.bottles) {
    for (const key of CHILD_KEYS) assertUniqueIds(key, bottle[key]);
    assertDramReferences(bottle);
    for (const fileName of getMediaFileNames(bottle)) {
      assertIntact(!fileNames.has(fileName), `file ${fileName} must belong to one record`);
      fileNames.add(fileName);
    }
    await yieldIfDue();
  }
}
