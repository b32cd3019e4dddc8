import { getCalendarDate } from "@/lib/format/dates";

/** Sorts records, given in entry order, by calendar date. On one date the last entered is first. */
export function sortNewestFirst<TRecord>(
  records: readonly TRecord[],
  getDateOrTimestamp: (record: TRecord) => string,
): TRecord[] {
  return records
    .map((record) => ({ record, date: getCalendarDate(getDateOrTimestamp(record)) }))
    .reverse()
    .sort((left, right) => Number(left.date < right.date) - Number(left.date > right.date))
    .map(({ record }) => record);
}
