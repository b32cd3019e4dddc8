import { importContent } from "@test/support/spreadsheet-import";

const BOTTLE_ROWS = "Oban 14,43,55.00,\nArran 10,46,40.00,\n";
const HEADER_ROW = "Name,ABV,Price,Notes\n";
const ONLY_BOTTLES = { names: ["Oban 14", "Arran 10"], plan: { rejectedRows: [] } };

describe("a file without a header", () => {
  it.each(["My whisky collection 2024\n", "Whiskyliste\nStand: 01.03.2024\n", "Dave's drams\n\n"])(
    "skips the title %j",
    async (title) => {
      expect(await importContent(title + BOTTLE_ROWS)).toMatchObject(ONLY_BOTTLES);
    },
  );

  it("lists a first row that can be a title or a bottle", async () => {
    const { plan } = await importContent(`Dave's drams\n${BOTTLE_ROWS}`);

    expect(plan.rejectedRows).toMatchObject([
      { rowNumber: 1, errors: [{ reason: "This looks like a title, not a bottle." }] },
    ]);
  });

  it("imports a possible title that the user accepts", async () => {
    const options = { acceptedRowNumbers: new Set([1]) };

    const { bottles } = await importContent(`Brora 30\n${BOTTLE_ROWS}`, options);

    expect(bottles[0]).toMatchObject({ name: "Brora 30", notes: undefined });
  });

  it("keeps the first name of a plain list", async () => {
    const { names } = await importContent("Woodford Master's Collection\n\nOban 14");

    expect(names).toEqual(["Woodford Master's Collection", "Oban 14"]);
  });
});

it.each([
  ["a sum with a note", ",,95.00,insured in March"],
  ["a group total with a note", "Highland total,,95.00,estimate"],
  ["a total with a remark in its label", "Total as of March,,95.00,"],
  ["an invoice's charges", "Shipping,,15.00,\nVAT @ 20%,,22.00,\nTotal Due,,132.00,"],
  ["a count of bottles", "2 bottles,,,"],
  ["a date stamp", "Last updated 3 March 2024,,,"],
  ["a section heading", "ISLAY,,,"],
  ["a template's unused rows", ",#DIV/0!,0.00,\n,#DIV/0!,0.00,"],
])("skips %s", async (_, rows) => {
  expect(await importContent(HEADER_ROW + BOTTLE_ROWS + rows)).toMatchObject(ONLY_BOTTLES);
});

it("skips a total whose note is in the name column", async () => {
  const { names } = await importContent(
    "Distillery,Name,Price\nOban,Little Bay,55\nTotal,so far,55",
  );

  expect(names).toEqual(["Little Bay"]);
});

it.each(["Islay Mist", "Delivery Van Decanter", "Sum of Parts", "VAT 69", "Vat 69 (1970s)"])(
  "keeps %s",
  async (name) => {
    expect((await importContent(HEADER_ROW + BOTTLE_ROWS + name)).names).toContain(name);
  },
);
