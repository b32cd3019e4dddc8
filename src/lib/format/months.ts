import { format } from "date-fns/format";

import { parseCalendarDate } from "./dates";

const MONTH_LENGTH = "YYYY-MM".length;

/** Returns the month of a calendar date or timestamp as `YYYY-MM`, whatever the time zone. */
export function getMonth(dateOrTimestamp: string): string {
  return dateOrTimestamp.slice(0, MONTH_LENGTH);
}

export function getNextMonth(month: string): string {
  const [year = 0, monthNumber = 0] = month.split("-").map(Number);
  const nextYear = String(monthNumber === 12 ? year + 1 : year).padStart(4, "0");
  return `${nextYear}-${String((monthNumber % 12) + 1).padStart(2, "0")}`;
}

/** Formats `YYYY-MM` as "Jan", "Jan 2027" or "January 2027". */
export function formatMonth(month: string, pattern: "MMM" | "MMM yyyy" | "MMMM yyyy"): string {
  return format(parseCalendarDate(`${month}-01`), pattern);
}
