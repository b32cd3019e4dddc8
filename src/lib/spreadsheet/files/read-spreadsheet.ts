import { ensureString } from "ensure-string";

import { UserFacingError } from "@/lib/domain/errors";

import { hasContent, type Sheet } from "../sheet";
import { createFileError } from "./file-errors";
import { assertWithinSheetLimits, createLimitError, MAX_SPREADSHEET_BYTES } from "./file-limits";
import { readDelimitedText } from "./read-delimited-text";
import { inflateWorkbookArchive } from "./workbook-archive";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function readSheets(bytes: Uint8Array): Sheet[] {
  const isZip = hasSignature(bytes, ZIP_SIGNATURE);
  if (!isZip && !hasSignature(bytes, OLE_SIGNATURE)) {
    return [{ name: "", rows: readDelimitedText(ensureString(bytes)), isDelimitedText: true }];
  }
  try {
    const workbookBytes = isZip ? inflateWorkbookArchive(bytes) : bytes;
    // Required here, so that the large xlsx module is evaluated only when a workbook is opened.
    const { readWorkbook }: typeof import("./read-workbook") = require("./read-workbook");
    return readWorkbook(workbookBytes);
  } catch (cause) {
    throw cause instanceof UserFacingError ? cause : createFileError("unreadable", { cause });
  }
}

/** Returns the sheets that have content. The format is judged by `bytes`, never by a file name. */
export function readSpreadsheet(bytes: Uint8Array): Sheet[] {
  if (bytes.length > MAX_SPREADSHEET_BYTES) throw createLimitError("fileSize");
  const sheets = readSheets(bytes).filter(({ rows }) => rows.some((row) => row.some(hasContent)));
  if (sheets.length === 0) throw createFileError("empty");
  for (const { rows } of sheets) assertWithinSheetLimits(rows);
  return sheets;
}
