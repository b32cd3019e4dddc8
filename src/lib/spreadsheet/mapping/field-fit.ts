import type { ColumnFormat } from "../cells/field-readers";
import { isCommonSize, parseBareNumber, parseMixedSize } from "../cells/measure-parsing";
import { getValueText, readCell } from "../cells/read-cell";
import { isTypical } from "../ranking";
import { isNumericCell } from "../sheet";
import type { MappedField } from "./import-fields";
import type { Table } from "./table";

const SAMPLE_COUNT = 30;
const MAX_DATE = "9999-12-31";
const LENIENT_FORMAT: ColumnFormat = { strengthUnit: "mixed", headerStatus: "owned" };

/** Conditions beyond being readable, which tell apart the fields that one header can mean. */
const FIT_CONDITIONS: Partial<Record<MappedField, (text: string) => boolean>> = {
  name: (text) => !isNumericCell(text),
  caskNumber: (text) => /^\S*\d\S*$|^(#|no\.?) ?\d/i.test(text) && !/fill/i.test(text),
  strengthUnit: (text) => /%|vol|abv|proof/i.test(text),
  sizeMl: (text) => isCommonSize(parseMixedSize(text, "ml")) || /[lz]$/i.test(text),
  quantity: (text) => (parseBareNumber(text) ?? 0) < 50,
  bottlingYear: isNumericCell,
  price: (text) => !/^(19|20)\d\d$/.test(text),
};

/** Returns the text of the first cells of a column that hold a value. */
export function sampleColumn({ rows }: Table, columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const text = cells[columnIndex] ? getValueText(cells[columnIndex]) : "";
    if (text) samples.push(text);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

/** Returns whether most of `samples` are plausible values of `field`. */
export function fitsField(samples: readonly string[], field: MappedField): boolean {
  return isTypical(samples, (text) => {
    const result = readCell(text, { field, format: LENIENT_FORMAT, today: MAX_DATE });
    return "value" in result && (FIT_CONDITIONS[field]?.(text) ?? true);
  });
}

/** For a column without a header: the fields in the order tried, with the text that suggests each. */
const CONTENT_PATTERNS: readonly [MappedField, RegExp][] = [
  ["purchaseDate", /\d\D+\d/],
  ["status", /^(?!true|false|wahr|falsch|nein)\D{4}/i],
  ["category", /./],
  ["currency", /./],
  ["sizeMl", /[lz]$|lit|^(0[.,]75?0?|70|75|700|750|1000)$/i],
  ["strengthAbv", /%|proof|^[4-6]\d([.,]\d)?$/i],
  ["price", /[^\d\s.,]|[.,]\d\d$/],
  ["age", /^[1-3]?\d(\D*)$|^nas$/i],
];

/** Guesses the field of a column from its cells alone. */
export function guessField(
  samples: readonly string[],
  isAvailable: (field: MappedField) => boolean,
): MappedField | undefined {
  return CONTENT_PATTERNS.find(
    ([field, pattern]) =>
      isAvailable(field) &&
      isTypical(samples, (text) => pattern.test(text)) &&
      fitsField(samples, field),
  )?.[0];
}
