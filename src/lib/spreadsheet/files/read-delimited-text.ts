import Papa from "papaparse";

import { UserFacingError } from "@/lib/domain/errors";

import { hasExportHeaders } from "../export-columns";
import { countKnownHeaders } from "../mapping/header-matching";
import { findBest } from "../ranking";
import { CONTROL_CHARACTERS } from "../sheet";
import { createFileError } from "./file-errors";
import { assertWithinSheetLimits, createLimitError, PARSED_ROW_COUNT } from "./file-limits";

/** On a tie the first wins. The comma is last, because it is also a decimal mark. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROW_COUNT = 30;
const MAX_CONTROL_CHARACTER_RATIO = 0.05;

const SEPARATOR_DIRECTIVE = /^"?sep=([\t;|,])"?[\t;|,]*(?=\n)/i;
const OTHER_TEXT_FORMAT = /^\s*(%PDF|<(\?xml|!doctype|html|table)|\{\\rtf|\[?\s*\{\s*")/i;

function isDelimitedText(sample: string): boolean {
  const controlCharacterCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  const isBinary = controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_RATIO;
  return !isBinary && !OTHER_TEXT_FORMAT.test(sample);
}

/** `newline` is always passed, because papaparse takes seconds to guess it on Hermes. */
function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowCount });
}

/** papaparse's own guess fails on title rows and decimal commas, so known headers decide first. */
function detectDelimiter(sample: string): string {
  const delimiter = findBest(DELIMITERS, (candidate) => {
    const { data } = parseRows(sample, candidate, SAMPLE_ROW_COUNT);
    const rows = data.filter((cells) => cells.join(candidate) !== "");
    const splitRowCount = rows.filter((cells) => cells.length > 1).length;
    const headerCount = Math.max(1, ...rows.map(countKnownHeaders));
    return [headerCount, splitRowCount * 2 >= rows.length ? splitRowCount : 0];
  });
  return delimiter ?? ",";
}

/** Turns `a, "b"` into `a,"b"`. Each quoted cell is matched whole, so its content is untouched. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

/**
 * Returns the index of the first row in which two unescaped ditto marks (") were parsed as the
 * quotes of one cell, or -1. That cell starts and ends with a separator, and it either holds a line
 * break or leaves its row short.
 */
function findPairedDittoRow(rows: readonly string[][], delimiter: string): number {
  if (hasExportHeaders(rows[0] ?? [])) return -1;
  const isBetweenSeparators = (cell: string): boolean =>
    (cell.startsWith(delimiter) && (cell.endsWith(delimiter) || cell.endsWith("\n"))) ||
    (cell.startsWith("\n") && cell.endsWith(delimiter));
  return rows.findIndex((cells, index) => {
    const isShortRow = cells.length < (rows[index - 1]?.length ?? 0);
    return cells.some((cell) => (isShortRow || cell.includes("\n")) && isBetweenSeparators(cell));
  });
}

/** Splits CSV or TSV text into rows of cells. */
export function readDelimitedText(fileText: string): string[][] {
  if (!isDelimitedText(fileText.slice(0, SAMPLE_LENGTH))) throw createFileError("unsupported");

  const normalizedText = fileText.replace(/\r(\r?\n)?/g, "\n");
  const text = normalizedText.replace(SEPARATOR_DIRECTIVE, "");
  const sample = text.slice(0, SAMPLE_LENGTH);
  const declaredDelimiter = SEPARATOR_DIRECTIVE.exec(normalizedText)?.[1];
  const delimiter = declaredDelimiter ?? detectDelimiter(sample);
  assertWithinSheetLimits(parseRows(sample, delimiter, SAMPLE_ROW_COUNT).data);

  // Excel does not count the directive's line as a row.
  const rowsText = trimBeforeQuotes(declaredDelimiter ? text.slice(1) : text, delimiter);
  const { data: rows, errors, meta } = parseRows(rowsText, delimiter, PARSED_ROW_COUNT);
  if (meta.truncated && /[^\s,;|"]/.test(rowsText.slice(meta.cursor))) {
    throw createLimitError("rowCount");
  }
  const strayQuoteIndex = errors[0] ? (errors[0].row ?? 0) : findPairedDittoRow(rows, delimiter);
  if (strayQuoteIndex >= 0) {
    const rowNumber = strayQuoteIndex + 1;
    throw new UserFacingError(
      `row ${rowNumber} has an unescaped quotation mark`,
      `Row ${rowNumber} has a stray quotation mark ("), so the rows after it can't be told apart. Remove it and try again.`,
    );
  }
  return rows;
}
