import type { TableRow } from "../mapping/table";
import type { TableMapping } from "../mapping/table-mapping";
import { findHeaderChanges } from "./changed-headers";
import { findMergeAmbiguities } from "./merged-cells";
import { createHeadingPredicate } from "./section-headings";

/** Each check returns the reason shown to the user if the sheet's layout leaves two readings. */
export type LayoutChecks = {
  checkRow: (row: TableRow) => string | undefined;
  checkCell: (row: TableRow, columnIndex: number) => string | undefined;
};

export function createLayoutChecks(mapping: TableMapping): LayoutChecks {
  const { continuationRowNumbers, sharedColumnIndexes } = findMergeAmbiguities(mapping);
  const headerChanges = findHeaderChanges(mapping.table);
  const isPossibleHeading = createHeadingPredicate(mapping);

  function checkRow(row: TableRow): string | undefined {
    if (continuationRowNumbers.has(row.rowNumber)) {
      return "This row is merged with the one above, so it may be the same bottle.";
    }
    if (isPossibleHeading(row)) {
      return "Only the name is filled in, so this may be a heading.";
    }
    return undefined;
  }

  function checkCell({ rowNumber }: TableRow, columnIndex: number): string | undefined {
    if (sharedColumnIndexes.get(rowNumber)?.includes(columnIndex)) {
      return "It is merged over several rows, so it may be their total.";
    }
    const headerChange = headerChanges.get(rowNumber);
    if (headerChange?.columnIndexes.includes(columnIndex)) {
      return `Row ${headerChange.rowNumber} gives this column a different heading.`;
    }
    return undefined;
  }

  return { checkRow, checkCell };
}
