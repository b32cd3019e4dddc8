import Papa from "papaparse";

import { createTimeSlicer } from "@/lib/domain/time-slicing";
import { getLatestValue } from "@/lib/domain/valuation";
import { type DecimalMark, formatExactDecimal } from "@/lib/format/decimal";
import { normalizeText } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

import { EXPORT_COLUMNS, EXPORT_HEADERS } from "./export-columns";
import { forEachInSlices } from "./scheduling";

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = "\ufeff";
const CELL_GETTERS = Object.values(EXPORT_COLUMNS);

function sortByName(bottles: readonly Bottle[]): Bottle[] {
  return bottles
    .map((bottle) => ({ bottle, key: normalizeText(bottle.name) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ bottle }) => bottle);
}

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
  const lines = [Papa.unparse([EXPORT_HEADERS], options)];
  await forEachInSlices(sortByName(bottles), createTimeSlicer(signal), (bottle) => {
    lines.push(Papa.unparse([getCells(bottle, decimalMark)], options));
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${lines.join("\r\n")}\r\n`);
}
