import { formatCompactMoney } from "@/lib/format/compact-money";

it.each([
  [0, "£0"],
  [500, "£500"],
  [4500, "£4.5k"],
  [2_000_000, "£2M"],
  [15_000_000_000, "£15B"],
])("formats %d pounds as %s", (amount, expected) => {
  expect(
    formatCompactMoney({ amount, currency: "GBP" }, { locale: "en-GB", decimalMark: "." }),
  ).toBe(expected);
});

it("follows the locale's decimal mark and symbol position", () => {
  expect(
    formatCompactMoney({ amount: 4500, currency: "EUR" }, { locale: "de-DE", decimalMark: "," }),
  ).toBe("4,5k\u00a0€");
});
