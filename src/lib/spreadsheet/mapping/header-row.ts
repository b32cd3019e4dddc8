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

export function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const bestRow = findBest(rows, ({ cells }) => [
    countKnownHeaders(cells),
    Number(!cells.some(isNumericCell)),
  ]);
  return bestRow && countKnownHeaders(bestRow.cells) >= 2 ? bestRow : findUnknownHeader(rows);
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
