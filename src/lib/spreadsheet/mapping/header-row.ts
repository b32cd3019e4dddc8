import { parseCurrency } from "../cells/money-parsing";
import { findBest } from "../ranking";
import {
  type Cell,
  getCellText,
  getCellTexts,
  hasContent,
  isNumericCell,
  normalizeLine,
} from "../sheet";
import { countKnownHeaders, matchHeader } from "./header-matching";
import type { TableRow } from "./table";

export const MIN_KNOWN_HEADER_COUNT = 2;
const UNIT_TEXT =
  /^[([]?(ml|cl|l|oz|% ?(vol|abv)?|proof|years?|yrs|jahre|[dmytj]+([./-][dmytj]+)+|[dmytj]{4,8}|-+)[)\]]?$/i;
const BRACKETED_TEXT = /^[([][^\d]*[)\]]$/;

/** Finds a header in unknown words: the first wide row, if it is all text and numbers follow it. */
function findUnknownHeader(rows: readonly TableRow[]): TableRow | undefined {
  const maxWidth = Math.max(...rows.map((row) => getCellTexts(row.cells).length));
  const rowIndex = rows.findIndex((row) => getCellTexts(row.cells).length * 2 > maxWidth);
  const [row, nextRow] = rows.slice(rowIndex);
  if (!row || row.cells.some(isNumericCell)) return undefined;
  const isAboveNumber = row.cells.some(
    (cell, index) => hasContent(cell) && isNumericCell(nextRow?.cells[index]),
  );
  const hasDataKeyword = getCellTexts(row.cells).some((text) => /^(nas|n\/a|-|\?)$/i.test(text));
  return countKnownHeaders(row.cells) > 0 || (isAboveNumber && !hasDataKeyword) ? row : undefined;
}

export function isSameHeader(left: Cell | undefined, right: Cell | undefined): boolean {
  return getCellText(left).trim().toLowerCase() === getCellText(right).trim().toLowerCase();
}

/** Returns whether `row` heads another table above or below that of `headerRow`. */
export function isStackedHeader({ rowNumber, cells }: TableRow, headerRow: TableRow): boolean {
  // An adjacent row is the other half of a header with two rows.
  if (Math.abs(rowNumber - headerRow.rowNumber) <= 1 || cells.some(isNumericCell)) return false;
  const sharedCells = cells.filter((cell, index) => isSameHeader(cell, headerRow.cells[index]));
  return countKnownHeaders(sharedCells) >= MIN_KNOWN_HEADER_COUNT;
}

export function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const bestRow = findBest(rows, ({ cells }) => [
    countKnownHeaders(cells),
    Number(!cells.some(isNumericCell)),
  ]);
  if (!bestRow || countKnownHeaders(bestRow.cells) < MIN_KNOWN_HEADER_COUNT) {
    return findUnknownHeader(rows);
  }
  // Rows above the header are not imported, so the first of several tables provides it.
  return rows.find((row) => row === bestRow || isStackedHeader(row, bestRow));
}

export function isUnitRow(row: TableRow): boolean {
  return getCellTexts(row.cells).every(
    (text) => UNIT_TEXT.test(text) || BRACKETED_TEXT.test(text) || parseCurrency(text),
  );
}

export function formatHeader(headerCell: Cell | undefined, unitCell: Cell | undefined): string {
  const unit = hasContent(unitCell) ? `(${getCellText(unitCell).replace(/[()[\]]/g, "")})` : "";
  return normalizeLine(`${getCellText(headerCell)} ${unit}`);
}

/** Tells repeated headers apart by the group heading above them: "Purchase Date", "Sale Date". */
export function addGroupHeadings(
  headers: readonly string[],
  groupCells: readonly Cell[],
): string[] {
  return headers.map((header, index) => {
    if (header === "" || headers.indexOf(header) === headers.lastIndexOf(header)) return header;
    const groupHeading = getCellText(groupCells.slice(0, index + 1).findLast(hasContent));
    const fullHeader = normalizeLine(`${groupHeading} ${header}`);
    return matchHeader(fullHeader) ? fullHeader : header;
  });
}
