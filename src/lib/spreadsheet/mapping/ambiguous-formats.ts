import { type DecimalMark, detectDecimalMark, isAmbiguousDecimal } from "@/lib/format/decimal";

import { type DateOrder, detectDateOrder } from "../cells/date-parsing";
import type { ColumnFormat } from "../cells/field-readers";
import {
  isCommonSize,
  isPossibleSize,
  METRIC_SIZE_UNITS,
  parseBareNumber,
  parseMixedSize,
  parseSize,
} from "../cells/measure-parsing";
import { parseAmount } from "../cells/money-parsing";
import { findBest } from "../ranking";

/** A cell that the file cannot settle, and the formats to choose from. */
export type FormatQuestion = { exampleText: string; choices: readonly ColumnFormat[] };

/** With a question, `format` is only the proposed choice. */
export type FormatDetection = { format: ColumnFormat; question?: FormatQuestion };

const DATE_ORDERS: readonly DateOrder[] = ["dayFirst", "monthFirst"];
const DECIMAL_MARKS: readonly DecimalMark[] = [".", ","];
/** No country writes the month first in this form. */
const DOTTED_DATE = /^\d\d\.\d\d\.\d/;
const NUMBER_TEXT = /\d[\d.,'’ ]*\d(e[+-]?\d+)?/i;

/** Returns what the column proves or, if it proves nothing, what the file's other columns prove. */
function collectEvidence<TValue>(
  values: readonly TValue[],
  detectValue: (text: string) => unknown,
  textLists: readonly (readonly string[])[],
): TValue[] {
  for (const texts of textLists) {
    const detectedValues = new Set(texts.map(detectValue));
    const provenValues = values.filter((value) => detectedValues.has(value));
    if (provenValues.length > 0) return provenValues;
  }
  return [];
}

export function detectDateFormat(
  texts: readonly string[],
  otherTexts: readonly string[],
  defaultOrder: DateOrder,
): FormatDetection {
  const exampleText = texts.find((text) => detectDateOrder(text) === "ambiguous");
  if (exampleText === undefined) return { format: {} };

  const orders = collectEvidence(DATE_ORDERS, detectDateOrder, [texts, otherTexts]);
  if (orders.length === 1) return { format: { dateOrder: orders[0] } };
  if (orders.length === 0 && DOTTED_DATE.test(exampleText)) {
    return { format: { dateOrder: "dayFirst" } };
  }
  const choices = DATE_ORDERS.map((dateOrder) => ({ dateOrder }));
  return { format: { dateOrder: defaultOrder }, question: { exampleText, choices } };
}

function getNumberText(text: string): string {
  return NUMBER_TEXT.exec(text)?.[0] ?? "";
}

export function detectAmountFormat(
  texts: readonly string[],
  otherTexts: readonly string[],
): FormatDetection {
  const exampleText = texts.find(
    (text) => isAmbiguousDecimal(getNumberText(text)) && parseAmount(text, "."),
  );
  if (exampleText === undefined) return { format: {} };

  const detectMark = (text: string): unknown => detectDecimalMark(getNumberText(text));
  const ownMarks = collectEvidence(DECIMAL_MARKS, detectMark, [texts]);
  if (ownMarks.length === 1) return { format: { decimalMark: ownMarks[0] } };

  // Few prices have three fraction digits, so other columns can only confirm the grouped value.
  const decimalMark = getNumberText(exampleText).includes(",") ? "." : ",";
  const marks = collectEvidence(DECIMAL_MARKS, detectMark, [texts, otherTexts]);
  if (marks.length === 1 && marks[0] === decimalMark) return { format: { decimalMark } };
  const choices = DECIMAL_MARKS.map((mark) => ({ decimalMark: mark }));
  return { format: { decimalMark }, question: { exampleText, choices } };
}

/** Chooses the unit under which the most bare numbers are common sizes, or else possible ones. */
export function detectSizeFormat(texts: readonly string[]): FormatDetection {
  const bareTexts = texts.filter((text) => parseBareNumber(text) !== null);
  const candidates = METRIC_SIZE_UNITS.map((inferredSizeUnit) => {
    const sizes = bareTexts.map((text) => parseSize(text, inferredSizeUnit));
    const scores = [sizes.filter(isCommonSize).length, sizes.filter(isPossibleSize).length];
    return { format: { inferredSizeUnit }, scores };
  });
  const best = findBest(candidates, ({ scores }) => scores);
  if (!best?.scores.some(Boolean)) return { format: {} };

  const choices = candidates
    .filter(({ scores }) => scores.every((score, index) => score === best.scores[index]))
    .map(({ format }) => format);
  const exampleText = bareTexts.find((text) => {
    const sizes = choices.map(({ inferredSizeUnit }) => parseMixedSize(text, inferredSizeUnit));
    return new Set(sizes).size > 1;
  });
  return { format: best.format, question: exampleText ? { exampleText, choices } : undefined };
}
