import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

const CALENDAR_DATE_LENGTH = "YYYY-MM-DD".length;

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

/** Formats as "9 Jan 2027". */
export function formatDate(dateOrTimestamp: string): string {
  return format(parseCalendarDate(dateOrTimestamp), "d MMM yyyy");
}

/** Formats as "9 January 2027". */
export function formatLongDate(dateOrTimestamp: string): string {
  return format(parseCalendarDate(dateOrTimestamp), "d MMMM yyyy");
}

/** Formats as "9 Jan" in the year of `now`, and as "9 Jan 2026" in any other year. */
export function formatShortDate(dateOrTimestamp: string, now: Date): string {
  const date = parseCalendarDate(dateOrTimestamp);
  return date.getFullYear() === now.getFullYear()
    ? format(date, "d MMM")
    : formatDate(dateOrTimestamp);
}
