import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";

import fc from "fast-check";
import { strToU8, zipSync } from "fflate";

import { UserFacingError } from "@/lib/domain/errors";
import { readSpreadsheet } from "@/lib/spreadsheet/files/read-spreadsheet";
import { createWorkbookBytes, readSpreadsheetFixture } from "@test/support/spreadsheet-files";

const MEGABYTE = 1024 * 1024;
const workbookBytes = readSpreadsheetFixture("formatted-cells.xlsx");

/** Returns the message that the user sees, or undefined if the file is accepted. */
function getRefusal(content: string | Uint8Array) {
  try {
    readSpreadsheet(typeof content === "string" ? strToU8(content) : content);
    return undefined;
  } catch (error) {
    if (error instanceof UserFacingError) return error.userMessage;
    throw error;
  }
}

/** Overwrites the unpacked size of the last entry in the zip's central directory. */
function declareUnpackedSize(archiveBytes: Uint8Array, byteCount: number) {
  const bytes = Buffer.from(archiveBytes);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf("PK\x01\x02") + 24);
  return bytes;
}

it("refuses a file above 25 MB", () => {
  expect(getRefusal(new Uint8Array(25 * MEGABYTE + 1))).toMatch(/25\sMB/);
});

it("refuses a workbook by its declared unpacked size", () => {
  const archiveBytes = zipSync({ "xl/worksheets/sheet1.xml": randomBytes(MEGABYTE / 2) });

  expect(getRefusal(declareUnpackedSize(archiveBytes, 200 * MEGABYTE + 1))).toMatch(/200\sMB/);
});

it("refuses a workbook that understates its unpacked size", () => {
  const archiveBytes = zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(4 * MEGABYTE) });

  expect(getRefusal(declareUnpackedSize(archiveBytes, 100))).toMatch(/damaged/);
});

it("accepts 20,000 rows under a header", () => {
  expect(getRefusal(`Name\n${"Oban\n".repeat(20_000)}`)).toBeUndefined();
});

it.each([
  ["20,001 rows", `Name\n${"Oban\n".repeat(20_001)}`],
  ["a row after 30,000 empty ones", `Name\n${"\n".repeat(30_000)}Oban`],
])("refuses a CSV file with %s", (_, text) => {
  expect(getRefusal(text)).toMatch(/20,000 rows/);
});

it("refuses a workbook with a row past the limit", () => {
  const rows = [["Name"], ...Array(20_000).fill([]), ["Oban"]];

  expect(getRefusal(createWorkbookBytes({ Bottles: rows }))).toMatch(/20,000 rows/);
});

it("refuses a worksheet with too many rows before the workbook is parsed", () => {
  const worksheetXml = '<row r="50000"><c r="A50000"><v>1</v></c></row><row r="50001"/>';
  const unparsableBytes = zipSync({ "xl/worksheets/sheet1.xml": strToU8(worksheetXml) });

  expect(getRefusal(unparsableBytes)).toMatch(/20,000 rows/);
});

it("accepts a workbook whose cells past the row limit are empty", () => {
  const rows = [["Name"], ["Oban"], ...Array(20_000).fill([]), [""]];

  expect(getRefusal(createWorkbookBytes({ Bottles: rows }))).toBeUndefined();
});

it("accepts 200 columns", () => {
  expect(getRefusal("a,".repeat(200))).toBeUndefined();
});

it.each([
  ["a CSV file", "a,".repeat(201)],
  ["a workbook", createWorkbookBytes({ Bottles: [Array(201).fill("a")] })],
])("refuses %s with 201 columns", (_, content) => {
  expect(getRefusal(content)).toMatch(/200 columns/);
});

it.each([
  ["an empty file", "", /no rows/],
  ["a file of separators", ",,\n,,\n", /no rows/],
  ["a photo", readFileSync("e2e/fixtures/bottle.jpg"), /isn't a spreadsheet/],
  ["a PDF", "%PDF-1.7\n1 0 obj", /isn't a spreadsheet/],
  ["a web page", "<!DOCTYPE html><html>", /isn't a spreadsheet/],
  ["another kind of zip", zipSync({ "word/document.xml": strToU8("<w/>") }), /isn't a spreadsheet/],
  ["a backup", zipSync({ "manifest.json": strToU8("{}") }), /Backup and restore/],
  ["a stray quotation mark", readSpreadsheetFixture("stray-quote.csv"), /^Row 3 /],
  ["unescaped ditto marks in two rows", 'Distillery,Name\nArdbeg,Ten\n",An Oa\n",Wee', /^Row 3 /],
  ["unescaped ditto marks in one row", 'Name\tShop\tShelf\nOban\tAldi\tA\nJura\t"\t"', /^Row 3 /],
])("names the cause for %s", (_, content, expectedMessage) => {
  expect(getRefusal(content)).toMatch(expectedMessage);
});

it("accepts a quoted note that starts and ends with a line break", () => {
  expect(getRefusal('Name,Notes\nOban,"\nSalt, figs\n"')).toBeUndefined();
});

it("refuses a workbook that is cut off anywhere", () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: workbookBytes.length - 23 }), (length) => {
      expect(getRefusal(workbookBytes.subarray(0, length))).toMatch(/damaged/);
    }),
  );
});

it("reads or refuses a workbook with any byte changed", () => {
  fc.assert(
    fc.property(fc.nat({ max: workbookBytes.length - 1 }), fc.nat({ max: 255 }), (index, byte) => {
      expect(() => getRefusal(Uint8Array.from(workbookBytes).with(index, byte))).not.toThrow();
    }),
  );
});
