import type { YieldIfDue } from "@/lib/domain/time-slicing";

import type { DateOrder } from "../cells/date-parsing";
import type { ColumnFormat } from "../cells/field-readers";
import { parseStatus, type StatusKeyword } from "../cells/keyword-parsing";
import { MIN_PROOF, parseBareNumber } from "../cells/measure-parsing";
import { findCurrencyText, parseCurrency } from "../cells/money-parsing";
import { getValueText } from "../cells/read-cell";
import { isTypical } from "../ranking";
import {
  detectAmountFormat,
  detectDateFormat,
  detectSizeFormat,
  type FormatDetection,
} from "./ambiguous-formats";
import {
  findHeaderSizeUnit,
  getHeaderWords,
  matchHeader,
  normalizeHeader,
} from "./header-matching";
import { type ImportField, isAmountField, isDateField, type MappedField } from "./import-fields";
import type { Table } from "./table";
import type { TableMapping } from "./table-mapping";

export type MappedColumn = FormatDetection & { index: number; header: string; field: MappedField };

/** The different values of a column. `typedTexts` leaves out a workbook's number cells. */
type ColumnContent = { header: string; field: MappedField; texts: string[]; typedTexts: string[] };

const MEASURE_FIELDS: readonly ImportField[] = ["strengthAbv", "sizeMl", "fillPercent", "rating"];
const RATING_SCALES = [5, 10, 20, 100];

function collectContent(table: Table, index: number, field: MappedField): ColumnContent {
  const typedCells = new Set<string>();
  const numberTexts = new Set<string>();
  const hasFormat = isDateField(field) || isAmountField(field) || MEASURE_FIELDS.includes(field);
  for (const { cells } of hasFormat ? table.rows : []) {
    const cell = cells[index];
    if (typeof cell === "object") numberTexts.add(cell.valueText);
    else if (cell) typedCells.add(cell);
  }
  const typedTexts = [...typedCells].map(getValueText);
  const header = table.headers[index] ?? "";
  return { header, field, typedTexts, texts: [...typedTexts, ...numberTexts] };
}

function getBareNumbers(texts: readonly string[]): number[] {
  return texts.map(parseBareNumber).filter((value) => value !== null);
}

function detectStrengthUnit({ header, texts }: ColumnContent): ColumnFormat["strengthUnit"] {
  const namesAbv = /abv|vol|%/i.test(header);
  if (/proof/i.test(header)) return namesAbv ? "mixed" : "proof";
  const isMostlyProof = isTypical(getBareNumbers(texts), (value) => value >= MIN_PROOF);
  return isMostlyProof && !namesAbv ? "mixed" : "abv";
}

function detectRatingScale({ header, texts }: ColumnContent): number | undefined {
  const ratings = getBareNumbers(texts);
  return (
    RATING_SCALES.find((scale) => getHeaderWords(header).includes(String(scale))) ??
    RATING_SCALES.find((scale) => ratings.every((rating) => rating <= scale))
  );
}

function getHeaderStatus(header: string): StatusKeyword | undefined {
  // CellarTracker's BottleState is 0 for a consumed bottle, and 1 or -1 for any other.
  if (normalizeHeader(header) === "bottlestate") return "owned";
  return parseStatus((matchHeader(header)?.alias ?? header).replace(/^is/, "")) ?? undefined;
}

function detectFormat(
  column: ColumnContent,
  otherColumns: readonly ColumnContent[],
  { isOwnExport }: Table,
  defaultDateOrder: DateOrder,
): FormatDetection {
  const { header, field, texts, typedTexts } = column;
  const getOtherTexts = (): string[] =>
    otherColumns
      .filter((other) => isDateField(other.field) === isDateField(field))
      .flatMap((other) => other.typedTexts);

  if (isDateField(field)) return detectDateFormat(typedTexts, getOtherTexts(), defaultDateOrder);
  if (isAmountField(field)) {
    const { format, question } = detectAmountFormat(typedTexts, getOtherTexts());
    const headerCurrencies = parseCurrency(findCurrencyText(header) ?? "") ?? undefined;
    return { format: { ...format, headerCurrencies }, question };
  }
  switch (field) {
    case "sizeMl": {
      const headerSizeUnit = findHeaderSizeUnit(header);
      return headerSizeUnit ? { format: { headerSizeUnit } } : detectSizeFormat(texts);
    }
    case "remainingMl":
      return { format: { headerSizeUnit: findHeaderSizeUnit(header) } };
    case "fillPercent": {
      if (isOwnExport) return { format: { scale: 100 } };
      return { format: getBareNumbers(texts).every((value) => value <= 1) ? { scale: 1 } : {} };
    }
    case "strengthAbv":
      return { format: { strengthUnit: detectStrengthUnit(column) } };
    case "rating":
      return { format: { scale: detectRatingScale(column) } };
    case "status":
      return { format: { headerStatus: getHeaderStatus(header) } };
    default:
      return { format: {} };
  }
}

/** Settles the format of each column that is not skipped, from its header and all of its cells. */
export async function detectColumns(
  { table, fields, answers }: TableMapping,
  defaultDateOrder: DateOrder,
  yieldIfDue: YieldIfDue,
): Promise<MappedColumn[]> {
  const contents = new Map<number, ColumnContent>();
  for (const [index, field] of fields.entries()) {
    if (field !== "skip") contents.set(index, collectContent(table, index, field));
    await yieldIfDue();
  }

  const columns: MappedColumn[] = [];
  for (const [index, content] of contents) {
    const otherColumns = [...contents.values()].filter((other) => other !== content);
    const { format, question } = detectFormat(content, otherColumns, table, defaultDateOrder);
    const { header, field } = content;
    const answer = question && answers[index];
    columns.push({ index, header, field, question, format: { ...format, ...answer } });
    await yieldIfDue();
  }
  return columns;
}
