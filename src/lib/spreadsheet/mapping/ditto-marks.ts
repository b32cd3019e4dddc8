import { hasContent, isDittoMark } from "../sheet";
import type { TableRow } from "./table";

/** Replaces each ditto mark with the cell above it. A mark below a blank cell is kept. */
export function resolveDittoMarks(rows: readonly TableRow[]): TableRow[] {
  const resolvedRows: TableRow[] = [];
  for (const row of rows) {
    const previousCells = resolvedRows.at(-1)?.cells ?? [];
    const cells = row.cells.map((cell, index) => {
      const previousCell = previousCells[index] ?? "";
      return isDittoMark(cell) && hasContent(previousCell) ? previousCell : cell;
    });
    resolvedRows.push({ rowNumber: row.rowNumber, cells });
  }
  return resolvedRows;
}
