import { randomUUID } from "node:crypto";

import { installTextDecoder } from "@/lib/adapters/text-decoder";
import type { Catalog } from "@/lib/schemas/catalog";
import { readSpreadsheet } from "@/lib/spreadsheet/files/read-spreadsheet";
import { importBottles } from "@/lib/spreadsheet/import-bottles";
import {
  DEFAULT_ROW_SELECTION,
  type ImportPlan,
  planImport,
  type RowSelection,
} from "@/lib/spreadsheet/import-plan";
import { type ImportPreview, previewImport } from "@/lib/spreadsheet/import-preview";
import { findBottleTable } from "@/lib/spreadsheet/mapping/table";
import { proposeMapping, type TableMapping } from "@/lib/spreadsheet/mapping/table-mapping";

// Node 20 decodes Windows-1252 as Latin-1, which loses "€" and curly quotes.
installTextDecoder();

/** What a user can change on the import screen. */
export type ImportOverrides = Partial<RowSelection> & {
  mapping?: Partial<TableMapping>;
  assumedCurrency?: string;
  usesPriceAsValue?: boolean;
};

type ImportOptions = ImportOverrides & { catalog: Catalog; now: Date; regionCode: string };

/** Runs the steps of the import screen, and accepts each proposal that is not overridden. */
export async function importFile(
  bytes: Uint8Array,
  { catalog, now, regionCode, usesPriceAsValue = false, ...overrides }: ImportOptions,
): Promise<{ catalog: Catalog; preview: ImportPreview; plan: ImportPlan }> {
  const { bottles, settings } = catalog;
  const { defaultCurrency } = settings;
  const table = findBottleTable(readSpreadsheet(bytes));
  const mapping = { ...proposeMapping(table), ...overrides.mapping };
  const preview = await previewImport(mapping, { bottles, defaultCurrency, regionCode, now });
  const plan = planImport(preview, catalog, { ...DEFAULT_ROW_SELECTION, ...overrides });
  const assumedCurrency = overrides.assumedCurrency ?? preview.proposedCurrency ?? defaultCurrency;
  const change = importBottles(plan.additions, { assumedCurrency, usesPriceAsValue });
  return { catalog: change(catalog, { now, createId: () => randomUUID() }), preview, plan };
}
