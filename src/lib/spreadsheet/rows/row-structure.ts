import { AMOUNT_FIELDS } from "../mapping/import-fields";
import { isNumericCell, type Table, type TableRow } from "../mapping/table";
import type { TableMapping } from "../mapping/table-mapping";
import { type Cell, getCellText, getCellTexts, hasContent } from "../sheet";
import type { CellError, RowContent } from "./row-reader";

const TOTAL_WORD = "((grand|sub)[ -]?)?totals?|sum|average|(gesamt|zwischen)?summe|(ins)?gesamt";
const TOTAL_NOUN = "bottles?|values?|cost|price|paid|spent|spend|collection|wert|preis|flaschen";
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORD})( ?(${TOTAL_NOUN}))*([^a-z]*|[:(].*| \\(.*)$`, "i");
/** As Excel's Subtotal command writes it: "Islay Total". */
const GROUP_TOTAL_LABEL = / (total|subtotal|ergebnis)$/i;
const SUMMABLE_FIELDS: readonly string[] = [...AMOUNT_FIELDS, "quantity", "currency"];

function isRepeatedHeader({ cells }: TableRow, { sheet, headerRowNumber }: Table): boolean {
  const headerCells = headerRowNumber === null ? undefined : sheet.rows[headerRowNumber - 1];
  return (
    headerCells?.every((cell, index) => getCellText(cell) === getCellText(cells[index])) ?? false
  );
}

function hasTotalLabel(cells: readonly Cell[]): boolean {
  return getCellTexts(cells).some((text) => TOTAL_LABEL.test(text));
}

function hasOnlySums({ values, errors, noteLines }: RowContent): boolean {
  const fields = [...Object.keys(values), ...errors.map(({ field }) => field)];
  return (
    noteLines.length === 0 &&
    fields.every((field) => field === "name" || SUMMABLE_FIELDS.includes(field))
  );
}

function isTotalRow(row: TableRow, content: RowContent, { sheet }: Table): boolean {
  const { name, category } = content.values;
  // A total has no category, so a bottle that is named "Total" survives an export.
  if (category !== undefined) return false;
  if (name !== undefined && !isNumericCell(name)) {
    return TOTAL_LABEL.test(name) || (GROUP_TOTAL_LABEL.test(name) && hasOnlySums(content));
  }
  if (hasTotalLabel(row.cells)) return true;
  // A sum without a label ends a block of rows. Elsewhere it is a bottle that lacks its name.
  const nextCells = sheet.rows[row.rowNumber] ?? [];
  const isEndOfBlock = !nextCells.some(hasContent) || hasTotalLabel(nextCells);
  return name === undefined && isEndOfBlock && hasOnlySums(content);
}

/** Returns whether a row is no bottle: empty in every mapped column, a total, or the header again. */
export function isIgnoredRow(row: TableRow, content: RowContent, table: Table): boolean {
  const { values, errors, noteLines } = content;
  const isEmpty =
    values.name === undefined &&
    Object.keys(values).length + errors.length + noteLines.length === 0;
  return isEmpty || isRepeatedHeader(row, table) || isTotalRow(row, content, table);
}

/** Reports cells past the end of a CSV header, which an unquoted separator pushes there. */
export function findOverflowError(row: TableRow, mapping: TableMapping): CellError | undefined {
  const { sheet, headerRowNumber } = mapping.table;
  if (!sheet.isDelimitedText || headerRowNumber === null) return undefined;
  const headerLength = sheet.rows[headerRowNumber - 1]?.length ?? 0;
  if (row.cells.length <= headerLength) return undefined;

  const cells = row.cells.filter(
    (_, index) => index >= headerLength && mapping.fields[index] === "skip",
  );
  const text = getCellTexts(cells).join(", ");
  if (text === "") return undefined;
  const reason = "This row has more cells than headings, so its cells may have shifted.";
  return { field: "notes", label: "Extra cells", text, reason };
}
