import { EXPORT_HEADERS } from "../export-columns";
import { findBest } from "../ranking";
import { type Cell, hasContent, type Sheet } from "../sheet";
import { hasSingleCell, isCaptionRow } from "./captions";
import { countKnownHeaders } from "./header-matching";
import { addGroupHeadings, findHeaderRow, formatHeader, isUnitRow } from "./header-row";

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

function countColumns(rows: readonly Pick<TableRow, "cells">[]): number {
  return rows.reduce((count, { cells }) => Math.max(count, cells.findLastIndex(hasContent) + 1), 0);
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
    formatHeader(headerCells[index], unitRow?.cells[index]),
  );
  const headers = addGroupHeadings(headersWithUnits, sheet.rows[headerRowNumber - 2] ?? []);
  const isOwnExport = EXPORT_HEADERS.every((header) => headers.includes(header));
  return { sheet, headerRowNumber, headers, rows, possibleTitleRows: [], isOwnExport };
}

/** Returns the table of `sheet` under its most likely header row. */
export function detectTable(sheet: Sheet): Table {
  return createTable(sheet, findHeaderRow(listHeaderCandidates(sheet))?.rowNumber ?? null);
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
