import { buf as calculateCrc32 } from "crc-32";

import type { YieldIfDue } from "@/lib/domain/time-slicing";
import type { ChunkReader } from "@/lib/services/file-store";

import { DATABASE_ENTRY, MANIFEST_ENTRY_NAME } from "./backup-entries";
import { assertIntact, InvalidBackupError } from "./backup-errors";
import { type Manifest, parseManifest } from "./manifest";
import { readZipDirectory } from "./zip-directory";
import { createEntrySource, type ZipEntry } from "./zip-entry";

const MAX_MANIFEST_BYTES = 64 * 1024;

const SPREADSHEET_FILE_NAME = /\.(csv|tsv|xlsx?|ods)$/i;
/** The entries that identify an xlsx file and an ods file. */
const WORKBOOK_ENTRY_NAMES = ["xl/workbook.xml", "content.xml"];

/** `entries` is keyed by the name relative to the manifest. */
type OpenedBackup = { manifest: Manifest; entries: Map<string, ZipEntry> };

async function assertZipFile(reader: ChunkReader, fileName: string): Promise<void> {
  const hasZipSignature = String.fromCharCode(...(await reader.read(0, 2))) === "PK";
  if (hasZipSignature || /\.zip$/i.test(fileName)) return;
  const reason = SPREADSHEET_FILE_NAME.test(fileName) ? "spreadsheet" : "notBackup";
  throw new InvalidBackupError(reason, "file has neither a zip signature nor a zip extension");
}

/** Returns "", or the directory name of a backup that was unpacked and zipped again. */
function findNamePrefix(entries: ZipEntry[]): string {
  for (const { name } of entries) {
    const prefix = name.slice(0, name.lastIndexOf("/") + 1);
    const baseName = name.slice(prefix.length);
    if (baseName === MANIFEST_ENTRY_NAME || baseName === DATABASE_ENTRY.name) return prefix;
  }
  const isWorkbook = entries.some(({ name }) => WORKBOOK_ENTRY_NAMES.includes(name));
  const reason = isWorkbook ? "spreadsheet" : "notBackup";
  throw new InvalidBackupError(reason, "zip has neither a manifest nor a database");
}

async function readManifest(reader: ChunkReader, entry: ZipEntry | undefined): Promise<Manifest> {
  assertIntact(entry, `entry ${MANIFEST_ENTRY_NAME} is missing`);
  assertIntact(entry.sizeBytes <= MAX_MANIFEST_BYTES, `manifest has ${entry.sizeBytes} bytes`);
  const bytes = new Uint8Array(entry.sizeBytes);
  const source = createEntrySource(reader, entry);
  let offset = 0;
  await source(async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  // The version is used before the checksum is known, and damage must not pass for a newer format.
  assertIntact(calculateCrc32(bytes) >>> 0 === entry.crc32, "manifest must match its CRC-32");
  return parseManifest(new TextDecoder().decode(bytes));
}

/** Identifies a picked file as a backup, and reads its directory and manifest. */
export async function openBackup(
  reader: ChunkReader,
  fileName: string,
  yieldIfDue: YieldIfDue,
): Promise<OpenedBackup> {
  await assertZipFile(reader, fileName);
  const zipEntries = await readZipDirectory(reader, yieldIfDue);
  const prefix = findNamePrefix(zipEntries);
  const entries = new Map<string, ZipEntry>();
  for (const entry of zipEntries) {
    if (entry.name.startsWith(prefix)) entries.set(entry.name.slice(prefix.length), entry);
  }
  return { manifest: await readManifest(reader, entries.get(MANIFEST_ENTRY_NAME)), entries };
}
