import { toCalendarDate } from "@/lib/format/dates";
import { fromMinorUnits, type Money, toMinorUnits } from "@/lib/format/money";
import { getMonth, getNextMonth } from "@/lib/format/months";
import type { Bottle } from "@/lib/schemas/bottle";
import type { ValueEntry } from "@/lib/schemas/bottle-records";

import { isBottleActive } from "./bottle-limit";
import { sortNewestFirst } from "./chronology";

/** The total of one currency at the end of `month`, which is `YYYY-MM`. */
export type TrendPoint = Money & { month: string };

/** By month, the change of one currency's total, in minor units. */
type MonthlyChanges = Map<string, number>;

const BEFORE_ALL_MONTHS = "0000-00";
const AFTER_ALL_MONTHS = "9999-99";

/** A restored date can be ahead of the clock. The Collection totals apply it now, and so does this. */
function getEffectiveMonth(dateOrTimestamp: string, currentMonth: string): string {
  const month = getMonth(dateOrTimestamp);
  return month < currentMonth ? month : currentMonth;
}

/** Returns the first month that leaves the bottle out. Without a date, it is left out of all. */
function getExitMonth(bottle: Bottle, currentMonth: string): string {
  if (isBottleActive(bottle)) return AFTER_ALL_MONTHS;
  const { finishedAt = BEFORE_ALL_MONTHS, archivedAt = BEFORE_ALL_MONTHS } = bottle;
  const wasFinishedFirst =
    !bottle.archived || (bottle.status === "finished" && finishedAt < archivedAt);
  return getEffectiveMonth(wasFinishedFirst ? finishedAt : archivedAt, currentMonth);
}

/** Values are nearly always entered in date order, and checking that is quicker than sorting. */
function getValuesNewestFirst({ valueEntries }: Bottle): ValueEntry[] {
  let previousTimestamp = "";
  for (const { recordedAt } of valueEntries) {
    if (recordedAt < previousTimestamp) {
      return sortNewestFirst(valueEntries, (entry) => entry.recordedAt);
    }
    previousTimestamp = recordedAt;
  }
  return valueEntries.toReversed();
}

/** Each value raises its currency's total in its own month, and lowers it when it stops applying. */
function collectChanges(
  bottles: readonly Bottle[],
  currentMonth: string,
): Map<string, MonthlyChanges> {
  const changesByCurrency = new Map<string, MonthlyChanges>();
  for (const bottle of bottles) {
    let endMonth = getExitMonth(bottle, currentMonth);
    for (const entry of getValuesNewestFirst(bottle)) {
      const startMonth = getEffectiveMonth(entry.recordedAt, currentMonth);
      if (startMonth >= endMonth) continue;
      const minorUnits = toMinorUnits(entry);
      const changes = changesByCurrency.get(entry.currency) ?? new Map<string, number>();
      changes.set(startMonth, (changes.get(startMonth) ?? 0) + minorUnits);
      changes.set(endMonth, (changes.get(endMonth) ?? 0) - minorUnits);
      changesByCurrency.set(entry.currency, changes);
      endMonth = startMonth;
    }
  }
  return changesByCurrency;
}

function accumulateChanges(
  changes: MonthlyChanges,
  currency: string,
  currentMonth: string,
): TrendPoint[] {
  const [firstMonth = currentMonth] = [...changes.keys()].sort();
  const points: TrendPoint[] = [];
  let minorUnits = 0;
  for (let month = firstMonth; month <= currentMonth; month = getNextMonth(month)) {
    minorUnits += changes.get(month) ?? 0;
    points.push({ ...fromMinorUnits(minorUnits, currency), month });
  }
  return points;
}

/** Returns, by currency, the month-end totals from its first value to the month of `now`. */
export function calculateValueTrend(
  bottles: readonly Bottle[],
  now: Date,
): Map<string, TrendPoint[]> {
  const currentMonth = getMonth(toCalendarDate(now));
  return new Map(
    [...collectChanges(bottles, currentMonth)].map(([currency, changes]) => [
      currency,
      accumulateChanges(changes, currency, currentMonth),
    ]),
  );
}
