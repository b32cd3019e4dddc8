import { isSameHeader, isStackedHeader } from "../mapping/header-row";
import { getHeaderRow, type Table } from "../mapping/table";

/** A later header row, and the columns in which it differs from the table's. */
type HeaderChange = { rowNumber: number; columnIndexes: readonly number[] };

/** Returns, by row number, the change that applies to each row from a later header down. */
export function findHeaderChanges(table: Table): Map<number, HeaderChange> {
  const changes = new Map<number, HeaderChange>();
  const headerRow = getHeaderRow(table);
  if (!headerRow) return changes;

  let change: HeaderChange | undefined;
  for (const row of table.rows) {
    if (isStackedHeader(row, headerRow)) {
      const columnIndexes = [...table.headers.keys()].filter(
        (index) => !isSameHeader(row.cells[index], headerRow.cells[index]),
      );
      change = { rowNumber: row.rowNumber, columnIndexes };
    }
    if (change) changes.set(row.rowNumber, change);
  }
  return changes;
}
