import brandGroups from "@/lib/constants/brands.json";
import { DISTILLERIES, PRODUCERS } from "@/lib/constants/producers";
import {
  completeOrigin,
  findSuggestions,
  listEarlierEntries,
} from "@/lib/fields/bottle-form-suggestions";
import { createBottleFixture } from "@test/support/fixtures";

function getSuggestions(field, earlierTexts, typedText) {
  const bottles = earlierTexts.map((text) =>
    createBottleFixture(
      field === "seller"
        ? { purchase: { id: "1", currency: "GBP", seller: text } }
        : { [field]: text },
    ),
  );
  return findSuggestions(listEarlierEntries(bottles, field), field, typedText);
}

it.each(["distillery", "region", "location", "seller", "caskType"])(
  "suggests the most used %s first",
  (field) => {
    expect(getSuggestions(field, ["Rare", "Usual", "Usual"], "")).toEqual(["Usual", "Rare"]);
  },
);

it("matches the start of any word", () => {
  expect(getSuggestions("caskType", ["Oloroso sherry", "Fresh bourbon"], "sh")).toEqual([
    "Oloroso sherry",
  ]);
});

it("ignores case and accents", () => {
  expect(getSuggestions("distillery", [], "POKE")).toEqual(["Pōkeno"]);
});

it("suggests an entry once, in the user's commonest spelling", () => {
  expect(
    getSuggestions("distillery", ["GLENDRONACH", "Glendronach", "Glendronach"], "glendr"),
  ).toEqual(["Glendronach"]);
});

it("puts the user's distilleries before the bundled ones", () => {
  expect(getSuggestions("distillery", ["Spring Bay"], "spring")).toEqual([
    "Spring Bay",
    "Springbank",
  ]);
});

it("keeps a region that the user has typed", () => {
  expect(completeOrigin({ distillery: "talisker ", region: "Skye", country: "" }, [])).toEqual({
    region: "Skye",
    country: "Scotland",
  });
});

it("prefers the region of the user's own bottles to the bundled one", () => {
  const bottles = [createBottleFixture({ distillery: "Talisker", region: "Skye" })];

  expect(completeOrigin({ distillery: "Talisker", region: "", country: "" }, bottles).region).toBe(
    "Skye",
  );
});

it("bundles each producer once", () => {
  expect(new Set(PRODUCERS.map(({ name }) => name)).size).toBe(PRODUCERS.length);
});

it("bundles the distillery of every brand that names one", () => {
  const referencedNames = brandGroups.flatMap(({ distillery }) => distillery ?? []);

  expect(DISTILLERIES.map(({ name }) => name)).toEqual(expect.arrayContaining(referencedNames));
});
