import fc from "fast-check";
import Papa from "papaparse";

import { ARCHIVE_REASONS, BOTTLE_CATEGORIES, SEAL_STATUSES } from "@/lib/constants/bottle-options";
import { addBottles } from "@/lib/domain/bottles";
import { toCalendarDate } from "@/lib/format/dates";
import { bottleDetailsSchema } from "@/lib/schemas/bottle";
import { exportCsv } from "@/lib/spreadsheet/export-csv";
import {
  applyChange,
  createBottleFixture,
  createCatalogFixture,
  createValueEntryFixture,
} from "@test/support/fixtures";
import { importContent, omitGeneratedFields } from "@test/support/spreadsheet-import";

const DIFFICULT_TEXTS = [
  ...["=1+1", "'=1+1", '="014"', "+44", "-", "@home", "'76", "014", "'014", "12/250", "29.10"],
  ...["Gordon & MacPhail <1954>", 'The "Toasted"; one, two', "N/A", "Total", "Name", "a  b", "ml"],
  ...['"', "ditto", ",", ";"],
];

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const line = fc
  .oneof(fc.constantFrom(...DIFFICULT_TEXTS), fc.string(), fc.string({ unit: "grapheme" }))
  .map((text) => text.trim())
  .filter(Boolean);
const date = fc.nat({ max: 20_000 }).map((day) => toCalendarDate(new Date(1970, 0, day, 12)));
const year = fc.integer({ min: 1700, max: 2999 });
const currency = fc.constantFrom("GBP", "EUR", "USD", "JPY", "KWD", "ALL");
const amount = fc.oneof(
  fc.nat(),
  fc.nat({ max: 999_999 }).map((value) => value / 1000),
);

const DETAIL_ARBITRARIES = {
  name: line,
  distillery: optional(line),
  category: fc.constantFrom(...BOTTLE_CATEGORIES),
  age: optional(fc.nat({ max: 100 })),
  strengthAbv: optional(fc.double({ min: 20, max: 80, noNaN: true })),
  sizeMl: optional(fc.integer({ min: 50, max: 4500 })),
  region: optional(line),
  country: optional(line),
  bottler: optional(line),
  caskType: optional(line),
  caskNumber: optional(line),
  vintageYear: optional(year),
  bottlingYear: optional(year),
  batch: optional(line),
  bottleNumber: optional(line),
  status: fc.constantFrom(...SEAL_STATUSES),
  fillPercent: fc.double({ min: 0, max: 100, noNaN: true }),
  location: optional(line),
  notes: optional(fc.array(line, { minLength: 1, maxLength: 3 }).map((lines) => lines.join("\n"))),
  openedAt: optional(date),
  finishedAt: optional(date),
};

const records = fc.record({
  purchase: optional(
    fc
      .record({ date: optional(date), price: optional(amount), currency, seller: optional(line) })
      .filter((purchase) => (purchase.date ?? purchase.price ?? purchase.seller) !== undefined),
  ),
  valueEntries: fc.array(
    fc.record({
      amount,
      currency,
      recordedAt: date.map((day) => `${day}T23:30:00-08:00`),
      note: optional(line),
    }),
    { maxLength: 1 },
  ),
});

const archiveRecord = fc
  .tuple(
    fc.record({
      archivedAt: optional(date),
      archiveReason: optional(fc.constantFrom(...ARCHIVE_REASONS)),
    }),
    optional(fc.record({ salePrice: amount, saleCurrency: currency })),
  )
  .map(([archive, sale]) => ({ archived: true, ...archive, ...sale }));

const catalogArbitrary = fc
  .array(fc.tuple(fc.record(DETAIL_ARBITRARIES), records, optional(archiveRecord)), {
    minLength: 1,
    maxLength: 4,
  })
  .map((bottles) => bottles.map((parts) => Object.assign({}, ...parts)))
  .map((inputs) => applyChange(createCatalogFixture(), addBottles(inputs)));

async function exportText(overrides, decimalMark: "." | "," = ".") {
  return Buffer.from(await exportCsv([createBottleFixture(overrides)], decimalMark)).toString();
}

async function exportRow(overrides) {
  return Papa.parse<Record<string, string>>(await exportText(overrides), { header: true }).data[0];
}

it("generates every bottle detail for the round trip", () => {
  expect(Object.keys(DETAIL_ARBITRARIES)).toEqual(Object.keys(bottleDetailsSchema.shape));
});

it("gives the same bottles when imported into an empty app", async () => {
  await fc.assert(
    fc.asyncProperty(catalogArbitrary, fc.constantFrom(".", ","), async (catalog, decimalMark) => {
      const { bottles } = await importContent(await exportCsv(catalog.bottles, decimalMark));

      const expectedBottles = new Set(omitGeneratedFields(catalog.bottles));
      expect(new Set(omitGeneratedFields(bottles))).toEqual(expectedBottles);
    }),
    { numRuns: 200 },
  );
});

it("adds nothing when imported into the collection that it came from", async () => {
  await fc.assert(
    fc.asyncProperty(catalogArbitrary, async (catalog) => {
      const { plan } = await importContent(await exportCsv(catalog.bottles, "."), { catalog });

      expect(plan.duplicateCount).toBe(catalog.bottles.length);
    }),
    { numRuns: 50 },
  );
});

it("starts with a byte order mark and ends rows with CRLF, as Excel expects", async () => {
  expect(await exportText({})).toMatch(/^\ufeffName,.*\r\nSpringbank 15,.*\r\n$/);
});

it("uses semicolons and decimal commas where Excel does", async () => {
  expect(await exportText({ strengthAbv: 46.3 }, ",")).toContain(";46,3;700;");
});

it.each(["=1+1", "+1", "-1", "@SUM(A1)", "=A1\nsecond line"])(
  "never writes %j as a formula",
  async (notes) => {
    expect((await exportRow({ notes })).Notes).toBe(`'${notes}`);
  },
);

it.each(["014", "12/24", "29.10"])(
  "keeps Excel from converting the text %s",
  async (caskNumber) => {
    expect((await exportRow({ caskNumber }))["Cask number"]).toBe(`'${caskNumber}`);
  },
);

it("writes the newest value with its currency", async () => {
  const valueEntries = [
    createValueEntryFixture({ amount: 190, currency: "EUR", recordedAt: "2026-09-01T12:00:00Z" }),
    createValueEntryFixture({ amount: 150, currency: "GBP", recordedAt: "2026-02-01T12:00:00Z" }),
  ];

  expect(await exportRow({ valueEntries })).toMatchObject({
    "Latest value": "190",
    "Value currency": "EUR",
    "Value date": "2026-09-01",
  });
});

it("imports an exported bottle that has only a name", async () => {
  const inputs = [{ name: "Top shelf", category: "other", status: "sealed", fillPercent: 100 }];
  const { bottles } = applyChange(createCatalogFixture(), addBottles(inputs));

  const { names } = await importContent(await exportCsv([createBottleFixture(), ...bottles], "."));

  expect(names).toContain("Top shelf");
});
