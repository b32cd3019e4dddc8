import fc from "fast-check";

import {
  detectDecimalMark,
  formatDecimal,
  formatExactDecimal,
  isAmbiguousDecimal,
  parseDecimal,
} from "@/lib/format/decimal";

const markArbitrary = fc.constantFrom(".", ",");
const amountArbitrary = fc.nat({ max: 2_000_000_000 }).map((hundredths) => hundredths / 100);

it.each([
  ["46,3", 46.3],
  ["46.3", 46.3],
  ["59,90", 59.9],
  ["1,750.00", 1750],
  ["1.750,00", 1750],
  ["1\u00a0750,5", 1750.5],
  ["1'750.50", 1750.5],
  ["1,25,000", 125_000],
  ["0,750", 0.75],
  [".5", 0.5],
  ["−5", -5],
  ["1.089E+03", 1089],
])("reads %s as %d under either default mark", (text, expected) => {
  expect([parseDecimal(text, "."), parseDecimal(text, ",")]).toEqual([expected, expected]);
});

it("lets the default mark settle 1,750", () => {
  expect([parseDecimal("1,750", "."), parseDecimal("1,750", ",")]).toEqual([1750, 1.75]);
});

it.each(["", ".", "abc", "1.2.3", "12,34,5", "1 2", "0x10", "Infinity", "1e999"])(
  "refuses %j",
  (text) => {
    expect(parseDecimal(text, ".")).toBeNull();
  },
);

it.each([
  ["54,90", ","],
  ["1,150.00", "."],
  ["1.000.000", ","],
  ["1,750", undefined],
  ["42", undefined],
])("finds that %s proves the decimal mark %s", (text, expectedMark) => {
  expect(detectDecimalMark(text)).toBe(expectedMark);
});

it("calls a text ambiguous exactly when the default mark changes its value", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."01275.,"), maxLength: 8 });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(isAmbiguousDecimal(text)).toBe(parseDecimal(text, ".") !== parseDecimal(text, ","));
    }),
    { numRuns: 2000 },
  );
});

it("reads an amount in the format of each common locale", () => {
  const localeArbitrary = fc.constantFrom("en-GB", "de-DE", "de-CH", "fr-FR", "sv-SE", "en-IN");
  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, markArbitrary, (amount, locale, mark) => {
      const text = amount.toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseDecimal(text, mark)).toBe(amount);
    }),
  );
});

it("reads back what formatDecimal wrote with the same mark", () => {
  fc.assert(
    fc.property(amountArbitrary, markArbitrary, (amount, mark) => {
      expect(parseDecimal(formatDecimal(amount, mark), mark)).toBe(amount);
    }),
  );
});

it("reads back what formatExactDecimal wrote with either mark", () => {
  const valueArbitrary = fc.oneof(
    fc.double({ min: 0, max: 9e9, noNaN: true }),
    fc.nat({ max: 999_999 }).map((thousandths) => thousandths / 1000),
  );
  fc.assert(
    fc.property(valueArbitrary, markArbitrary, markArbitrary, (value, writtenMark, defaultMark) => {
      expect(parseDecimal(formatExactDecimal(value, writtenMark), defaultMark)).toBe(value);
    }),
  );
});
