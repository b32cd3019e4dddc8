import { data as isoCurrencies } from "currency-codes";

export type Currency = { code: string; name: string; minorUnitDigits: number };

/** The ISO 4217 currencies, keyed by code. */
export const CURRENCIES: ReadonlyMap<string, Currency> = new Map(
  isoCurrencies.map(({ code, currency, digits }) => [
    code,
    { code, name: currency, minorUnitDigits: digits },
  ]),
);
