import type { MappedColumn } from "../mapping/columns";
import type { FieldValues } from "../mapping/import-fields";
import type { TableRow } from "../mapping/table";
import type { TableMapping } from "../mapping/table-mapping";
import { createRowKeys, type RowKeys } from "./duplicates";
import { findMergeAmbiguities } from "./merged-cells";
import {
  findBlockingErrors,
  getRowDetails,
  getStatedQuantity,
  type RowDetails,
} from "./row-details";
import { getRowAmounts, listAmountColumns, type RowAmounts } from "./row-money";
import { type CellError, createRowReader } from "./row-reader";
import { findOverflowError, isIgnoredRow, isPossibleHeading } from "./row-structure";

const HEADING_REASON = "Only the name is filled in, so this may be a heading.";
const CONTINUATION_REASON = "This row is merged with the one above, so it may be the same bottle.";

/** A row that describes one or more identical bottles. */
export type ImportRow = {
  rowNumber: number;
  quantity: number;
  details: RowDetails;
  values: FieldValues;
  amounts: RowAmounts;
  errors: readonly CellError[];
  /** False if the row is invalid even without its bad cells. */
  isImportable: boolean;
  keys: RowKeys;
};

function createRowError(reason: string): CellError {
  return { field: "name", label: "", text: "", reason };
}

/** Returns a function that converts a table row, or returns undefined for a row that is no bottle. */
export function createRowConverter(
  mapping: TableMapping,
  columns: readonly MappedColumn[],
  today: string,
): (row: TableRow) => ImportRow | undefined {
  const readRow = createRowReader(columns, { today, isVerbatim: mapping.table.isOwnExport });
  const amountColumns = listAmountColumns(columns, mapping.table);
  const { continuationRowNumbers, sharedColumnIndexes } = findMergeAmbiguities(mapping);

  /** Returns why a row that has a name may still be no bottle. */
  function findRowErrors(row: TableRow): CellError[] {
    if (continuationRowNumbers.has(row.rowNumber)) return [createRowError(CONTINUATION_REASON)];
    return isPossibleHeading(row, mapping.table) ? [createRowError(HEADING_REASON)] : [];
  }

  return (row) => {
    const content = readRow(row, sharedColumnIndexes.get(row.rowNumber));
    if (isIgnoredRow(row, content, mapping.table)) return undefined;
    const overflowError = findOverflowError(row, mapping);
    if (overflowError) content.errors.push(overflowError);

    const { values } = content;
    const details = getRowDetails(content);
    const blockingErrors = findBlockingErrors(details, content);
    const rowErrors = details.name === "" ? [] : findRowErrors(row);
    // A quantity of 0 records one bottle that has been drunk.
    const quantity = Math.max(1, getStatedQuantity(values));
    const amounts = getRowAmounts(values, quantity, amountColumns);
    const purchase = { date: values.purchaseDate, price: amounts.price?.amount };
    return {
      rowNumber: row.rowNumber,
      quantity,
      details,
      values,
      amounts,
      errors: blockingErrors.concat(content.errors, rowErrors),
      isImportable: details.name !== "" && blockingErrors.length === 0,
      keys: createRowKeys(row.cells, details, purchase),
    };
  };
}
