import { formatDecimal } from "./decimal";
import type { FormatOptions } from "./formatters";
import { formatMoney, type Money } from "./money";

const MAGNITUDES = [
  { divisor: 1e9, suffix: "B" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "k" },
];

/** Formats a round amount for a chart axis, as in "£4.5k". iOS has no compact notation. */
export function formatCompactMoney(
  money: Money,
  { locale, decimalMark }: Pick<FormatOptions, "locale" | "decimalMark">,
): string {
  const magnitude = MAGNITUDES.find(({ divisor }) => money.amount >= divisor);
  if (!magnitude) return formatMoney(money, locale);
  const figure = formatDecimal(money.amount / magnitude.divisor, decimalMark) + magnitude.suffix;
  // The formatted zero gives the locale's currency symbol and its position.
  return formatMoney({ ...money, amount: 0 }, locale).replace(/\p{Nd}/u, figure);
}
