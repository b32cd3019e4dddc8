import { CURRENCIES } from "@/lib/constants/currencies";

export type Money = { amount: number; currency: string };

/** Constructing an Intl.NumberFormat is slow on Hermes, so each one is built once. */
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getMinorUnitDigits(currency: string): number {
  const definition = CURRENCIES.get(currency);
  if (!definition) throw new Error(`currency must be an ISO 4217 code, received ${currency}`);
  return definition.minorUnitDigits;
}

/** Converts to an integer count of minor units, in which sums are exact. */
export function toMinorUnits({ amount, currency }: Money): number {
  return Math.round(amount * 10 ** getMinorUnitDigits(currency));
}

export function fromMinorUnits(minorUnits: number, currency: string): Money {
  return { amount: minorUnits / 10 ** getMinorUnitDigits(currency), currency };
}

/** Formats with all of the currency's fraction digits, as in "£72.00". */
export function formatExactMoney(money: Money, locale: string): string {
  return formatWithDigits(money, locale, getMinorUnitDigits(money.currency));
}

/** Formats a whole amount without fraction digits, as in "£72" and "£59.90". */
export function formatMoney(money: Money, locale: string): string {
  return Number.isInteger(money.amount)
    ? formatWithDigits(money, locale, 0)
    : formatExactMoney(money, locale);
}

function formatWithDigits(money: Money, locale: string, fractionDigits: number): string {
  const cacheKey = `${locale}/${money.currency}/${fractionDigits}`;
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      style: "currency",
      currency: money.currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat.format(money.amount);
}

/** Removes the code or symbol of `currency` from a typed amount: "£60" becomes "60" for GBP. */
export function removeCurrencySymbol(text: string, currency: string, locale: string): string {
  const typedSymbol = text.replace(/[\d\s.,'’]/g, "");
  if (typedSymbol === "") return text;
  const symbol = formatMoney({ amount: 0, currency }, locale).replace(/[\d\s]/g, "");
  // "US$" is also written as "$".
  const spellings = [currency, symbol.toUpperCase(), symbol.replace(/^[A-Z]+/, "")];
  return spellings.includes(typedSymbol.toUpperCase())
    ? text.replace(typedSymbol, "").trim()
    : text;
}
