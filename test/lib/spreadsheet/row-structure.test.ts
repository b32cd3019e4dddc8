import { getColumnSample } from "@/lib/spreadsheet/column-samples";
import { readSpreadsheetFixture } from "@test/support/spreadsheet-files";
import { importContent } from "@test/support/spreadsheet-import";

const BOTTLE_ROWS = "Oban 14,43,55.00,\nArran 10,46,40.00,\n";
const HEADER_ROW = "Name,ABV,Price,Notes\n";
const ONLY_BOTTLES = { names: ["Oban 14", "Arran 10"], plan: { rejectedRows: [] } };
const HEADING_ERROR = { reason: "Only the name is filled in, so this may be a heading." };

describe("a file without a header", () => {
  it.each(["My whisky collection 2024\n", "Whiskyliste\nStand: 01.03.2024\n", "Dave's drams\n\n"])(
    "skips the title %j",
    async (title) => {
      expect(await importContent(title + BOTTLE_ROWS)).toMatchObject(ONLY_BOTTLES);
    },
  );

  it("lists a first row that can be a title or a bottle", async () => {
    const { plan } = await importContent(`Dave's drams\n${BOTTLE_ROWS}`);

    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 1, errors: [HEADING_ERROR] }]);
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

describe("a row with only a name", () => {
  const sectionedBytes = readSpreadsheetFixture("sections.csv");

  it("is listed as a possible heading among fuller rows", async () => {
    const { plan } = await importContent(sectionedBytes);

    expect(plan.rejectedRows).toMatchObject([
      { rowNumber: 2, errors: [HEADING_ERROR] },
      { rowNumber: 6, errors: [HEADING_ERROR] },
      { rowNumber: 8, errors: [HEADING_ERROR] },
    ]);
  });

  it("is imported once the user accepts it", async () => {
    const { names } = await importContent(sectionedBytes, { acceptedRowNumbers: new Set([8]) });

    expect(names).toEqual(["Springbank 18", "Arran 21", "Oban 14", "Famous Grouse", "Jura 10"]);
  });

  it("is listed when its cell is the distillery that starts each name", async () => {
    const { plan } = await importContent("Distillery,Expression\nPeated,\nArdbeg,10");

    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 2, errors: [HEADING_ERROR] }]);
  });

  it.each(["FALSE", "£0.00", "#DIV/0!"])("is listed beside a filled-down %s", async (cell) => {
    const { plan } = await importContent(`Name,ABV,Check\nTop shelf,,${cell}\nOban,43,${cell}`);

    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 2, errors: [HEADING_ERROR] }]);
  });

  it.each([
    ["beside a row number", "#,Name,ABV\n1,Top shelf,\n2,Oban,43"],
    ["when no other column is mapped", "Name,Peat\nTop shelf,\nOban,light"],
  ])("is listed %s", async (_, text) => {
    const { plan } = await importContent(text);

    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 2, errors: [HEADING_ERROR] }]);
  });

  it("is a bottle in a list of names and checkboxes", async () => {
    const { names } = await importContent("Name,Open\nOban,FALSE\nJura,TRUE\nArran,TRUE");

    expect(names).toEqual(["Oban", "Jura", "Arran"]);
  });

  it("is a bottle in a list of mostly names", async () => {
    const { names } = await importContent("Name,Notes\nOban 14,gift\nArran 10,\nJura 10,");

    expect(names).toEqual(["Oban 14", "Arran 10", "Jura 10"]);
  });

  it("is not a row of units when it has only the letters of a date format", async () => {
    expect((await importContent("Name\nJD\nOban 14")).names).toEqual(["JD", "Oban 14"]);
  });

  it("is not the sample of the name column", async () => {
    const { preview } = await importContent(sectionedBytes);

    expect(getColumnSample(preview, 0, {}).text).toBe("Springbank 18");
  });
});

describe("two tables in one sheet", () => {
  const text = "Name,Age,ABV,\nOban,14,43,\n,,,\nName,Age,Proof,Batch\nBasil Hayden,8,80,22A";

  it("keeps the first table when the second has more headers", async () => {
    expect((await importContent(text)).names).toContain("Oban");
  });

  it("lists a cell of the second table whose header differs", async () => {
    const errors = [{ text: "80", reason: "Row 4 gives this column a different heading." }];

    expect((await importContent(text)).plan.rejectedRows).toMatchObject([{ rowNumber: 5, errors }]);
  });

  it("reads both when their headers are the same", async () => {
    const { names } = await importContent("Name,Age\nOban,14\n\nNAME,AGE\nJura,10");

    expect(names).toEqual(["Oban", "Jura"]);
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
  "does not skip %s as a caption, charge or total",
  async (name) => {
    const options = { acceptedRowNumbers: new Set([4]) };

    expect((await importContent(HEADER_ROW + BOTTLE_ROWS + name, options)).names).toContain(name);
  },
);
