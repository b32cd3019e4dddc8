import Papa from "papaparse";

import { sortByName } from "@/lib/domain/name-order";
import { createTimeSlicer } from "@/lib/domain/time-slicing";
import { getLatestValue } from "@/lib/domain/valuation";
import { type DecimalMark, formatExactDecimal } from "@/lib/format/decimal";
import type { Bottle } from "@/lib/schemas/bottle";

import { EXPORT_COLUMNS, EXPORT_HEADERS } from "./export-columns";
import { forEachBatch } from "./scheduling";

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = "\ufeff";
const CELL_GETTERS = Object.values(EXPORT_COLUMNS);

function getCells(bottle: Bottle, decimalMark: DecimalMark): (string | undefined)[] {
  const latestValue = getLatestValue(bottle);
  return CELL_GETTERS.map((getCell) => {
    const cell = getCell(bottle, latestValue);
    return typeof cell === "number" ? formatExactDecimal(cell, decimalMark) : cell;
  });
}

/** Returns a UTF-8 CSV file with one row per bottle, built in short time slices. */
export async function exportCsv(
  bottles: readonly Bottle[],
  decimalMark: DecimalMark,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const options: Papa.UnparseConfig = {
    // Excel splits at semicolons wherever the comma is the decimal mark.
    delimiter: decimalMark === "," ? ";" : ",",
    quotes: (cell: string) => /[;\t]/.test(cell),
  };
  const chunks = [Papa.unparse([EXPORT_HEADERS], options)];
  await forEachBatch(sortByName(bottles), createTimeSlicer(signal), (batch) => {
    const rows = batch.map((bottle) => getCells(bottle, decimalMark));
    chunks.push(Papa.unparse(rows, options));
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${chunks.join("\r\n")}\r\n`);
}
