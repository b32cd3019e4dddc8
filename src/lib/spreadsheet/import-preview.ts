import { createTimeSlicer } from "@/lib/domain/time-slicing";
import { toCalendarDate } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";

import type { ParsedAmount } from "./cells/money-parsing";
import { detectColumns, type MappedColumn } from "./mapping/columns";
import type { TableMapping } from "./mapping/table-mapping";
import { countDuplicates } from "./rows/duplicates";
import { createRowConverter, type ImportRow } from "./rows/import-row";
import { proposeCurrency } from "./rows/row-money";
import { forEachInSlices } from "./scheduling";

const MONTH_FIRST_REGIONS = ["US", "PH", "PR"];

type PreviewContext = {
  bottles: readonly Bottle[];
  defaultCurrency: string;
  regionCode: string | null;
  now: Date;
  signal?: AbortSignal;
};

/** Everything that a mapping reads from its table. */
export type ImportPreview = {
  mapping: TableMapping;
  today: string;
  columns: readonly MappedColumn[];
  rows: readonly ImportRow[];
  /** How many of a row's bottles the collection already holds. */
  duplicateCounts: ReadonlyMap<ImportRow, number>;
  /** Undefined if every amount names its currency. */
  proposedCurrency: string | undefined;
};

/** Reads every row in short time slices. Rejects with CancellationError after an abort. */
export async function previewImport(
  mapping: TableMapping,
  { bottles, defaultCurrency, regionCode, now, signal }: PreviewContext,
): Promise<ImportPreview> {
  const yieldIfDue = createTimeSlicer(signal);
  const today = toCalendarDate(now);
  const dateOrder = MONTH_FIRST_REGIONS.includes(regionCode ?? "") ? "monthFirst" : "dayFirst";
  const columns = await detectColumns(mapping, dateOrder, yieldIfDue);

  const convertRow = createRowConverter(mapping, columns, today);
  const rows: ImportRow[] = [];
  const amounts: ParsedAmount[] = [];
  await forEachInSlices(mapping.table.rows, yieldIfDue, (tableRow) => {
    const row = convertRow(tableRow);
    if (!row) return;
    rows.push(row);
    amounts.push(...Object.values(row.amounts));
  });

  const importableRows = rows.filter((row) => row.isImportable);
  const duplicateCounts = await countDuplicates(importableRows, bottles, yieldIfDue);
  const proposedCurrency = proposeCurrency(amounts, defaultCurrency);
  return { mapping, today, columns, rows, duplicateCounts, proposedCurrency };
}

/** Returns whether the rows have prices but no values, so that a price can be the first value. */
export function hasOnlyPrices({ rows }: ImportPreview): boolean {
  return rows.some(({ amounts }) => amounts.price) && !rows.some(({ amounts }) => amounts.value);
}
