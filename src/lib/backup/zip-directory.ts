// fflate has no reader that seeks, and its streaming Unzip guesses where each entry ends.
// The offsets in this file are those of the zip specification, APPNOTE.TXT sections 4.3 and 4.5.3.
import { strFromU8 } from "fflate";

import { BYTES_PER_MEGABYTE } from "@/lib/constants/limits";
import type { YieldIfDue } from "@/lib/domain/time-slicing";
import type { ChunkReader } from "@/lib/services/file-store";

import { assertIntact } from "./backup-errors";
import { assertEntryBounds, type ZipEntry } from "./zip-entry";
import { readInteger } from "./zip-fields";

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };

const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
/** The value of a 32-bit field whose real value is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;

/** Twice the directory of a catalog that is at every limit. */
const MAX_DIRECTORY_BYTES = 128 * BYTES_PER_MEGABYTE;

/** `offset` and `length` are those of the central directory. */
type EndRecord = { entryCount: number; offset: number; length: number; endRecordOffset: number };

function findEndRecordIndex(tail: Uint8Array): number {
  let index = tail.length - END_RECORD.length;
  while (index >= 0 && readInteger(tail, index, 4) !== END_RECORD.signature) index -= 1;
  assertIntact(index >= 0, "zip must have an end of central directory record");
  return index;
}

async function readEndRecord(reader: ChunkReader): Promise<EndRecord> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailOffset = Math.max(0, reader.sizeBytes - maxTailLength);
  const tail = await reader.read(tailOffset, maxTailLength);
  const endIndex = findEndRecordIndex(tail);

  const locatorIndex = endIndex - ZIP64_LOCATOR.length;
  if (locatorIndex < 0 || readInteger(tail, locatorIndex, 4) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: readInteger(tail, endIndex + 10, 2),
      length: readInteger(tail, endIndex + 12, 4),
      offset: readInteger(tail, endIndex + 16, 4),
      endRecordOffset: tailOffset + endIndex,
    };
  }

  const endRecordOffset = readInteger(tail, locatorIndex + 8, 8);
  assertIntact(endRecordOffset < reader.sizeBytes, "Zip64 end record must be inside the file");
  const record = await reader.read(endRecordOffset, ZIP64_END_RECORD_LENGTH);
  return {
    entryCount: readInteger(record, 32, 8),
    length: readInteger(record, 40, 8),
    offset: readInteger(record, 48, 8),
    endRecordOffset,
  };
}

/** Replaces each marked field of `entry` with its 64-bit value from `extraFields`. */
function applyZip64Fields(entry: ZipEntry, extraFields: Uint8Array): void {
  const markedKeys = (["sizeBytes", "compressedBytes", "headerOffset"] as const).filter(
    (key) => entry[key] === ZIP64_MARKER,
  );
  if (markedKeys.length === 0) return;

  let fieldOffset = 0;
  while (readInteger(extraFields, fieldOffset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + readInteger(extraFields, fieldOffset + 2, 2);
  }
  markedKeys.forEach((key, index) => {
    entry[key] = readInteger(extraFields, fieldOffset + 4 + index * 8, 8);
  });
}

/** Parses the directory header at the start of `bytes`. */
function parseHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  const signature = readInteger(bytes, 0, 4);
  assertIntact(signature === DIRECTORY_HEADER.signature, "directory header must have a signature");
  const nameEnd = DIRECTORY_HEADER.length + readInteger(bytes, 28, 2);
  const extraFieldsEnd = nameEnd + readInteger(bytes, 30, 2);
  const entry = {
    // Decoded as Latin-1, because every name that a restore looks up is ASCII.
    name: strFromU8(bytes.subarray(DIRECTORY_HEADER.length, nameEnd), true),
    compressionMethod: readInteger(bytes, 10, 2),
    crc32: readInteger(bytes, 16, 4),
    compressedBytes: readInteger(bytes, 20, 4),
    sizeBytes: readInteger(bytes, 24, 4),
    headerOffset: readInteger(bytes, 42, 4),
  };
  applyZip64Fields(entry, bytes.subarray(nameEnd, extraFieldsEnd));
  return { entry, headerLength: extraFieldsEnd + readInteger(bytes, 32, 2) };
}

/** Reads the central directory of a zip or Zip64 file. */
export async function readZipDirectory(
  reader: ChunkReader,
  yieldIfDue: YieldIfDue,
): Promise<ZipEntry[]> {
  const { entryCount, offset, length, endRecordOffset } = await readEndRecord(reader);
  // This also rejects the end record of a nested zip, which a truncated file can end in.
  assertIntact(offset + length === endRecordOffset, "directory must end at the end record");
  assertIntact(length <= MAX_DIRECTORY_BYTES, `directory length ${length} exceeds its limit`);

  const entries: ZipEntry[] = [];
  let remainingBytes = await reader.read(offset, length);
  while (remainingBytes.length > 0) {
    const { entry, headerLength } = parseHeader(remainingBytes);
    assertEntryBounds(entry, offset);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerLength);
    await yieldIfDue();
  }
  assertIntact(entries.length === entryCount, `directory must hold ${entryCount} entries`);
  return entries;
}
