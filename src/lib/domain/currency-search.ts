import { CURRENCIES, type Currency } from "@/lib/constants/currencies";
import { normalizeText } from "@/lib/format/text";

const COMMON_CURRENCY_CODES = ["GBP", "EUR", "USD", "JPY", "CAD", "AUD", "CHF"];

/** Returns the currencies whose code or name contains `query`: preferred, common, then the rest. */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const normalizedQuery = normalizeText(query.trim());
  return [...new Set([...preferredCodes, ...COMMON_CURRENCY_CODES, ...CURRENCIES.keys()])]
    .flatMap((code) => CURRENCIES.get(code) ?? [])
    .filter(({ code, name }) => normalizeText(`${code} ${name}`).includes(normalizedQuery));
}
