import fc from "fast-check";

import {
  convertFromMl,
  convertToMl,
  formatFillPercent,
  formatStrength,
  formatVolume,
} from "@/lib/format/units";

it("stores 1.5 oz as 44 ml", () => {
  expect(convertToMl(1.5, "oz")).toBe(44);
});

it.each([
  [44, "1.5 oz"],
  [22, "0.75 oz"],
  [750, "25.4 oz"],
])("shows %i ml as %s", (volumeMl, expectedText) => {
  expect(formatVolume(volumeMl, "oz")).toBe(expectedText);
});

it("converts every volume to ounces and back unchanged", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4500 }), (volumeMl) => {
      expect(convertToMl(convertFromMl(volumeMl, "oz"), "oz")).toBe(volumeMl);
    }),
    { numRuns: 1000 },
  );
});

it("shows 46.3% as 92.6 proof", () => {
  expect(formatStrength(46.3, "proof")).toBe("92.6 proof");
});

it.each([
  [0, "0%"],
  [0.2, "<1%"],
  [95.71, "96%"],
  [99.8, "99%"],
  [100, "100%"],
])("shows a fill of %d as %s", (fillPercent, expectedText) => {
  expect(formatFillPercent(fillPercent)).toBe(expectedText);
});
