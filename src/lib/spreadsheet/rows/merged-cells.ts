import {
  type ImportField,
  isAmountField,
  isCountField,
  isNoteField,
} from "../mapping/import-fields";
import type { TableMapping } from "../mapping/table-mapping";
import { hasContent, type MergedCell } from "../sheet";

/** What the cells that are merged down a column leave for the user to decide. */
type MergeAmbiguities = {
  /** The rows that add only notes to merged cells, and so may continue the bottle above. */
  continuationRowNumbers: ReadonlySet<number>;
  /** By row number, the columns whose amount or count may be the total of several rows. */
  sharedColumnIndexes: ReadonlyMap<number, readonly number[]>;
};

function groupColumnsByRow(mergedCells: readonly MergedCell[]): Map<number, number[]> {
  const columnIndexes = new Map<number, number[]>();
  for (const { columnIndex, rowNumbers } of mergedCells) {
    for (const rowNumber of rowNumbers) {
      columnIndexes.set(rowNumber, [...(columnIndexes.get(rowNumber) ?? []), columnIndex]);
    }
  }
  return columnIndexes;
}

function isDetailField(field: ImportField): boolean {
  return field !== "skip" && !isNoteField(field);
}

function findContinuationRows({ table, fields }: TableMapping): Set<number> {
  const { rows, mergedCells = [] } = table.sheet;
  const coveredCells = mergedCells.map((cell) => ({
    ...cell,
    rowNumbers: cell.rowNumbers.slice(1),
  }));
  const rowNumbers = new Set<number>();
  for (const [rowNumber, coveredIndexes] of groupColumnsByRow(coveredCells)) {
    const ownFields = fields.filter(
      (_, index) => !coveredIndexes.includes(index) && hasContent(rows[rowNumber - 1]?.[index]),
    );
    if (!ownFields.some(isDetailField)) rowNumbers.add(rowNumber);
  }
  return rowNumbers;
}

export function findMergeAmbiguities(mapping: TableMapping): MergeAmbiguities {
  const { mergedCells = [] } = mapping.table.sheet;
  const continuationRowNumbers = findContinuationRows(mapping);
  const sharedCells = mergedCells.filter(({ columnIndex, rowNumbers }) => {
    const field = mapping.fields[columnIndex] ?? "skip";
    const bottleRowNumbers = rowNumbers.filter(
      (rowNumber) => !continuationRowNumbers.has(rowNumber),
    );
    return (isAmountField(field) || isCountField(field)) && bottleRowNumbers.length > 1;
  });
  return { continuationRowNumbers, sharedColumnIndexes: groupColumnsByRow(sharedCells) };
}
