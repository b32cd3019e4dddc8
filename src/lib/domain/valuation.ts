import { getCalendarDate } from "@/lib/format/dates";
import { fromMinorUnits, type Money, toMinorUnits } from "@/lib/format/money";
import type { Bottle } from "@/lib/schemas/bottle";
import type { ValueEntry } from "@/lib/schemas/bottle-records";

import { isBottleActive } from "./bottle-limit";

export type CurrencyTotal = Money & { bottleCount: number };

export type CollectionTotals = {
  totals: CurrencyTotal[];
  activeBottleCount: number;
  unvaluedBottleCount: number;
};

/** Returns the value with the newest calendar date; on a tie, the last entered. */
export function getLatestValue({ valueEntries }: Bottle): ValueEntry | undefined {
  let latestEntry: ValueEntry | undefined;
  let latestDate = "";
  for (const entry of valueEntries) {
    const date = getCalendarDate(entry.recordedAt);
    if (date >= latestDate) {
      latestEntry = entry;
      latestDate = date;
    }
  }
  return latestEntry;
}

/** Sums one amount per bottle in minor units. The currency with the most bottles comes first. */
export function sumByCurrency(amounts: readonly Money[]): CurrencyTotal[] {
  const sums = new Map<string, { minorUnits: number; bottleCount: number }>();
  for (const money of amounts) {
    const sum = sums.get(money.currency) ?? { minorUnits: 0, bottleCount: 0 };
    sum.minorUnits += toMinorUnits(money);
    sum.bottleCount += 1;
    sums.set(money.currency, sum);
  }
  return [...sums]
    .map(([currency, { minorUnits, bottleCount }]) => ({
      ...fromMinorUnits(minorUnits, currency),
      bottleCount,
    }))
    .sort(
      (left, right) =>
        right.bottleCount - left.bottleCount || (left.currency < right.currency ? -1 : 1),
    );
}

/** Totals the latest values of the active bottles, per currency and without conversion. */
export function calculateCollectionTotals(bottles: readonly Bottle[]): CollectionTotals {
  const activeBottles = bottles.filter(isBottleActive);
  const latestValues = activeBottles.map(getLatestValue).filter((entry) => entry !== undefined);
  return {
    totals: sumByCurrency(latestValues),
    activeBottleCount: activeBottles.length,
    unvaluedBottleCount: activeBottles.length - latestValues.length,
  };
}

export function getPricePaid({ purchase }: Bottle): Money | undefined {
  if (purchase?.price === undefined) return undefined;
  return { amount: purchase.price, currency: purchase.currency };
}

export function getSalePrice({ salePrice, saleCurrency }: Bottle): Money | undefined {
  if (salePrice === undefined || saleCurrency === undefined) return undefined;
  return { amount: salePrice, currency: saleCurrency };
}

/** Returns the currency in which the bottle was last valued, or else bought. */
export function getBottleCurrency(bottle: Bottle): string | undefined {
  return (getLatestValue(bottle) ?? bottle.purchase)?.currency;
}

/** Returns the latest value minus the price paid, if both exist in the same currency. */
export function calculateGain(bottle: Bottle): Money | undefined {
  const latestValue = getLatestValue(bottle);
  const pricePaid = getPricePaid(bottle);
  if (!latestValue || latestValue.currency !== pricePaid?.currency) return undefined;
  return fromMinorUnits(toMinorUnits(latestValue) - toMinorUnits(pricePaid), pricePaid.currency);
}
