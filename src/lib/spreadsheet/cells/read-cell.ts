import { MAX_LINE_LENGTH } from "@/lib/constants/limits";
import { lineSchema, noteSchema } from "@/lib/schemas/primitives";

import { unescapeCsvText } from "../csv-escaping";
import {
  type FieldValues,
  isNoteField,
  isParsedField,
  type MappedField,
} from "../mapping/import-fields";
import {
  type Cell,
  getCellText,
  isDittoMark,
  isPlaceholder,
  normalizeLine,
  normalizeNote,
} from "../sheet";
import { type ColumnFormat, FIELD_READERS, type ReadResult, validateValue } from "./field-readers";

export type CellReadOptions = {
  field: MappedField;
  format: ColumnFormat;
  today: string;
  /** Keeps text exactly as written, including repeated spaces and "N/A". */
  isVerbatim?: boolean;
};

export type CellResult = ReadResult<FieldValues[MappedField]>;

const EMPTY_RESULT = { value: undefined };
const NON_ASCII = /[^ -~]/;

/** Returns the text that a parser reads, in which full-width digits are ASCII. Empty for "N/A". */
export function getValueText(cell: Cell | undefined): string {
  if (typeof cell === "object") return cell.valueText;
  // No value is this long, and the cut bounds the cost of the parsers' regular expressions.
  const line = normalizeLine(unescapeCsvText(cell ?? "")).slice(0, MAX_LINE_LENGTH);
  if (isPlaceholder(line)) return "";
  return NON_ASCII.test(line) ? line.normalize("NFKC") : line;
}

/** Converts `cell` to the type of its field, and validates it with the field's schema. */
export function readCell(cell: Cell, options: CellReadOptions): CellResult {
  const { field, format, today, isVerbatim } = options;
  if (!isVerbatim && isDittoMark(cell)) return { reason: "There is nothing above it to repeat." };
  if (isParsedField(field)) {
    const valueText = getValueText(cell);
    return valueText ? FIELD_READERS[field](valueText, format, today) : EMPTY_RESULT;
  }

  const rawText = unescapeCsvText(getCellText(cell));
  const schema = isNoteField(field) ? noteSchema : lineSchema;
  if (isVerbatim) return rawText.trim() ? validateValue(rawText.trim(), schema) : EMPTY_RESULT;
  const text = isNoteField(field) ? normalizeNote(rawText) : normalizeLine(rawText);
  return isPlaceholder(text) ? EMPTY_RESULT : validateValue(text, schema);
}
