import { formatDate } from "@/lib/format/dates";
import type { Formatters } from "@/lib/format/formatters";
import { capitalizeText, formatCount } from "@/lib/format/text";
import { formatFillPercent } from "@/lib/format/units";

import { getValueText, readCell } from "./cells/read-cell";
import type { ImportPreview } from "./import-preview";
import { formatExcerpt } from "./import-text";
import type { MappedColumn } from "./mapping/columns";
import { isAmountField, isDateField, isNameField } from "./mapping/import-fields";
import type { TableRow } from "./mapping/table";
import type { TableMapping } from "./mapping/table-mapping";
import type { ImportRow } from "./rows/import-row";
import { toMoney } from "./rows/row-money";
import { getColumnCell } from "./rows/row-reader";
import { createHeadingPredicate } from "./rows/section-headings";
import { getCellText } from "./sheet";

export type ColumnSample = { text: string; kind: "value" | "error" | "empty" };

type SampleOptions = { formatters: Formatters; assumedCurrency: string };

/** Returns undefined for a value that is shown as it was written. */
function formatValue(
  value: unknown,
  { field }: MappedColumn,
  row: ImportRow,
  { formatters, assumedCurrency }: SampleOptions,
): string | undefined {
  if (value === undefined) return "none";
  if (isNameField(field)) return formatExcerpt(row.details.name);
  if (isDateField(field)) return formatDate(String(value));
  if (isAmountField(field)) {
    const amount = row.amounts[field];
    const suffix = field === "salePrice" && row.details.archived ? ", archived" : "";
    return amount && formatters.formatMoney(toMoney(amount, assumedCurrency)) + suffix;
  }
  switch (field) {
    case "age":
      return formatCount(Number(value), "year");
    case "strengthAbv":
      return formatters.formatStrength(Number(value));
    case "sizeMl":
    case "remainingMl":
      return formatters.formatVolume(Number(value));
    case "fillPercent":
      return formatFillPercent(Number(value));
    case "quantity":
      return formatCount(row.quantity, value === 0 ? `${row.details.status} bottle` : "bottle");
    case "rating":
      return `${value}/100`;
    case "status":
      return capitalizeText(row.details.archiveReason ?? row.details.status);
    case "category":
    case "archiveReason":
    case "vintageYear":
    case "bottlingYear":
      return capitalizeText(String(value));
    default:
      return undefined;
  }
}

/** Returns the first row with a value in the column. A possible heading is no sample of a name. */
function findSampleRow(mapping: TableMapping, columnIndex: number): TableRow | undefined {
  const { table, fields } = mapping;
  const hasValue = ({ cells }: TableRow): boolean =>
    Boolean(cells[columnIndex] && getValueText(cells[columnIndex]));
  if (!isNameField(fields[columnIndex] ?? "skip")) return table.rows.find(hasValue);
  const isPossibleHeading = createHeadingPredicate(mapping);
  return table.rows.find((row) => hasValue(row) && !isPossibleHeading(row));
}

/** Describes the first value of a column as it will be read, such as "70cl → 700 ml". */
export function getColumnSample(
  { mapping, columns, rows, today }: ImportPreview,
  columnIndex: number,
  options: SampleOptions,
): ColumnSample {
  const tableRow = findSampleRow(mapping, columnIndex);
  if (!tableRow) return { text: "Empty", kind: "empty" };

  const cellText = formatExcerpt(getCellText(tableRow.cells[columnIndex]));
  const column = columns.find(({ index }) => index === columnIndex);
  const row = column && rows.find(({ rowNumber }) => rowNumber === tableRow.rowNumber);
  if (!column || !row) return { text: cellText, kind: "value" };

  const cell = getColumnCell(tableRow, column, columns);
  const result = readCell(cell, { ...column, today, isVerbatim: mapping.table.isOwnExport });
  if ("reason" in result) {
    return {
      text: `${cellText} → ${result.reason}`,
      kind: column.field === "category" ? "value" : "error",
    };
  }
  const valueText = formatValue(result.value, column, row, options) ?? cellText;
  return { text: valueText === cellText ? cellText : `${cellText} → ${valueText}`, kind: "value" };
}
