import type { Money } from "@/lib/format/money";

import {
  type CurrencyCandidates,
  type ParsedAmount,
  resolveCurrency,
} from "../cells/money-parsing";
import type { MappedColumn } from "../mapping/columns";
import { AMOUNT_FIELDS, type AmountField, type FieldValues } from "../mapping/import-fields";
import { findBest } from "../ranking";

const CURRENCY_FIELDS = {
  price: "currency",
  value: "valueCurrency",
  salePrice: "saleCurrency",
} as const;

/** Returns what the file says about the currency of an amount, from its cell outwards to its row. */
function getNamedCurrencies(
  values: FieldValues,
  field: AmountField,
  amountColumns: readonly MappedColumn[],
): CurrencyCandidates {
  return resolveCurrency([
    values[field]?.currencies,
    values[CURRENCY_FIELDS[field]],
    amountColumns.find((column) => column.field === field)?.format.headerCurrencies,
    values.currency,
    values.price?.currencies,
  ]);
}

export type RowAmounts = Partial<Record<AmountField, ParsedAmount>>;

export function getRowAmounts(
  values: FieldValues,
  amountColumns: readonly MappedColumn[],
): RowAmounts {
  const amounts: RowAmounts = {};
  for (const field of AMOUNT_FIELDS) {
    const amount = values[field]?.amount;
    if (amount === undefined) continue;
    amounts[field] = { amount, currencies: getNamedCurrencies(values, field, amountColumns) };
  }
  return amounts;
}

/** `assumedCurrency` applies to a bare amount, and to a shared symbol that can mean it. */
export function toMoney({ amount, currencies }: ParsedAmount, assumedCurrency: string): Money {
  const namedCurrency = currencies.includes(assumedCurrency) ? undefined : currencies[0];
  return { amount, currency: namedCurrency ?? assumedCurrency };
}

/** Proposes the currency to assume. Returns undefined if every amount names exactly one. */
export function proposeCurrency(
  amounts: readonly ParsedAmount[],
  defaultCurrency: string,
): string | undefined {
  const sharedSymbolAmount = amounts.find(({ currencies }) => currencies.length > 1);
  if (!amounts.some(({ currencies }) => currencies.length === 0)) {
    return sharedSymbolAmount && toMoney(sharedSymbolAmount, defaultCurrency).currency;
  }
  // A bare amount counts for the default, so one price in another currency does not decide.
  const counts = new Map<string, number>([[defaultCurrency, 0]]);
  for (const amount of amounts) {
    const { currency } = toMoney(amount, defaultCurrency);
    counts.set(currency, (counts.get(currency) ?? 0) + 1);
  }
  return findBest(counts, ([currency, count]) => [
    count,
    Number(currency !== defaultCurrency),
  ])?.[0];
}
