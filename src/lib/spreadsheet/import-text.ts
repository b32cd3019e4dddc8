import { formatLongDate } from "@/lib/format/dates";
import type { Formatters } from "@/lib/format/formatters";

import { parseDate } from "./cells/date-parsing";
import type { ColumnFormat } from "./cells/field-readers";
import { parseSize } from "./cells/measure-parsing";
import { parseAmount } from "./cells/money-parsing";
import type { Table } from "./mapping/table";
import type { CellError } from "./rows/row-reader";
import { normalizeLine } from "./sheet";

const MAX_EXCERPT_LENGTH = 60;

/** Returns the letters that a spreadsheet program shows: 0 gives "A", and 26 gives "AA". */
function formatColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? "" : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (columnIndex % 26));
}

/** Returns the start of `text` on one line. */
export function formatExcerpt(text: string): string {
  const characters = [...normalizeLine(text.slice(0, MAX_EXCERPT_LENGTH * 4))];
  const suffix = characters.length > MAX_EXCERPT_LENGTH ? "…" : "";
  return characters.slice(0, MAX_EXCERPT_LENGTH).join("") + suffix;
}

export function formatColumnTitle({ headers }: Table, columnIndex: number): string {
  return formatExcerpt(headers[columnIndex] ?? "") || `Column ${formatColumnLetters(columnIndex)}`;
}

export function formatCellError({ label, text, reason }: CellError): string {
  return text ? `${formatExcerpt(label)} is “${formatExcerpt(text)}”. ${reason}` : reason;
}

/** Describes how one answer to a format question reads the question's example. */
export function formatChoiceLabel(
  exampleText: string,
  { dateOrder, decimalMark, inferredSizeUnit = "ml" }: ColumnFormat,
  { formatVolume }: Formatters,
): string {
  if (dateOrder) return formatLongDate(parseDate(exampleText, dateOrder) ?? "");
  if (!decimalMark) return formatVolume(parseSize(exampleText, inferredSizeUnit) ?? 0);
  const amount = parseAmount(exampleText, decimalMark)?.amount ?? 0;
  return amount < 1000 ? `About ${Math.round(amount)}` : String(amount);
}
