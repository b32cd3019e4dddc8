import { hasExportHeaders } from "../export-columns";
import { findBest } from "../ranking";
import { type Cell, hasContent, type Sheet } from "../sheet";
import { hasSingleCell, isCaptionRow } from "./captions";
import { resolveDittoMarks } from "./ditto-marks";
import { countKnownHeaders } from "./header-matching";
import {
  addGroupHeadings,
  findHeaderRow,
  formatHeader,
  isUnitRow,
  MIN_KNOWN_HEADER_COUNT,
} from "./header-row";

/** `rowNumber` is the number that a spreadsheet program shows. */
export type TableRow = { rowNumber: number; cells: readonly Cell[] };

export type Table = {
  sheet: Sheet;
  /** Null for a sheet without a header. */
  headerRowNumber: number | null;
  /** One per column; empty for a column without a header. */
  headers: readonly string[];
  /** The rows with content below the header, without captions and with ditto marks resolved. */
  rows: readonly TableRow[];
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

/** Drops the leading one-cell rows, if an empty row follows them and every later row has more. */
function skipTitleRows(sheet: Sheet, rows: readonly TableRow[]): readonly TableRow[] {
  const titleRowCount = rows.findIndex(({ cells }) => !hasSingleCell(cells));
  const lastTitleRow = rows[titleRowCount - 1];
  if (!lastTitleRow || titleRowCount > MAX_TITLE_ROW_COUNT) return rows;

  const bottleRows = rows.slice(titleRowCount);
  const isSeparated = !sheet.rows[lastTitleRow.rowNumber]?.some(hasContent);
  return isSeparated && !bottleRows.some(({ cells }) => hasSingleCell(cells)) ? bottleRows : rows;
}

/** A row of units below the header becomes part of the header. */
function splitAtHeader(
  sheet: Sheet,
  headerRowNumber: number | null,
): Pick<Table, "headers" | "rows"> {
  const rows = listRowsWithContent(sheet).filter(
    ({ rowNumber, cells }) => rowNumber > (headerRowNumber ?? 0) && !isCaptionRow(cells),
  );
  if (headerRowNumber === null) {
    const headers = Array<string>(countColumns(rows)).fill("");
    return { headers, rows: skipTitleRows(sheet, rows) };
  }

  const headerCells = sheet.rows[headerRowNumber - 1] ?? [];
  const unitRow = rows[0] && isUnitRow(rows[0]) ? rows.shift() : undefined;
  const columnCount = countColumns([{ cells: headerCells }, ...rows]);
  const headers = Array.from({ length: columnCount }, (_, index) =>
    formatHeader(headerCells[index], unitRow?.cells[index]),
  );
  return { headers: addGroupHeadings(headers, sheet.rows[headerRowNumber - 2] ?? []), rows };
}

export function createTable(sheet: Sheet, headerRowNumber: number | null): Table {
  const { headers, rows } = splitAtHeader(sheet, headerRowNumber);
  const isOwnExport = hasExportHeaders(headers);
  return {
    sheet,
    headerRowNumber,
    headers,
    rows: isOwnExport ? rows : resolveDittoMarks(rows),
    isOwnExport,
  };
}

export function getHeaderRow({ sheet, headerRowNumber }: Table): TableRow | undefined {
  if (headerRowNumber === null) return undefined;
  return { rowNumber: headerRowNumber, cells: sheet.rows[headerRowNumber - 1] ?? [] };
}

/** Returns the table of `sheet` under its most likely header row. */
export function detectTable(sheet: Sheet): Table {
  return createTable(sheet, findHeaderRow(listHeaderCandidates(sheet))?.rowNumber ?? null);
}

/** Returns the table of the sheet that most likely lists the collection. */
export function findBottleTable(sheets: readonly Sheet[]): Table {
  const table = findBest(sheets.map(detectTable), ({ sheet, headers, rows }) => [
    Number(countKnownHeaders(headers) >= MIN_KNOWN_HEADER_COUNT),
    Number(rows.length > 0),
    Number(!WISHLIST_SHEET_NAME.test(sheet.name)),
    Math.min(countKnownHeaders(headers), 4),
    rows.length,
  ]);
  if (!table) throw new Error("sheets must not be empty");
  return table;
}
