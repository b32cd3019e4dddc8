import fc from "fast-check";

import { createBottleFormSchema } from "@/lib/fields/bottle-form";
import { selectChangedInput, selectUneditedValues } from "@/lib/fields/bottle-form-changes";
import { getBlankFormValues, getBottleFormValues } from "@/lib/fields/bottle-form-values";
import { createFormOptions } from "@test/support/form-options";

function parseForm(values, options = createFormOptions()) {
  return createBottleFormSchema(options).safeParse({
    ...getBlankFormValues(options),
    name: "Ardbeg 10",
    ...values,
  });
}

it("needs only a name", () => {
  expect(parseForm({}).data).toEqual({
    input: {
      name: "Ardbeg 10",
      category: "other",
      sizeMl: 700,
      status: "sealed",
      fillPercent: 100,
    },
    quantity: 1,
  });
});

it.each([
  ["name", "  Ardbeg  ", { name: "Ardbeg" }],
  ["age", "12 years", { age: 12 }],
  ["strengthAbv", "46,3", { strengthAbv: 46.3 }],
  ["strengthAbv", "46.3%", { strengthAbv: 46.3 }],
  ["strengthAbv", "100 proof", { strengthAbv: 50 }],
  ["sizeMl", "75cl", { sizeMl: 750 }],
  ["purchasePrice", "59,90", { purchase: { price: 59.9 } }],
  ["purchasePrice", "1,750.00", { purchase: { price: 1750 } }],
  ["purchasePrice", "1.750,00", { purchase: { price: 1750 } }],
  ["purchasePrice", "0", { purchase: { price: 0 } }],
  ["seller", "Auction", { purchase: { seller: "Auction", date: undefined } }],
])("reads %s typed as %j", (field, text, expectedInput) => {
  expect(parseForm({ [field]: text }).data?.input).toMatchObject(expectedInput);
});

it.each([
  ["name", " ", "Enter a name."],
  ["age", "101", "Age must be between 0 and 100 years."],
  ["age", "12.5", "Age must be a whole number of years."],
  ["strengthAbv", "strong", "Strength must be between 20% and 80%."],
  ["sizeMl", "49", "Size must be between 50 ml and 4500 ml."],
  ["purchasePrice", "-1", "An amount can't be negative."],
  ["purchaseDate", "2027-01-10", "The date can't be in the future."],
  ["quantity", "0", "Quantity must be a whole number from 1 to 99."],
  ["vintageYear", "08", "Enter a four-digit year, such as 2008."],
  ["vintageYear", "2208", "The year can't be in the future."],
  ["bottlingYear", "2028", "The year can't be in the future."],
])("refuses %s typed as %j", (field, text, expectedMessage) => {
  expect(parseForm({ [field]: text }).error?.issues).toMatchObject([
    { path: [field], message: expectedMessage },
  ]);
});

it.each([
  ["sealed", "openedAt"],
  ["open", "finishedAt"],
])("does not validate what status %s hides: %s", (status, field) => {
  expect(parseForm({ status, [field]: "2027-01-10" }).success).toBe(true);
});

it("refuses a bottling year before the vintage", () => {
  const { error } = parseForm({ vintageYear: "2008", bottlingYear: "1999" });

  expect(error?.issues).toMatchObject([{ path: ["bottlingYear"] }]);
});

it("refuses a finishing date before the opening date", () => {
  const dates = { openedAt: "2026-12-24", finishedAt: "2026-12-23" };

  const { error } = parseForm({ status: "finished", ...dates });

  expect(error?.issues).toMatchObject([{ path: ["finishedAt"] }]);
});

it("accepts a bottle opened and finished on one day", () => {
  const dates = { openedAt: "2026-12-24", finishedAt: "2026-12-24" };

  expect(parseForm({ status: "finished", ...dates }).success).toBe(true);
});

it("states a range in the user's unit", () => {
  const { error } = parseForm({ strengthAbv: "30" }, createFormOptions({ strengthUnit: "proof" }));

  expect(error?.issues[0].message).toBe("Strength must be between 40 proof and 160 proof.");
});

it("reads back every size and strength that it shows, in any units", () => {
  const unitsArbitrary = fc.record({
    decimalMark: fc.constantFrom(".", ","),
    volumeUnit: fc.constantFrom("ml", "oz"),
    strengthUnit: fc.constantFrom("abv", "proof"),
  });
  fc.assert(
    fc.property(
      unitsArbitrary,
      fc.integer({ min: 50, max: 4500 }),
      fc.integer({ min: 2000, max: 8000 }),
      (units, sizeMl, hundredths) => {
        const options = createFormOptions(units);
        const details = { name: "Ardbeg 10", sizeMl, strengthAbv: hundredths / 100 };

        expect(parseForm(getBottleFormValues(details, options), options).data?.input).toMatchObject(
          details,
        );
      },
    ),
  );
});

it("selects the whole purchase when one of its fields has changed", () => {
  const initialValues = {
    ...getBlankFormValues(createFormOptions()),
    name: "Ardbeg 10",
    purchasePrice: "60",
  };
  const values = { ...initialValues, seller: "Auction" };

  const changes = selectChangedInput(parseForm(values).data.input, values, initialValues);

  expect(changes).toEqual({ purchase: { price: 60, currency: "GBP", seller: "Auction" } });
});

it("replaces a prefilled value, but not a typed one", () => {
  const prefilledValues = { ...getBlankFormValues(createFormOptions()), age: "10" };
  const values = { ...prefilledValues, location: "Study" };
  const newValues = { ...prefilledValues, age: "16", location: "Cellar" };

  const changes = selectUneditedValues(newValues, values, prefilledValues);

  expect({ ...values, ...changes }).toMatchObject({ age: "16", location: "Study" });
});
