import { normalizeText } from "@/lib/format/text";

export type DateOrder = "dayFirst" | "monthFirst";

const MS_PER_DAY = 86_400_000;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** From 1927 to 2173. A smaller number is more likely a year or a count. */
const SERIAL_RANGE = { min: 10_000, max: 99_999 };
/** Two-digit years below this are in the 2000s. */
const CENTURY_PIVOT = 50;

/** English and German names and abbreviations, without accents. */
const MONTH_PATTERNS = [
  /^jan(uary?|ner)?$/,
  /^feb(ruary?)?$/,
  /^(mar(ch|z)?|maerz|mrz)$/,
  /^apr(il)?$/,
  /^ma[iy]$/,
  /^jun[ei]?$/,
  /^jul[iy]?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^de[cz](ember)?$/,
];

const TIME_SUFFIX = /(t|,? )\d{1,2}:\d{2}.*$/i;
const WEEKDAY_PREFIX = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*[., ]+/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b( of\b)?/;
const YEAR_FIRST_DATE = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT_DATE = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})\.?$/;
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;

/** Converts a spreadsheet's day number to a calendar date. Returns null outside SERIAL_RANGE. */
export function convertSerialDate(serial: number): string | null {
  if (!(serial >= SERIAL_RANGE.min && serial <= SERIAL_RANGE.max)) return null;
  return new Date(SERIAL_EPOCH_MS + Math.floor(serial) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the order that `text` proves, "ambiguous" if it matters but is unproven, or undefined. */
export function detectDateOrder(text: string): DateOrder | "ambiguous" | undefined {
  const match = YEAR_LAST_DATE.exec(stripDateAffixes(text));
  if (!match) return undefined;
  const [first, second] = [Number(match[1]), Number(match[2])];
  const smallerNumber = Math.min(first, second);
  if (first === second || smallerNumber < 1 || smallerNumber > 12) return undefined;
  if (first > 12) return "dayFirst";
  return second > 12 ? "monthFirst" : "ambiguous";
}

function stripDateAffixes(text: string): string {
  return normalizeText(text).replace(TIME_SUFFIX, "").replace(WEEKDAY_PREFIX, "");
}

function joinDateParts(year = "", month = "", day = ""): string {
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  return `${year.padStart(4, century)}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function parseDateWithMonthName(text: string): string | null {
  const words = text.replace(ORDINAL_SUFFIX, "").match(/[a-z]+/g) ?? [];
  const numbers = text.match(/\d+/g) ?? [];
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(words.join(" ")));
  if (monthIndex < 0 || numbers.length !== 2) return null;
  const [day, year = ""] = numbers[0]?.length === 4 ? numbers.toReversed() : numbers;
  return year.length % 2 === 0 ? joinDateParts(year, String(monthIndex + 1), day) : null;
}

/**
 * Parses a date into `YYYY-MM-DD`, without checking that the day exists. `defaultOrder` applies only
 * when `text` fits both orders. Returns null unless `text` has a day, a month and a year.
 */
export function parseDate(text: string, defaultOrder: DateOrder): string | null {
  const dateText = stripDateAffixes(text);
  const yearFirst = YEAR_FIRST_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  if (yearFirst) return joinDateParts(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_DATE.exec(dateText);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const isDayFirst = Number(first) > 12 || (defaultOrder === "dayFirst" && Number(second) <= 12);
    return isDayFirst ? joinDateParts(year, second, first) : joinDateParts(year, first, second);
  }
  if (SERIAL_DATE.test(dateText)) return convertSerialDate(Number.parseInt(dateText, 10));
  return parseDateWithMonthName(dateText);
}
