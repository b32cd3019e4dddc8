import type { StrengthUnit } from "@/lib/schemas/settings";

import { type DecimalMark, parseDecimal, roundToDigits } from "./decimal";
import { ML_PER_US_FLUID_OUNCE, PROOF_PER_ABV, BRITISH_PROOF_PER_ABV } from "./units";

export type Quantity = { value: number; unit: string };
export type SizeUnit = "ml" | "cl" | "l" | "oz";

const QUANTITY_PATTERN =
  /^([^\d.,+−-]*)([+−-]?[.,]?\d(?:[\d.,\s'’]*\d)?[.,]?(?:[eE][+-]?\d+)?)(\D*)$/;

/** A lower figure with a degree sign, such as "70° proof", is on the old British scale. */
const MIN_US_WHISKEY_PROOF = 80;

const SIZE_UNITS: readonly { pattern: RegExp; factorMl: number }[] = [
  { pattern: /^(mls?|millilit(er|re)s?)$/, factorMl: 1 },
  { pattern: /^(cl|centilit(er|re)s?)$/, factorMl: 10 },
  { pattern: /^(l|ltr|lit(er|re)s?)$/, factorMl: 1000 },
  { pattern: /^((us)?(fl)?oz|ounces?)$/, factorMl: ML_PER_US_FLUID_OUNCE },
];

/**
 * Splits `text` into its one number and the text around it. `unit` is lower case, without spaces
 * or dots, and empty for a bare number. Returns null unless `text` holds exactly one number.
 */
export function parseQuantity(text: string, decimalMark: DecimalMark): Quantity | null {
  const [, prefix = "", numberText = "", suffix = ""] = QUANTITY_PATTERN.exec(text.trim()) ?? [];
  const value = parseDecimal(numberText, decimalMark);
  if (value === null) return null;
  return { value, unit: (prefix + suffix).toLowerCase().replace(/[\s.]/g, "") };
}

/** Parses a volume such as "70cl" or "1.5 oz" into whole ml. A bare number is in `defaultUnit`. */
export function parseVolumeMl(
  text: string,
  decimalMark: DecimalMark,
  defaultUnit: SizeUnit,
): number | null {
  const quantity = parseQuantity(text, decimalMark);
  if (!quantity) return null;
  const sizeUnit = SIZE_UNITS.find(({ pattern }) => pattern.test(quantity.unit || defaultUnit));
  return sizeUnit ? Math.round(quantity.value * sizeUnit.factorMl) : null;
}

/** Parses a strength such as "46,3%" or "100 proof" into ABV. A bare number is in `defaultUnit`. */
export function parseStrengthAbv(
  text: string,
  decimalMark: DecimalMark,
  defaultUnit: StrengthUnit,
): number | null {
  const quantity = parseQuantity(text, decimalMark);
  if (!quantity) return null;
  const unit = quantity.unit || defaultUnit;
  if (unit === "°proof" && quantity.value < MIN_US_WHISKEY_PROOF) {
    return roundToDigits(quantity.value / BRITISH_PROOF_PER_ABV, 1);
  }
  if (/^°?(proof|pf)$/.test(unit)) return roundToDigits(quantity.value / PROOF_PER_ABV, 4);
  return /^(%|abv|alc|vol|\/)+$/.test(unit) ? quantity.value : null;
}

/** Parses an age such as "12" or "12 years old" into years. */
export function parseAgeYears(text: string, decimalMark: DecimalMark): number | null {
  const quantity = parseQuantity(text, decimalMark);
  if (!quantity) return null;
  return /^(aged)?(y|yo|yrs?|years?|j|jahre?)?(old|alt)?$/.test(quantity.unit)
    ? quantity.value
    : null;
}
