import {
  type CurrencyTotal,
  getLatestValue,
  getPricePaid,
  sumByCurrency,
} from "@/lib/domain/valuation";
import type { Money } from "@/lib/format/money";
import type { Bottle } from "@/lib/schemas/bottle";

/** What a report covers. Without `currency` it covers every currency, each with its own total. */
export type ReportRequest = { bottles: readonly Bottle[]; currency?: string; ownerName?: string };

export type ValuationSummary = {
  valueTotals: CurrencyTotal[];
  pricePaidTotals: CurrencyTotal[];
  /** The bottles that add to no value total. The report lists them as not valued. */
  unvaluedBottles: Bottle[];
};

export function isInReportCurrency(money: Money, reportCurrency: string | undefined): boolean {
  return reportCurrency === undefined || money.currency === reportCurrency;
}

export function summarizeValuation({ bottles, currency }: ReportRequest): ValuationSummary {
  const values: Money[] = [];
  const pricesPaid: Money[] = [];
  const unvaluedBottles: Bottle[] = [];
  for (const bottle of bottles) {
    const value = getLatestValue(bottle);
    if (value && isInReportCurrency(value, currency)) values.push(value);
    else unvaluedBottles.push(bottle);

    const pricePaid = getPricePaid(bottle);
    if (pricePaid && isInReportCurrency(pricePaid, currency)) pricesPaid.push(pricePaid);
  }
  return {
    valueTotals: sumByCurrency(values),
    pricePaidTotals: sumByCurrency(pricesPaid),
    unvaluedBottles,
  };
}

/** Formats as "Not valued" or "Not valued in GBP". */
export function formatUnvaluedLabel(reportCurrency: string | undefined): string {
  return reportCurrency ? `Not valued in ${reportCurrency}` : "Not valued";
}
