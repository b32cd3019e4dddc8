// Imports files in order into an empty Pro catalog, with every proposal accepted, and prints JSON.
// Usage: npm run -s inspect:import -- FILE...
import { readFileSync } from "node:fs";

import { getUserMessage } from "@/lib/domain/errors";
import { createDefaultSettings } from "@/lib/domain/settings";
import { getLatestValue } from "@/lib/domain/valuation";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Catalog } from "@/lib/schemas/catalog";
import { formatCellError, formatColumnTitle } from "@/lib/spreadsheet/import-text";

import { importFile } from "./import-file";

const DEVICE_INFO = { currencyCode: "USD", regionCode: "US" };

function summarizeBottle(bottle: Bottle): Record<string, unknown> {
  const latestValue = getLatestValue(bottle);
  return {
    name: bottle.name,
    distillery: bottle.distillery,
    category: bottle.category,
    age: bottle.age,
    strengthAbv: bottle.strengthAbv,
    sizeMl: bottle.sizeMl,
    caskNumber: bottle.caskNumber,
    status: bottle.status,
    fillPercent: bottle.fillPercent,
    location: bottle.location,
    purchaseDate: bottle.purchase?.date,
    purchasePrice: bottle.purchase?.price,
    purchaseCurrency: bottle.purchase?.currency,
    latestValue: latestValue?.amount,
    valueCurrency: latestValue?.currency,
  };
}

async function inspectFiles(filePaths: readonly string[]): Promise<string> {
  if (filePaths.length === 0) throw new Error("usage: npm run -s inspect:import -- FILE...");
  const settings = { ...createDefaultSettings(DEVICE_INFO), proUnlocked: true };
  let catalog: Catalog = { bottles: [], wishlist: [], mediaDirectory: "media", settings };
  const rejectedRows: { rowNumber: number; reason: string }[] = [];
  const ambiguities: string[] = [];
  let duplicateCount = 0;

  for (const filePath of filePaths) {
    const options = { catalog, now: new Date(), regionCode: DEVICE_INFO.regionCode };
    const { preview, plan, ...result } = await importFile(readFileSync(filePath), options);
    catalog = result.catalog;
    if (plan.exceedsCapacity) throw new Error(`${filePath} exceeds MAX_BOTTLE_COUNT`);
    duplicateCount += plan.duplicateCount;
    for (const { rowNumber, errors } of plan.rejectedRows) {
      rejectedRows.push({ rowNumber, reason: errors.map(formatCellError).join(" ") });
    }
    for (const { question, field, index } of preview.columns) {
      if (question && field !== "sizeMl") {
        ambiguities.push(formatColumnTitle(preview.mapping.table, index));
      }
    }
  }
  const bottles = catalog.bottles.map(summarizeBottle);
  const report = { bottles, rejectedRows, duplicateCount, ambiguities };
  return JSON.stringify(report, (_, value) => value ?? null, 2);
}

inspectFiles(process.argv.slice(2)).then(console.log, (error) => {
  console.error(getUserMessage(error, String(error)));
  process.exitCode = 1;
});
