import { isSameHeader, isStackedHeader } from "../mapping/header-row";
import { AMOUNT_FIELDS } from "../mapping/import-fields";
import { getHeaderRow, type Table, type TableRow } from "../mapping/table";
import type { TableMapping } from "../mapping/table-mapping";
import { type Cell, getCellTexts, hasContent, isNumericCell } from "../sheet";
import type { CellError, RowContent } from "./row-reader";

const TOTAL_WORD = "((grand|sub)[ -]?)?totals?|sum|average|(gesamt|zwischen)?summe|(ins)?gesamt";
const TOTAL_NOUN =
  "bottles?|values?|cost|price|paid|spent|spend|collection|amount|due|wert|preis|betrag|flaschen";
/** What can follow a label: a figure, or a remark such as "(estimate)" or "as of March". */
const LABEL_REMARK = "[^a-z]*|( ?[:(]| [-–—] | (as of|as at|to date|in[ck]l?|excl?)\\b).*";
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORD})( ?(${TOTAL_NOUN}))*(${LABEL_REMARK})$`, "i");
/** As Excel's Subtotal command writes it: "Islay Total". */
const GROUP_TOTAL_LABEL = / (total|subtotal|ergebnis)$/i;
const CHARGE_WORD =
  "shipping|delivery|postage|insurance|vat(?!.{0,2}69)|(sales )?tax|commission|buyer.?s premium|versand|mwst";
/** An invoice line that is no bottle. VAT 69 is a whisky. */
const CHARGE_LABEL = new RegExp(
  `^(${CHARGE_WORD})( fees?| charges?|kosten)?(${LABEL_REMARK})$`,
  "i",
);
/** The fields of a total row: those that can hold its label, and those that can be summed. */
const TOTAL_ROW_FIELDS: readonly string[] = [
  "name",
  "distillery",
  ...AMOUNT_FIELDS,
  "quantity",
  "currency",
];

function isRepeatedHeader(row: TableRow, table: Table): boolean {
  const headerRow = getHeaderRow(table);
  if (!headerRow) return false;
  const isIdentical = headerRow.cells.every((cell, index) => isSameHeader(cell, row.cells[index]));
  return isIdentical || isStackedHeader(row, headerRow);
}

function hasTotalLabel(cells: readonly Cell[]): boolean {
  return getCellTexts(cells).some((text) => TOTAL_LABEL.test(text));
}

function hasOnlySums({ values, errors }: RowContent): boolean {
  const fields = [...Object.keys(values), ...errors.map(({ field }) => field)];
  return fields.every((field) => TOTAL_ROW_FIELDS.includes(field));
}

function isTotalRow(row: TableRow, content: RowContent, { sheet }: Table): boolean {
  const { name, distillery, category } = content.values;
  // A total has no category, so a bottle that is named "Total" survives an export.
  if (category !== undefined) return false;
  if (name !== undefined && !isNumericCell(name)) {
    if (TOTAL_LABEL.test(name)) return true;
    const hasLabel =
      GROUP_TOTAL_LABEL.test(name) ||
      CHARGE_LABEL.test(name) ||
      hasTotalLabel(row.cells.slice(0, 1));
    return hasLabel && hasOnlySums(content);
  }
  if (hasTotalLabel(row.cells)) return true;
  // A sum without a label ends a block of rows. Elsewhere it is a bottle that lacks its name.
  const nextCells = sheet.rows[row.rowNumber] ?? [];
  const isEndOfBlock = !nextCells.some(hasContent) || hasTotalLabel(nextCells);
  return (name ?? distillery) === undefined && isEndOfBlock && hasOnlySums(content);
}

/** The unused rows of a template still hold the results of its formulas: 0, or an error. */
function isEmptyRow({ values, errors, noteLines }: RowContent): boolean {
  if (values.name !== undefined) return false;
  const zeroFields: string[] = AMOUNT_FIELDS.filter((field) => values[field]?.amount === 0);
  return (
    noteLines.length === 0 &&
    errors.every(({ text }) => text.startsWith("#")) &&
    Object.keys(values).every((field) => zeroFields.includes(field))
  );
}

/** Returns whether a row is no bottle: empty in every mapped column, a total, or the header again. */
export function isIgnoredRow(row: TableRow, content: RowContent, table: Table): boolean {
  return isEmptyRow(content) || isRepeatedHeader(row, table) || isTotalRow(row, content, table);
}

/** Reports cells past the end of a CSV header, which an unquoted separator pushes there. */
export function findOverflowError(row: TableRow, mapping: TableMapping): CellError | undefined {
  const headerRow = getHeaderRow(mapping.table);
  if (!mapping.table.sheet.isDelimitedText || !headerRow) return undefined;
  const headerLength = headerRow.cells.length;
  if (row.cells.length <= headerLength) return undefined;

  const cells = row.cells.filter(
    (_, index) => index >= headerLength && mapping.fields[index] === "skip",
  );
  const text = getCellTexts(cells).join(", ");
  if (text === "") return undefined;
  const reason = "This row has more cells than headings, so its cells may have shifted.";
  return { field: "notes", label: "Extra cells", text, reason };
}
