import { formatExactMoney, formatMoney, removeCurrencySymbol } from "@/lib/format/money";

it.each([
  [1284, "GBP", "£1,284"],
  [59.9, "EUR", "€59.90"],
  [1.75, "KWD", "KWD\u00a01.750"],
])("formats %d %s as %s", (amount, currency, expectedText) => {
  expect(formatMoney({ amount, currency }, "en-GB")).toBe(expectedText);
});

it.each([
  ["USD", "$72.00"],
  ["JPY", "¥72"],
])("formats an exact amount with the digits of %s", (currency, expectedText) => {
  expect(formatExactMoney({ amount: 72, currency }, "en-US")).toBe(expectedText);
});

it.each([
  ["£60", "GBP", "60"],
  ["59,90 €", "EUR", "59,90"],
  ["$1,200", "USD", "1,200"],
  ["chf 80", "CHF", "80"],
  ["€60", "GBP", "€60"],
])("cleans %s, typed as %s, to %s", (text, currency, expectedText) => {
  expect(removeCurrencySymbol(text, currency, "en-GB")).toBe(expectedText);
});
