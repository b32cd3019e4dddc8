import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

const CALENDAR_DATE_LENGTH = "YYYY-MM-DD".length;
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => format(new Date(2000, index), "MMMM"));

/** Returns `date` in ISO 8601 with the local UTC offset. */
export function toTimestamp(date: Date): string {
  return formatISO(date);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** Returns the day on which `timestamp` was recorded, whatever the current time zone. */
export function getCalendarDate(timestamp: string): string {
  return timestamp.slice(0, CALENDAR_DATE_LENGTH);
}

/** Returns `timestamp` moved to `calendarDate`, with its time of day and offset unchanged. */
export function replaceCalendarDate(timestamp: string, calendarDate: string): string {
  return calendarDate + timestamp.slice(CALENDAR_DATE_LENGTH);
}

/** Returns local midnight on the day of a calendar date or timestamp. */
export function parseCalendarDate(dateOrTimestamp: string): Date {
  return parseISO(getCalendarDate(dateOrTimestamp));
}

/** Reads the digits directly: date-fns takes too long on Hermes for thousands of dates. */
function getDateParts(dateOrTimestamp: string): { day: number; monthName: string; year: number } {
  const [year = NaN, month = NaN, day = NaN] = getCalendarDate(dateOrTimestamp)
    .split("-")
    .map(Number);
  return { day, monthName: MONTH_NAMES[month - 1] ?? "", year };
}

/** Formats as "9 January 2027". */
export function formatLongDate(dateOrTimestamp: string): string {
  const { day, monthName, year } = getDateParts(dateOrTimestamp);
  return `${day} ${monthName} ${year}`;
}

/** Formats as "9 Jan 2027". */
export function formatDate(dateOrTimestamp: string): string {
  const { day, monthName, year } = getDateParts(dateOrTimestamp);
  return `${day} ${monthName.slice(0, 3)} ${year}`;
}

/** Formats as "9 Jan" in the year of `now`, and as "9 Jan 2026" in any other year. */
export function formatShortDate(dateOrTimestamp: string, now: Date): string {
  return formatDate(dateOrTimestamp).replace(` ${now.getFullYear()}`, "");
}

/** Formats as "3 March" in the year of `now`, and as "3 March 2026" in any other year. */
export function formatRecentDate(dateOrTimestamp: string, now: Date): string {
  return formatLongDate(dateOrTimestamp).replace(` ${now.getFullYear()}`, "");
}
