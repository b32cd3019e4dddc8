import fc from "fast-check";
import Papa from "papaparse";

import { readSpreadsheetFixture } from "@test/support/spreadsheet-files";
import { importContent, omitGeneratedFields } from "@test/support/spreadsheet-import";

const cleanText = readSpreadsheetFixture("clean.csv").toString();
const [headers, ...dataRows] = Papa.parse<string[]>(cleanText.trim()).data;

const ENCODERS = {
  utf8: (text) => Buffer.from(text),
  utf8WithBom: (text) => Buffer.from(`\ufeff${text}`),
  utf16le: (text) => Buffer.from(`\ufeff${text}`, "utf16le"),
  utf16be: (text) => Buffer.from(`\ufeff${text}`, "utf16le").swap16(),
};

async function expectCleanResult(content) {
  const [expected, actual] = [await importContent(cleanText), await importContent(content)];
  expect(actual.plan.rejectedRows).toEqual([]);
  expect(omitGeneratedFields(actual.bottles)).toEqual(omitGeneratedFields(expected.bottles));
}

it("reads every column of a clean file", async () => {
  const { bottles } = await importContent(cleanText);

  expect(bottles[2]).toMatchObject({
    name: "Ledaig 18",
    distillery: "Tobermory",
    category: "single malt",
    age: 18,
    strengthAbv: 46.3,
    sizeMl: 700,
    status: "sealed",
    location: "Cellar",
    purchase: { date: "2022-07-14", price: 1089.9, currency: "SEK" },
    valueEntries: [{ amount: 1350, currency: "SEK" }],
  });
});

it("gives one result for any separator, encoding, line end, letter case and title", async () => {
  const variantArbitrary = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t", "|"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
    encoding: fc.constantFrom(...Object.keys(ENCODERS)),
    letterCase: fc.constantFrom("toString", "toUpperCase", "toLowerCase"),
    titleRows: fc.subarray([["My whisky, 2026"], ["Owner", "Ann"], ["Date", "1/1/2026"], [""]]),
  });
  await fc.assert(
    fc.asyncProperty(variantArbitrary, async ({ encoding, letterCase, titleRows, ...options }) => {
      const headerRow = headers.map((header) => header[letterCase]());
      const text = Papa.unparse([...titleRows, headerRow, ...dataRows], options);
      await expectCleanResult(ENCODERS[encoding](text));
    }),
  );
});

it.each([
  ["mixed line ends", cleanText.replace("\n", "\r\n")],
  ["a separator directive", `sep=;\n${cleanText.replaceAll(",", ";")}`],
  ["decimal commas", cleanText.replaceAll(",", ";").replaceAll(".", ",")],
  ["spaces before quotes", Papa.unparse([headers, ...dataRows], { delimiter: ", ", quotes: true })],
  ["a row of units", cleanText.replace("\n", "\n,,,years,%,ml,,,,,,\n")],
  ["a total row", `${cleanText}Total,,,,,3150,,,,1208.64,,1450\n`],
  ["a sum without a label", `${cleanText},,,,,,,,,1208.64,,1450\n`],
  ["a repeated header", `${cleanText}${headers.join(",")}\n`],
  ["30,000 empty rows", cleanText + ",,,\n".repeat(30_000)],
  ["full-width digits", cleanText.replace(",46,", ",４６,")],
])("gives the same result with %s", async (_, text) => {
  await expectCleanResult(text);
});

it("reads Windows-1252, as a German Excel saves it", async () => {
  const { bottles } = await importContent(readSpreadsheetFixture("german-excel.csv"));

  expect(bottles).toMatchObject([
    { name: "Toiteach A Dhà", sizeMl: 700, purchase: { price: 54.9, currency: "EUR" } },
    { name: "Ballantine’s 30", purchase: { date: "2024-03-01", price: 1249 } },
  ]);
});

it("reads Excel's Unicode text, and joins a name that spans two lines", async () => {
  const { names } = await importContent(readSpreadsheetFixture("unicode-text.tsv"));

  expect(names).toEqual(["山崎 18", "Aberlour A'bunadh", "Jura Journey"]);
});

it("does not split a plain list at a comma in one name", async () => {
  const { names } = await importContent("Oban 14\nLagavulin, Distillers Edition\nArran 10");

  expect(names).toEqual(["Oban 14", "Lagavulin, Distillers Edition", "Arran 10"]);
});

it("rejects a row whose unquoted comma shifts its cells", async () => {
  const { plan } = await importContent("Name,Price\nOban 14,62\nBrora 30,1,750.00");

  expect(plan.rejectedRows).toMatchObject([{ rowNumber: 3, errors: [{ text: "750.00" }] }]);
});

it("numbers rows as a spreadsheet program does", async () => {
  const { plan } = await importContent('Title\n\nName,Age\n"Two\nlines",12\nOban,140');

  expect(plan.rejectedRows).toMatchObject([{ rowNumber: 5 }]);
});
