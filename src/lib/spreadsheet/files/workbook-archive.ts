import { strFromU8, type UnzipFileInfo, unzipSync, zipSync } from "fflate";

import { createFileError } from "./file-errors";
import { createLimitError, MAX_ROW_NUMBER, MAX_UNPACKED_BYTES } from "./file-limits";

const PICTURE_ENTRY_NAME = /^(xl\/media|Pictures|Thumbnails)\//;
const WORKSHEET_ENTRY_NAME = /^xl\/worksheets\/[^/]+\.xml$/;
/** Long enough to reach past the few thousand empty, formatted rows that can end a worksheet. */
const WORKSHEET_TAIL_BYTES = 256 * 1024;
/** The end of a cell's value or inline text, if it is not empty. */
const CELL_CONTENT_END = /[^>\s]<\/[vt]>/;
const ROW_NUMBER_ATTRIBUTE = /\br="(\d+)"/;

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

/** Returns the number of the last row with content in the tail of an xlsx worksheet, or 0. */
function findLastRowNumber(worksheetBytes: Uint8Array): number {
  const tailXml = strFromU8(worksheetBytes.subarray(-WORKSHEET_TAIL_BYTES));
  const rowXml = tailXml.split("<row ").findLast((xml) => CELL_CONTENT_END.test(xml)) ?? "";
  return Number(ROW_NUMBER_ATTRIBUTE.exec(rowXml)?.[1] ?? 0);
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
  // Checked before parsing, which takes many seconds at the row limit.
  const exceedsRowLimit = Object.entries(files).some(
    ([name, bytes]) => WORKSHEET_ENTRY_NAME.test(name) && findLastRowNumber(bytes) > MAX_ROW_NUMBER,
  );
  if (exceedsRowLimit) throw createLimitError("rowCount");
  return zipSync(files, { level: 0 });
}
