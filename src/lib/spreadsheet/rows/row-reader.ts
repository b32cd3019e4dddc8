import { normalizeText } from "@/lib/format/text";

import type { StatusKeyword } from "../cells/keyword-parsing";
import { type CellResult, getValueText, readCell } from "../cells/read-cell";
import { parseStatusWithRemark } from "../cells/status-remark";
import type { MappedColumn } from "../mapping/columns";
import { getNamePosition, matchHeader } from "../mapping/header-matching";
import {
  FIELD_LABELS,
  type FieldValues,
  isAmountField,
  isCurrencyField,
  type MappedField,
} from "../mapping/import-fields";
import type { TableRow } from "../mapping/table";
import { type Cell, getCellText, normalizeLine } from "../sheet";
import type { LayoutChecks } from "./layout-checks";

/** A cell that cannot be imported. `label` names its column, and `reason` is shown to the user. */
export type CellError = { field: MappedField; label: string; text: string; reason: string };

/** The cells of one row, converted and validated. */
export type RowContent = {
  values: FieldValues;
  statuses: StatusKeyword[];
  noteLines: string[];
  errors: CellError[];
};

type ReaderOptions = { today: string; isVerbatim: boolean };

type ColumnReader = MappedColumn & {
  label: string;
  notePrefix: string;
  read: (cell: Cell) => CellResult;
};

const NAME_POSITIONS = ["prefix", "main", "suffix"];
const UNKNOWN_CURRENCY_REASON = "Its currency isn't known.";
const UNKNOWN_SIZE_REASON = "It needs a bottle size that can hold it.";

/** Most columns repeat a few values, so each different cell is parsed and validated once. */
function createColumnReader(column: MappedColumn, options: ReaderOptions): ColumnReader {
  const cellOptions = { ...column, ...options };
  const resultCache = new Map<string, CellResult>();
  const headerMatch = matchHeader(column.header);
  const isPlainNote = headerMatch?.fields.every((field) => field === "notes") ?? !column.header;
  return {
    ...column,
    label: column.header || FIELD_LABELS[column.field],
    notePrefix: isPlainNote ? "" : `${column.header}: `,
    read: (cell) => {
      const cacheKey = typeof cell === "string" ? cell : `${cell.valueText}\0${cell.displayText}`;
      const cachedResult = resultCache.get(cacheKey);
      if (cachedResult) return cachedResult;
      const result = readCell(cell, cellOptions);
      resultCache.set(cacheKey, result);
      return result;
    },
  };
}

/** Appends `part`, unless one text already contains the other as whole words. */
function joinNameParts(name: string | undefined, part: string): string {
  if (name === undefined) return part;
  const paddedName = ` ${normalizeText(name)} `;
  const paddedPart = ` ${normalizeText(part)} `;
  if (paddedPart.includes(paddedName)) return part;
  return paddedName.includes(paddedPart) ? name : `${name} ${part}`;
}

/** Keeps a status cell that has a remark in the notes. A fill level column overrides the remark. */
function addStatusRemark(content: RowContent, { label, index }: ColumnReader, row: TableRow): void {
  const cell = row.cells[index];
  const statusWithRemark = parseStatusWithRemark(getValueText(cell));
  if (!statusWithRemark) return;
  content.values.fillPercent ??= statusWithRemark.fillPercent;
  content.noteLines.push(`${label}: ${normalizeLine(getCellText(cell))}`);
}

function addValue(content: RowContent, reader: ColumnReader, row: TableRow, value: unknown): void {
  const { values } = content;
  switch (reader.field) {
    case "distilleryAndName":
      values.distillery ??= String(value);
      values.name = joinNameParts(values.name, String(value));
      break;
    case "name":
      values.name = joinNameParts(values.name, String(value));
      break;
    case "location":
      values.location = values.location ? `${values.location}, ${value}` : String(value);
      break;
    case "notes":
      content.noteLines.push(`${reader.notePrefix}${value}`);
      break;
    case "status":
      content.statuses.push(value as StatusKeyword);
      addStatusRemark(content, reader, row);
      break;
    default:
      (values as Record<MappedField, unknown>)[reader.field] = value;
  }
}

function addError(content: RowContent, reader: ColumnReader, row: TableRow, reason: string): void {
  const { field, label, index } = reader;
  const text = normalizeLine(getCellText(row.cells[index]));
  if (field === "category") content.noteLines.push(`${label}: ${text}`);
  else content.errors.push({ field, label, text, reason });
}

/** Without its bad currency cell, an amount would be stored in a currency that the row contradicts. */
function rejectAmountsWithoutCurrency(
  content: RowContent,
  readers: readonly ColumnReader[],
  row: TableRow,
): void {
  if (!content.errors.some(({ field }) => isCurrencyField(field))) return;
  for (const reader of readers) {
    const { field } = reader;
    if (!isAmountField(field) || content.values[field]?.currencies.length !== 0) continue;
    content.values[field] = undefined;
    addError(content, reader, row, UNKNOWN_CURRENCY_REASON);
  }
}

function convertVolumeToFill(content: RowContent, reader: ColumnReader, row: TableRow): void {
  const { remainingMl, sizeMl, fillPercent } = content.values;
  if (remainingMl === undefined || fillPercent !== undefined) return;
  if (sizeMl !== undefined && remainingMl >= 0 && remainingMl <= sizeMl) {
    content.values.fillPercent = (remainingMl * 100) / sizeMl;
  } else {
    addError(content, reader, row, UNKNOWN_SIZE_REASON);
  }
}

function getNameOrder({ field, header }: MappedColumn): number {
  if (field === "distilleryAndName") return -1;
  return NAME_POSITIONS.indexOf(field === "name" ? getNamePosition(header) : "main");
}

/** Returns the cell of `column`. A strength is joined with the cell of a strength unit column. */
export function getColumnCell(
  { cells }: TableRow,
  column: MappedColumn,
  columns: readonly MappedColumn[],
): Cell {
  const cell = cells[column.index] ?? "";
  if (column.field !== "strengthAbv") return cell;
  const unitColumn = columns.find(({ field }) => field === "strengthUnit");
  if (!unitColumn || !/\d$/.test(getValueText(cell))) return cell;
  return `${getValueText(cell)} ${getValueText(cells[unitColumn.index])}`;
}

export function createRowReader(
  columns: readonly MappedColumn[],
  options: ReaderOptions,
  checkCell: LayoutChecks["checkCell"],
): (row: TableRow) => RowContent {
  const readers = columns
    .map((column) => createColumnReader(column, options))
    .sort((left, right) => getNameOrder(left) - getNameOrder(right));
  const volumeReader = readers.find(({ field }) => field === "remainingMl");

  return (row) => {
    const content: RowContent = { values: {}, statuses: [], noteLines: [], errors: [] };
    for (const reader of readers) {
      if (!row.cells[reader.index]) continue;
      const result = reader.read(getColumnCell(row, reader, columns));
      if ("value" in result && result.value === undefined) continue;
      const layoutReason = checkCell(row, reader.index);
      if (layoutReason) addError(content, reader, row, layoutReason);
      else if ("reason" in result) addError(content, reader, row, result.reason);
      else addValue(content, reader, row, result.value);
    }
    rejectAmountsWithoutCurrency(content, readers, row);
    if (volumeReader) convertVolumeToFill(content, volumeReader, row);
    return content;
  };
}
