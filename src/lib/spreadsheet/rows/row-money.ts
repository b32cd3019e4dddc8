import { roundToDigits } from "@/lib/format/decimal";
import type { Money } from "@/lib/format/money";

import {
  type CurrencyCandidates,
  type ParsedAmount,
  resolveCurrency,
} from "../cells/money-parsing";
import type { MappedColumn } from "../mapping/columns";
import { type AmountField, type FieldValues, isAmountField } from "../mapping/import-fields";
import { isLineTotalColumn } from "../mapping/line-totals";
import type { Table } from "../mapping/table";
import { findBest } from "../ranking";

const CURRENCY_FIELDS = {
  price: "currency",
  value: "valueCurrency",
  salePrice: "saleCurrency",
} as const;

/** The amounts for one bottle of a row. */
export type RowAmounts = Partial<Record<AmountField, ParsedAmount>>;

type AmountColumn = {
  field: AmountField;
  headerCurrencies: CurrencyCandidates | undefined;
  isLineTotal: boolean;
};

export function listAmountColumns(columns: readonly MappedColumn[], table: Table): AmountColumn[] {
  return columns.flatMap((column) => {
    const { field, format } = column;
    if (!isAmountField(field)) return [];
    const isLineTotal = isLineTotalColumn(column, columns, table);
    return [{ field, headerCurrencies: format.headerCurrencies, isLineTotal }];
  });
}

export function getRowAmounts(
  values: FieldValues,
  quantity: number,
  amountColumns: readonly AmountColumn[],
): RowAmounts {
  const amounts: RowAmounts = {};
  for (const { field, headerCurrencies, isLineTotal } of amountColumns) {
    const cellAmount = values[field];
    if (!cellAmount) continue;
    amounts[field] = {
      amount: isLineTotal ? roundToDigits(cellAmount.amount / quantity, 2) : cellAmount.amount,
      currencies: resolveCurrency([
        cellAmount.currencies,
        values[CURRENCY_FIELDS[field]],
        headerCurrencies,
        values.currency,
        values.price?.currencies,
      ]),
    };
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
