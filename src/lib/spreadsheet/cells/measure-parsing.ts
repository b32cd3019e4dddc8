import { type DecimalMark, roundToDigits } from "@/lib/format/decimal";
import {
  parseAgeYears,
  parseQuantity,
  parseStrengthAbv,
  parseVolumeMl,
  type SizeUnit,
} from "@/lib/format/quantity-parsing";
import { sizeMlSchema } from "@/lib/schemas/bottle-records";
import type { StrengthUnit } from "@/lib/schemas/settings";

import { createKeywordParser, normalizeKeyword } from "./keyword-parsing";

export const METRIC_SIZE_UNITS = ["ml", "cl", "l"] as const;
/** In a column that mixes proof and ABV, a number from here up is proof. */
export const MIN_PROOF = 80;

const FULL_SIZES_ML = [500, 700, 750, 1000, 1500, 1750];
const COMMON_SIZES_ML = [50, 100, 200, 350, 375, ...FULL_SIZES_ML];

/** The repetition in another unit that ends "46% (92 proof)" or "70cl / 700ml". */
const SECOND_MEASURE = /(?<=[a-z%.]) ?[(/] ?\d.*$/i;
const NO_AGE_STATEMENT = /^(nas|nv|noage(statement|stated)?|oa|ohne(alter|altersangabe)?|keine)$/;
/** The marks around an estimate, as in "~150", "ca. 40%" and "12+". "CAD" and "CA$" are currencies. */
const APPROXIMATION = /^[~≈<>] ?|^(about|approx|circa|ca(?!d|n| ?\$)|est|etwa)\.? ?|\+$/gi;
const MONTHS_SUFFIX = /(?<=[a-z]),? ?(and )?\d+ ?(m|mos?|months?|monate?)\.?$/i;
const FRACTION = /^(\d+(?:[.,]\d+)?) ?(?:[/⁄]|out of|von) ?(\d+)(?: (?:full|left|voll))?$/i;

const parseSizeKeyword = createKeywordParser([
  [50, "mini miniature miniatur nip airplane"],
  [750, "fifth"],
  [1000, "litre liter"],
  [1500, "magnum"],
  [1750, "handle"],
]);

const parseFillKeyword = createKeywordParser([
  [100, "full new sealed unopened closed voll neu ungeoffnet versiegelt"],
  [90, "almostfull nearlyfull fastvoll"],
  [75, "threequarters threequarter threequartersfull dreiviertel dreiviertelvoll"],
  [50, "half halffull halfempty halb halbvoll halbleer"],
  [25, "quarter aquarter onequarter quarterfull viertel viertelvoll"],
  [10, "low heel almostempty nearlyempty almostgone fastleer"],
  [0, "empty finished killed leer"],
]);

/** Returns the mark in `text`. It suits quantities that are never large enough to be grouped. */
function getOwnDecimalMark(text: string): DecimalMark {
  return text.includes(",") ? "," : ".";
}

/** Parses a number that has no unit and no digit grouping. */
export function parseBareNumber(text: string): number | null {
  const quantity = parseQuantity(text, getOwnDecimalMark(text));
  return quantity?.unit === "" ? quantity.value : null;
}

export function stripApproximation(text: string): string {
  return text.replace(APPROXIMATION, "");
}

function parseFractionPercent(text: string): number | null {
  const [, numerator = "", denominator] = FRACTION.exec(text) ?? [];
  const value = parseBareNumber(numerator);
  return value === null ? null : (value * 100) / Number(denominator);
}

/** Returns the completed years, as an age statement does, or undefined for a whisky with none. */
export function parseAge(text: string): number | null | undefined {
  if (NO_AGE_STATEMENT.test(normalizeKeyword(text))) return undefined;
  const yearsText = stripApproximation(text)
    .replace(MONTHS_SUFFIX, "")
    .replace(/(?<=\w)[-/](?=[a-z])/gi, " ");
  const years = parseAgeYears(yearsText, getOwnDecimalMark(yearsText));
  return years === null ? null : Math.floor(years);
}

export function parseStrength(text: string, unit: StrengthUnit | "mixed"): number | null {
  const strengthText = text.replace(SECOND_MEASURE, "").replace("°", "");
  const bareNumber = parseBareNumber(strengthText);
  if (bareNumber !== null && bareNumber <= 1) return roundToDigits(bareNumber * 100, 6);
  const mixedUnit = bareNumber !== null && bareNumber >= MIN_PROOF ? "proof" : "abv";
  const defaultUnit = unit === "mixed" ? mixedUnit : unit;
  return parseStrengthAbv(strengthText, getOwnDecimalMark(strengthText), defaultUnit);
}

export function isPossibleSize(sizeMl: number | null): boolean {
  return sizeMlSchema.safeParse(sizeMl).success;
}

export function isCommonSize(sizeMl: number | null): boolean {
  return sizeMl !== null && COMMON_SIZES_ML.includes(sizeMl);
}

/** Parses a size into ml. Of the two values of "1.000 ml" or "1,750 l", only one is a bottle size. */
export function parseSize(text: string, defaultUnit: SizeUnit): number | null {
  const sizeText = text.replace(SECOND_MEASURE, "");
  const sizeMl = parseVolumeMl(sizeText, ".", defaultUnit) ?? parseSizeKeyword(text);
  const alternativeMl = parseVolumeMl(sizeText, ",", defaultUnit);
  return alternativeMl !== sizeMl && isPossibleSize(alternativeMl) ? alternativeMl : sizeMl;
}

/** Like parseSize, but reads 70 or 0.7 as 700 ml also in a column of other units. */
export function parseMixedSize(text: string, defaultUnit: SizeUnit): number | null {
  const sizeMl = parseSize(text, defaultUnit);
  if (isCommonSize(sizeMl)) return sizeMl;
  const alternatives = METRIC_SIZE_UNITS.map((unit) => parseSize(text, unit));
  return FULL_SIZES_ML.find((fullSizeMl) => alternatives.includes(fullSizeMl)) ?? sizeMl;
}

/** Parses "75%", "3/4" or "half" into a percentage. `scale` is the bare number for a full bottle. */
export function parseFill(cellText: string, scale: number | undefined): number | null {
  const text = stripApproximation(cellText);
  const quantity = parseQuantity(text, getOwnDecimalMark(text));
  if (!quantity) return parseFractionPercent(text) ?? parseFillKeyword(text);
  if (quantity.unit) return /^%(full|left|voll)?$/.test(quantity.unit) ? quantity.value : null;
  const isFraction = scale === undefined ? quantity.value < 1 : scale === 1;
  return isFraction ? roundToDigits(quantity.value * 100, 6) : quantity.value;
}

/** Parses "88", "4/5" or "★★★★" into a whole rating out of 100. A bare number is out of `scale`. */
export function parseRating(text: string, scale = 100): number | null {
  const stars = /^(★{1,5})☆*$/.exec(text)?.[1];
  const bareNumber = parseBareNumber(text);
  const fractionText = bareNumber === null ? text : `${bareNumber}/${scale}`;
  const rating = parseFractionPercent(stars ? `${stars.length}/5` : fractionText);
  return rating === null ? null : Math.round(rating);
}

/** Returns the one year in `text`, or undefined for no vintage, which CellarTracker writes as 1001. */
export function parseYear(text: string): number | null | undefined {
  if (/^(nv|nas|1001)$/.test(normalizeKeyword(text))) return undefined;
  const years = text.match(/(?<!\d)\d{4}(?!\d)/g);
  return years?.length === 1 ? Number(years[0]) : null;
}

export function parseBottleCount(text: string): number | null {
  const quantity = parseQuantity(text, getOwnDecimalMark(text));
  if (!quantity) return null;
  return /^([x×]|bottles?|btls?|pcs?|stk|stück|fl|flaschen?)?$/.test(quantity.unit)
    ? quantity.value
    : null;
}
