import { CURRENCIES } from "@/lib/constants/currencies";
import type { DecimalMark } from "@/lib/format/decimal";
import { parseQuantity } from "@/lib/format/quantity-parsing";

import { stripApproximation } from "./measure-parsing";

/** The ISO codes that a symbol can mean, the most likely first. Empty if no currency is named. */
export type CurrencyCandidates = readonly string[];

export type ParsedAmount = { amount: number; currencies: CurrencyCandidates };

const CURRENCY_SPELLINGS: Record<string, CurrencyCandidates> = {
  "£ pound pounds pfund": ["GBP"],
  "€ euro euros": ["EUR"],
  "$ dollar dollars": ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "TWD", "MXN"],
  "¥ ￥": ["JPY", "CNY"],
  kr: ["SEK", "NOK", "DKK", "ISK"],
  us$: ["USD"],
  "c$ ca$ can$": ["CAD"],
  "a$ au$": ["AUD"],
  nz$: ["NZD"],
  "s$ sg$": ["SGD"],
  hk$: ["HKD"],
  nt$: ["TWD"],
  mx$: ["MXN"],
  r$: ["BRL"],
  "円 yen jp¥": ["JPY"],
  "元 rmb cn¥": ["CNY"],
  "fr sfr franken": ["CHF"],
  "₹ rs": ["INR"],
  "₩": ["KRW"],
  "₪": ["ILS"],
  "₺": ["TRY"],
  "₽": ["RUB"],
  "₴": ["UAH"],
  "฿": ["THB"],
  zł: ["PLN"],
  kč: ["CZK"],
  ft: ["HUF"],
  r: ["ZAR"],
};

const CURRENCIES_BY_SPELLING = new Map(
  Object.entries(CURRENCY_SPELLINGS).flatMap(([spellings, codes]) =>
    spellings.split(" ").map((spelling) => [spelling, codes] as const),
  ),
);

const CURRENCY_TOKEN = /\b[a-z]{1,3}\$|[a-zÀ-ž]+|[$£€¥₹₩₪₺₽₴฿円元]/gi;
/** ISO 4217 codes that a header far more often uses as words: "Price (all in)". */
const ENGLISH_WORD_CODE = /^(all|top)$/i;
const CODE_WITH_SYMBOL = /^[$£€¥]?([a-z]{3})[$£€¥]?$/;
/** The period of "kr. 399", and the dash of the German "54,-". */
const AMOUNT_PUNCTUATION = /(?<=[a-z])\.|(?<=\d)[.,:][-–—]+/gi;

/** Parses a code, symbol or name such as "gbp", "€" or "US$". Returns null for any other text. */
export function parseCurrency(text: string): CurrencyCandidates | null {
  const spelling = text.toLowerCase().replace(/[\s.()]/g, "");
  const code = CODE_WITH_SYMBOL.exec(spelling)?.[1]?.toUpperCase();
  return code && CURRENCIES.has(code) ? [code] : (CURRENCIES_BY_SPELLING.get(spelling) ?? null);
}

/** Returns the last part of a header or cell format that names a currency. */
export function findCurrencyText(text: string): string | undefined {
  return text
    .match(CURRENCY_TOKEN)
    ?.findLast((token) => !ENGLISH_WORD_CODE.test(token) && parseCurrency(token));
}

/** Parses an amount such as "54,90 €", "GBP 18" or "1,150.00". */
export function parseAmount(text: string, decimalMark: DecimalMark): ParsedAmount | null {
  const amountText = stripApproximation(text).replace(AMOUNT_PUNCTUATION, "");
  const quantity = parseQuantity(amountText, decimalMark);
  if (!quantity) return null;
  const currencies = quantity.unit ? parseCurrency(quantity.unit) : [];
  return currencies && { amount: quantity.value, currencies };
}

/**
 * Returns the currency that the first non-empty entry of `sources` names. Later entries settle a
 * symbol that several currencies share, such as "$".
 */
export function resolveCurrency(
  sources: readonly (CurrencyCandidates | undefined)[],
): CurrencyCandidates {
  let candidates: CurrencyCandidates = [];
  for (const source of sources) {
    if (candidates.length === 1) break;
    if (!source) continue;
    const sharedCodes = candidates.filter((code) => source.includes(code));
    if (candidates.length === 0) candidates = source;
    else if (sharedCodes.length > 0) candidates = sharedCodes;
  }
  return candidates;
}
