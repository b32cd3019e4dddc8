import type { MappedColumn } from "../mapping/columns";
import type { FieldValues } from "../mapping/import-fields";
import type { TableRow } from "../mapping/table";
import type { TableMapping } from "../mapping/table-mapping";
import { createRowKeys, type RowKeys } from "./duplicates";
import { createLayoutChecks } from "./layout-checks";
import {
  findBlockingErrors,
  getRowDetails,
  getStatedQuantity,
  type RowDetails,
} from "./row-details";
import { getRowAmounts, listAmountColumns, type RowAmounts } from "./row-money";
import { type CellError, createRowReader } from "./row-reader";
import { findOverflowError, isIgnoredRow } from "./row-structure";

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

/** Returns a function that converts a table row, or returns undefined for a row that is no bottle. */
export function createRowConverter(
  mapping: TableMapping,
  columns: readonly MappedColumn[],
  today: string,
): (row: TableRow) => ImportRow | undefined {
  const { checkRow, checkCell } = createLayoutChecks(mapping);
  const readerOptions = { today, isVerbatim: mapping.table.isOwnExport };
  const readRow = createRowReader(columns, readerOptions, checkCell);
  const amountColumns = listAmountColumns(columns, mapping.table);

  function findLayoutErrors(row: TableRow): CellError[] {
    const reason = checkRow(row);
    return reason ? [{ field: "name", label: "", text: "", reason }] : [];
  }

  return (row) => {
    const content = readRow(row);
    if (isIgnoredRow(row, content, mapping.table)) return undefined;
    const overflowError = findOverflowError(row, mapping);
    if (overflowError) content.errors.push(overflowError);

    const { values } = content;
    const details = getRowDetails(content);
    const blockingErrors = findBlockingErrors(details, content);
    const layoutErrors = details.name === "" ? [] : findLayoutErrors(row);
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
      errors: blockingErrors.concat(content.errors, layoutErrors),
      isImportable: details.name !== "" && blockingErrors.length === 0,
      keys: createRowKeys(row.cells, details, purchase),
    };
  };
}
