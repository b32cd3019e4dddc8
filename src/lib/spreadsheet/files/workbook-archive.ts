import { type UnzipFileInfo, unzipSync, zipSync } from "fflate";

import { createFileError } from "./file-errors";
import { createLimitError, MAX_UNPACKED_BYTES } from "./file-limits";

const PICTURE_ENTRY_NAME = /^(xl\/media|Pictures|Thumbnails)\//;

/** Reads the central directory without inflating anything. */
function listEntries(archiveBytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archiveBytes, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/**
 * Returns the xlsx or ods archive without compression or pictures. The xlsx package is not given
 * compressed data, because its inflater has no size limit and can loop on a damaged stream.
 */
export function inflateWorkbookArchive(archiveBytes: Uint8Array): Uint8Array {
  const entries = listEntries(archiveBytes);
  if (entries.some(({ name }) => name === "manifest.json")) throw createFileError("backup");

  const unpackedByteCount = entries.reduce(
    (sum, { size, originalSize }) => sum + Math.max(size, originalSize),
    0,
  );
  if (unpackedByteCount > MAX_UNPACKED_BYTES) throw createLimitError("unpackedSize");
  // Deflate adds little overhead, so such an entry understates its unpacked size.
  if (entries.some(({ size, originalSize }) => size > originalSize * 2 + 1024)) {
    throw createFileError("unreadable");
  }

  const files = unzipSync(archiveBytes, { filter: ({ name }) => !PICTURE_ENTRY_NAME.test(name) });
  return zipSync(files, { level: 0 });
}
