import { parseAmount } from "../cells/money-parsing";
import { getValueText } from "../cells/read-cell";
import type { MappedColumn } from "./columns";
import { isAmountField } from "./import-fields";
import type { Table, TableRow } from "./table";

/** Total Wine is a shop. */
const TOTAL_HEADER = /total(?! wine)|gesamt/i;
const SAMPLE_ROW_COUNT = 200;

type InvoiceLine = { quantity: number; unitAmount: number; amount: number };

function readNumber({ cells }: TableRow, { index, format }: MappedColumn): number {
  return parseAmount(getValueText(cells[index]), format.decimalMark ?? ".")?.amount ?? 0;
}

/** One line may differ, as a sum does. One pair of bottles that doubled in value proves nothing. */
function areProducts(lines: readonly InvoiceLine[]): boolean {
  const productLines = lines.filter(
    ({ quantity, unitAmount, amount }) => Math.abs(quantity * unitAmount - amount) < 0.01,
  );
  const multiBottleLines = productLines.filter(({ quantity }) => quantity > 1);
  return productLines.length >= lines.length - 1 && multiBottleLines.length >= 2;
}

/**
 * Returns whether the amounts of `column` cover all of a row's bottles: its header says so, or it
 * holds the quantity times another amount.
 */
export function isLineTotalColumn(
  column: MappedColumn,
  columns: readonly MappedColumn[],
  table: Table,
): boolean {
  if (TOTAL_HEADER.test(column.header)) return true;
  const quantityColumn = columns.find(({ field }) => field === "quantity");
  if (!quantityColumn) return false;

  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT).filter((row) => readNumber(row, column) > 0);
  const unitColumns = columns.filter((other) => other !== column && isAmountField(other.field));
  return unitColumns.some((unitColumn) =>
    areProducts(
      rows.map((row) => ({
        quantity: readNumber(row, quantityColumn),
        unitAmount: readNumber(row, unitColumn),
        amount: readNumber(row, column),
      })),
    ),
  );
}
