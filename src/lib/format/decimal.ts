export type DecimalMark = "." | ",";

const SPACE_GROUP_SEPARATOR = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of two digits allow for Indian grouping, as in 1,25,000. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?([eE][+-]?\d{1,3})?$/,
  ",": /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?([eE][+-]?\d{1,3})?$/,
};

function normalizeNumberText(text: string): string {
  return text.trim().replace("−", "-").replace(SPACE_GROUP_SEPARATOR, "");
}

/** Returns whether `text`, like "1,750", has a different value under each decimal mark. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_NUMBER.test(normalizeNumberText(text));
}

/** Returns the decimal mark that `text` proves, or undefined if it is valid under both or neither. */
export function detectDecimalMark(text: string): DecimalMark | undefined {
  const numberText = normalizeNumberText(text);
  // A number with an exponent, as in 1.089E+03, is never grouped.
  if (/^[+-]?\d[.,]\d{3}[eE]/.test(numberText)) return numberText.includes(",") ? "," : ".";
  const fitsPoint = NUMBER_PATTERNS["."].test(numberText);
  const fitsComma = NUMBER_PATTERNS[","].test(numberText);
  if (fitsPoint === fitsComma) return undefined;
  return fitsPoint ? "." : ",";
}

/**
 * Parses a number written with either decimal mark and any common digit grouping. `defaultMark`
 * applies only when `text` is ambiguous. Returns null if `text` is not a number.
 */
export function parseDecimal(text: string, defaultMark: DecimalMark): number | null {
  const decimalMark = detectDecimalMark(text) ?? defaultMark;
  const numberText = normalizeNumberText(text);
  if (!NUMBER_PATTERNS[decimalMark].test(numberText)) return null;
  const groupSeparator = decimalMark === "." ? "," : ".";
  const value = Number(numberText.replaceAll(groupSeparator, "").replace(",", "."));
  return Number.isFinite(value) ? value : null;
}

/** Formats `value` for a text field, so that parseDecimal reads the same value back. */
export function formatDecimal(value: number, decimalMark: DecimalMark): string {
  return String(roundToDigits(value, 6)).replace(".", decimalMark);
}

/** Formats every digit of `value`, so that parseDecimal reads it back under either default mark. */
export function formatExactDecimal(value: number, decimalMark: DecimalMark): string {
  if (Number.isInteger(value)) return String(value);
  const text = String(value).replace(".", decimalMark);
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}
