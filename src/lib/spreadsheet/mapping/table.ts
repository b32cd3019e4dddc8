import { parseCurrency } from "../cells/money-parsing";
import { EXPORT_HEADERS } from "../export-columns";
import { findBest } from "../ranking";
import {
  type Cell,
  getCellText,
  getCellTexts,
  hasContent,
  normalizeLine,
  type Sheet,
} from "../sheet";
import { hasSingleCell, isCaptionRow } from "./captions";
import { countKnownHeaders, matchHeader } from "./header-matching";

/** `rowNumber` is the number that a spreadsheet program shows. */
export type TableRow = { rowNumber: number; cells: readonly Cell[] };

export type Table = {
  sheet: Sheet;
  /** Null for a sheet without a header. */
  headerRowNumber: number | null;
  /** One per column; empty for a column without a header. */
  headers: readonly string[];
  /** The rows with content below the header, without captions. */
  rows: readonly TableRow[];
  /** Those of `rows` that can be either a title or a bottle with only a name. */
  possibleTitleRows: readonly TableRow[];
  isOwnExport: boolean;
};

const HEADER_CANDIDATE_COUNT = 30;
const MAX_TITLE_ROW_COUNT = 3;
const NUMERIC_TEXT = /^[^\p{L}]*\d[^\p{L}]*$/u;
const UNIT_TEXT = /^[([]?(ml|cl|l|oz|% ?(vol|abv)?|proof|years?|yrs|jahre|[dmytj./-]+)[)\]]?$/i;
const BRACKETED_TEXT = /^[([][^\d]*[)\]]$/;
const WISHLIST_SHEET_NAME = /wish|want|wunsch/i;

function listRowsWithContent({ rows }: Sheet, maxCount = Infinity): TableRow[] {
  const tableRows: TableRow[] = [];
  for (let index = 0; index < rows.length && tableRows.length < maxCount; index += 1) {
    const cells = rows[index];
    if (cells?.some(hasContent)) tableRows.push({ rowNumber: index + 1, cells });
  }
  return tableRows;
}

/** Returns the rows that can be chosen as the header. */
export function listHeaderCandidates(sheet: Sheet): TableRow[] {
  return listRowsWithContent(sheet, HEADER_CANDIDATE_COUNT);
}

export function isNumericCell(cell: Cell | undefined): boolean {
  return typeof cell === "object" || NUMERIC_TEXT.test(getCellText(cell).slice(0, 50));
}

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

function findHeaderRow(sheet: Sheet): TableRow | undefined {
  const rows = listHeaderCandidates(sheet);
  const bestRow = findBest(rows, ({ cells }) => [
    countKnownHeaders(cells),
    Number(!cells.some(isNumericCell)),
  ]);
  return bestRow && countKnownHeaders(bestRow.cells) >= 2 ? bestRow : findUnknownHeader(rows);
}

function isUnitRow(row: TableRow): boolean {
  return getCellTexts(row.cells).every(
    (text) => UNIT_TEXT.test(text) || BRACKETED_TEXT.test(text) || parseCurrency(text),
  );
}

function formatUnit(cell: Cell | undefined): string {
  return hasContent(cell) ? `(${getCellText(cell).replace(/[()[\]]/g, "")})` : "";
}

function countColumns(rows: readonly Pick<TableRow, "cells">[]): number {
  return rows.reduce((count, { cells }) => Math.max(count, cells.findLastIndex(hasContent) + 1), 0);
}

/** Tells repeated headers apart by the group heading above them: "Purchase Date", "Sale Date". */
function addGroupHeadings(headers: readonly string[], groupCells: readonly Cell[]): string[] {
  return headers.map((header, index) => {
    if (header === "" || headers.indexOf(header) === headers.lastIndexOf(header)) return header;
    const groupHeading = getCellText(groupCells.slice(0, index + 1).findLast(hasContent));
    const fullHeader = normalizeLine(`${groupHeading} ${header}`);
    return matchHeader(fullHeader) ? fullHeader : header;
  });
}

/** Returns the leading rows with one cell, provided that every later row has more. */
function listPossibleTitleRows(rows: readonly TableRow[]): TableRow[] {
  const startIndex = rows.findIndex(({ cells }) => !hasSingleCell(cells));
  if (startIndex <= 0) return [];
  const hasNameOnlyBottle = rows.slice(startIndex).some(({ cells }) => hasSingleCell(cells));
  return hasNameOnlyBottle || startIndex > MAX_TITLE_ROW_COUNT ? [] : rows.slice(0, startIndex);
}

/** A possible title is left out if an empty row separates it from the bottles. */
function createHeaderlessTable(sheet: Sheet, rows: readonly TableRow[]): Table {
  const titleRows = listPossibleTitleRows(rows);
  const lastTitleRow = titleRows.at(-1);
  const isSeparated = lastTitleRow && !sheet.rows[lastTitleRow.rowNumber]?.some(hasContent);
  return {
    sheet,
    headerRowNumber: null,
    headers: Array<string>(countColumns(rows)).fill(""),
    rows: isSeparated ? rows.slice(titleRows.length) : rows,
    possibleTitleRows: isSeparated ? [] : titleRows,
    isOwnExport: false,
  };
}

/** Splits `sheet` at its header row. A row of units below the header becomes part of the header. */
export function createTable(sheet: Sheet, headerRowNumber: number | null): Table {
  const rows = listRowsWithContent(sheet).filter(
    ({ rowNumber, cells }) => rowNumber > (headerRowNumber ?? 0) && !isCaptionRow(cells),
  );
  if (headerRowNumber === null) return createHeaderlessTable(sheet, rows);

  const headerCells = sheet.rows[headerRowNumber - 1] ?? [];
  const unitRow = rows[0] && isUnitRow(rows[0]) ? rows.shift() : undefined;
  const columnCount = countColumns([{ cells: headerCells }, ...rows]);
  const headersWithUnits = Array.from({ length: columnCount }, (_, index) =>
    normalizeLine(`${getCellText(headerCells[index])} ${formatUnit(unitRow?.cells[index])}`),
  );
  const headers = addGroupHeadings(headersWithUnits, sheet.rows[headerRowNumber - 2] ?? []);
  const isOwnExport = EXPORT_HEADERS.every((header) => headers.includes(header));
  return { sheet, headerRowNumber, headers, rows, possibleTitleRows: [], isOwnExport };
}

/** Returns the table of `sheet` under its most likely header row. */
export function detectTable(sheet: Sheet): Table {
  return createTable(sheet, findHeaderRow(sheet)?.rowNumber ?? null);
}

/** Returns the table of the sheet that most likely lists the collection. */
export function findBottleTable(sheets: readonly Sheet[]): Table {
  const table = findBest(sheets.map(detectTable), ({ sheet, headers, rows }) => [
    Number(countKnownHeaders(headers) >= 2),
    Number(rows.length > 0),
    Number(!WISHLIST_SHEET_NAME.test(sheet.name)),
    Math.min(countKnownHeaders(headers), 4),
    rows.length,
  ]);
  if (!table) throw new Error("sheets must not be empty");
  return table;
}
