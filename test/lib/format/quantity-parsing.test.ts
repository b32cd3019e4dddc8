import fc from "fast-check";

import {
  parseAgeYears,
  parseQuantity,
  parseStrengthAbv,
  parseVolumeMl,
} from "@/lib/format/quantity-parsing";

it.each([
  ["59,90", { value: 59.9, unit: "" }],
  ["£1,750.00", { value: 1750, unit: "£" }],
  [" 1.750,00 EUR ", { value: 1750, unit: "eur" }],
  ["4.6E+01 %", { value: 46, unit: "%" }],
  ["12 or 15", null],
  ["none", null],
])("splits %j into %j", (text, expected) => {
  expect(parseQuantity(text, ".")).toEqual(expected);
});

it.each([
  ["46,3", "abv", 46.3],
  ["46.3%", "abv", 46.3],
  ["43% vol.", "abv", 43],
  ["100 proof", "abv", 50],
  ["70° proof", "abv", 40],
  ["125.5", "proof", 62.75],
  ["46%", "proof", 46],
  ["46 cl", "abv", null],
] as const)("reads the strength %s, by default in %s, as %s", (text, unit, expectedAbv) => {
  expect(parseStrengthAbv(text, ".", unit)).toBe(expectedAbv);
});

it.each([
  ["700", 700],
  ["70cl", 700],
  ["0,7 l", 700],
  ["1.75 Liters", 1750],
  ["1.5 fl. oz", 44],
  ["70 kg", null],
])("reads the volume %s as %s ml", (text, expectedMl) => {
  expect(parseVolumeMl(text, ".", "ml")).toBe(expectedMl);
});

it.each([
  ["12", 12],
  ["18yo", 18],
  ["Aged 21 years", 21],
  ["15 Jahre", 15],
  ["18 months", null],
])("reads the age %s as %s", (text, expectedAge) => {
  expect(parseAgeYears(text, ".")).toBe(expectedAge);
});

it("gives one volume the same value in ml, cl and litres", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4500 }), (volumeMl) => {
      const texts = [`${volumeMl} ml`, `${volumeMl / 10}cl`, `${volumeMl / 1000} L`];
      expect(texts.map((text) => parseVolumeMl(text, ".", "oz"))).toEqual(Array(3).fill(volumeMl));
    }),
  );
});

it("returns null or a finite number for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0199.,-e %x") }), (text) => {
      expect(Number.isFinite(parseQuantity(text, ".")?.value ?? 0)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
