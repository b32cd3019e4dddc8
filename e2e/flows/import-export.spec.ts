import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";
import Papa from "papaparse";

import { test } from "../support/fixtures";
import { getButton } from "../support/interactions";
import { openSpreadsheet } from "../support/spreadsheets";

async function downloadExport(page) {
  const download = page.waitForEvent("download");
  await getButton(page, "Share").click();
  return (await download).path();
}

/** Returns the rows of an export, without the dates that an import sets anew. */
async function readExportedRows(filePath) {
  const options = { header: true, skipEmptyLines: true };
  const { data } = Papa.parse<Record<string, string>>(await readFile(filePath, "utf8"), options);
  return data.map(({ "Date added": added, "Date changed": changed, ...row }) => row);
}

async function importSpreadsheet(page, fileName) {
  await openSpreadsheet(page, fileName);
  await getButton(page, /^Import [\d,]+ bottles$/).click();
  await getButton(page, "View collection").waitFor();
}

test("imports a workbook, and exports its bottles after a reload", async ({ page }) => {
  await page.goto("/import?sample=0");
  await importSpreadsheet(page, "formatted-cells.xlsx");

  await page.goto("/export");

  expect(await readExportedRows(await downloadExport(page))).toMatchObject([
    { Name: "Machir Bay", "ABV (%)": "46", "Price paid": "49.9", "Purchase currency": "EUR" },
    { Name: "Port Charlotte 10" },
    { Name: "Victoriana", "Purchase date": "2015-04-22" },
  ]);
});

test("gives the same bottles when an export is imported into an empty app", async ({ page }) => {
  await page.goto("/export?sample=12");
  const exportPath = await downloadExport(page);

  await page.goto("/import?sample=0");
  await importSpreadsheet(page, exportPath);
  await page.goto("/export");

  const expectedRows = await readExportedRows(exportPath);
  expect(await readExportedRows(await downloadExport(page))).toEqual(expectedRows);
});

test("shows a 5,000-row import in the Collection", async ({ page }) => {
  await page.goto("/export?sample=5000");
  const exportPath = await downloadExport(page);

  await page.goto("/import?sample=0&pro=on");
  await importSpreadsheet(page, exportPath);
  await expect(page.getByText("5,000 bottles added")).toBeVisible();
  await getButton(page, "View collection").click();

  await expect(page.getByText(/^Aberfeldy|^Aberlour/).first()).toBeVisible();
});
