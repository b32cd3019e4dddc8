import { Inflate } from "fflate";

import type { ChunkReader } from "@/lib/services/file-store";

import { assertIntact, InvalidBackupError } from "./backup-errors";
import { type ChunkSink, type ChunkSource, readRange } from "./chunks";
import { readInteger } from "./zip-fields";

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands at most 1,032 times, so one chunk never inflates beyond about 4 MB. */
const DEFLATED_CHUNK_BYTES = 4096;

export type ZipEntry = {
  name: string;
  compressionMethod: number;
  crc32: number;
  sizeBytes: number;
  compressedBytes: number;
  headerOffset: number;
};

export function assertEntryBounds(entry: ZipEntry, directoryOffset: number): void {
  const { compressionMethod, sizeBytes, compressedBytes, headerOffset } = entry;
  assertIntact(
    headerOffset + compressedBytes < directoryOffset,
    "entry must precede the directory",
  );
  assertIntact(
    compressionMethod !== STORED_METHOD || sizeBytes === compressedBytes,
    "sizeBytes of a stored entry must equal compressedBytes",
  );
}

/** The app stores every entry, but a backup that was unpacked and zipped again is deflated. */
function createInflatingSink(sink: ChunkSink): ChunkSink {
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
  return async (deflatedChunk) => {
    try {
      inflater.push(deflatedChunk);
    } catch (cause) {
      throw new InvalidBackupError("damaged", "entry must be a valid deflate stream", { cause });
    }
    for (const chunk of inflatedChunks.splice(0)) await sink(chunk);
  };
}

async function readContent(reader: ChunkReader, entry: ZipEntry, sink: ChunkSink): Promise<void> {
  const header = await reader.read(entry.headerOffset, LOCAL_HEADER.length);
  assertIntact(readInteger(header, 0, 4) === LOCAL_HEADER.signature, "entry must have a header");
  const nameLength = readInteger(header, 26, 2);
  const extraFieldsLength = readInteger(header, 28, 2);
  const offset = entry.headerOffset + LOCAL_HEADER.length + nameLength + extraFieldsLength;
  const { compressedBytes: length, compressionMethod: method } = entry;
  assertIntact(offset + length <= reader.sizeBytes, "entry must be inside the file");

  if (method === STORED_METHOD) return readRange(reader, { offset, length }, sink);
  assertIntact(method === DEFLATE_METHOD, `compressionMethod must be 0 or 8, received ${method}`);
  const range = { offset, length, chunkBytes: DEFLATED_CHUNK_BYTES };
  return readRange(reader, range, createInflatingSink(sink));
}

/** Returns the content of `entry`. It never passes on more than the declared size. */
export function createEntrySource(reader: ChunkReader, entry: ZipEntry): ChunkSource {
  return async (sink) => {
    let remainingBytes = entry.sizeBytes;
    await readContent(reader, entry, (chunk) => {
      remainingBytes -= chunk.length;
      assertIntact(remainingBytes >= 0, "entry is longer than its declared sizeBytes");
      return sink(chunk);
    });
    assertIntact(remainingBytes === 0, "entry is shorter than its declared sizeBytes");
  };
}
