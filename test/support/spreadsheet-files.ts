import { readFileSync } from "node:fs";
import path from "node:path";

import { type BookType, utils, write } from "xlsx";

export function readSpreadsheetFixture(fileName: string) {
  return readFileSync(path.join(__dirname, "../fixtures/spreadsheets", fileName));
}

/** Writes a workbook. A cell is a value, or an xlsx cell object that carries a number format. */
export function createWorkbookBytes(
  sheets: Record<string, unknown[][]>,
  bookType: BookType = "xlsx",
) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(write(workbook, { type: "array", bookType, compression: true }));
}
