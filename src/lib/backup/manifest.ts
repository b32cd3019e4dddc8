import * as z from "zod";

import { MAX_BOTTLE_COUNT } from "@/lib/constants/limits";
import type { Catalog } from "@/lib/schemas/catalog";
import { timestampSchema } from "@/lib/schemas/primitives";

import { InvalidBackupError, parseBackupJson } from "./backup-errors";

export const BACKUP_VERSION = 1;

const countSchema = z.int().min(0);

const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  appVersion: z.string(),
  counts: z.object({
    bottles: countSchema,
    drams: countSchema,
    journalEntries: countSchema,
    valueEntries: countSchema,
    photos: countSchema,
    documents: countSchema,
    wishItems: countSchema,
  }),
  checksum: z.string(),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type RecordCounts = Manifest["counts"];

export function parseManifest(text: string): Manifest {
  const { version } = parseBackupJson(text, z.object({ version: z.int() }));
  if (version > BACKUP_VERSION) {
    const message = `version must be at most ${BACKUP_VERSION}, received ${version}`;
    throw new InvalidBackupError("newerFormat", message);
  }
  const manifest = parseBackupJson(text, manifestSchema);
  const bottleCount = manifest.counts.bottles;
  if (bottleCount > MAX_BOTTLE_COUNT) {
    const message = `counts.bottles must be at most ${MAX_BOTTLE_COUNT}, received ${bottleCount}`;
    throw new InvalidBackupError("tooManyBottles", message);
  }
  return manifest;
}

export function countChildRecords(
  bottles: Catalog["bottles"],
  key: Exclude<keyof RecordCounts, "bottles" | "wishItems">,
): number {
  return bottles.reduce((count, bottle) => count + bottle[key].length, 0);
}

export function countRecords({
  bottles,
  wishlist,
}: Pick<Catalog, "bottles" | "wishlist">): RecordCounts {
  return {
    bottles: bottles.length,
    drams: countChildRecords(bottles, "drams"),
    journalEntries: countChildRecords(bottles, "journalEntries"),
    valueEntries: countChildRecords(bottles, "valueEntries"),
    photos: countChildRecords(bottles, "photos"),
    documents: countChildRecords(bottles, "documents"),
    wishItems: wishlist.length,
  };
}
