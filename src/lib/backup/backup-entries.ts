import type { Bottle } from "@/lib/schemas/bottle";

import { countChildRecords } from "./manifest";

export const MANIFEST_ENTRY_NAME = "manifest.json";
export const DATABASE_ENTRY = { kind: "database", name: "database.json" } as const;

export type MediaEntry = {
  kind: "photo" | "document";
  /** The name in the zip. */
  name: string;
  /** The name in a media directory. */
  fileName: string;
  /** Counts the records of one kind from 1. A photo and its thumbnail share a number. */
  recordNumber: number;
  recordCount: number;
  bottle: Bottle;
};

export type BackupEntry = typeof DATABASE_ENTRY | MediaEntry;

/** Lists the files that `bottles` reference. The order is part of the checksum. */
export function listMediaEntries(bottles: readonly Bottle[]): MediaEntry[] {
  const entries: MediaEntry[] = [];
  const recordNumbers = { photo: 0, document: 0 };
  const recordCounts = {
    photo: countChildRecords(bottles, "photos"),
    document: countChildRecords(bottles, "documents"),
  };

  function addRecord(bottle: Bottle, kind: MediaEntry["kind"], fileNames: string[]): void {
    recordNumbers[kind] += 1;
    const recordNumber = recordNumbers[kind];
    const recordCount = recordCounts[kind];
    for (const fileName of fileNames) {
      const name = `${kind}s/${fileName}`;
      entries.push({ kind, name, fileName, recordNumber, recordCount, bottle });
    }
  }

  for (const bottle of bottles) {
    for (const { fileUri, thumbnailUri } of bottle.photos) {
      addRecord(bottle, "photo", [fileUri, thumbnailUri]);
    }
    for (const { fileUri } of bottle.documents) addRecord(bottle, "document", [fileUri]);
  }
  return entries;
}
