/** A workbook cell that holds a number. */
export type NumberCell = {
  /** As the workbook shows it, such as "007". Text fields take this. */
  displayText: string;
  /** The exact number with the unit of its cell format, valid under one decimal mark only. */
  valueText: string;
};

export type Cell = string | NumberCell;

/** A cell that is merged down a column. Each of its rows holds a copy. */
export type MergedCell = { columnIndex: number; rowNumbers: readonly number[] };

export type Sheet = {
  name: string;
  /** `rows[0]` is the row that a spreadsheet program numbers 1. Rows may differ in length. */
  rows: readonly (readonly Cell[])[];
  mergedCells?: readonly MergedCell[];
  isDelimitedText?: boolean;
};

/** The ASCII control characters other than tab, line feed and carriage return. */
export const CONTROL_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f]/g;

const IRREGULAR_LINE = /[^ -~]| {2}/;
const LINE_SEPARATORS = /[\s\0-\x1f\x7f\u200b]+/g;
const NUMERIC_TEXT = /^[^\p{L}]*\d[^\p{L}]*$/u;
const DITTO_MARK = /^ *([-–—]* ?(["“”„″〃]|''|’’) ?[-–—]*|ditt?o|dt?o\.|(same )?as above) *$/i;
const PLACEHOLDER =
  /^(\(?#?n\/?a\)?|n\.a\.?|k\. ?a\.?|nan|null|none|unknown|unbekannt|tb[acd]|[-–—?._/`]*|[$£€] ?-|- ?€)$/i;

export function getCellText(cell: Cell | undefined): string {
  return typeof cell === "object" ? cell.displayText : (cell ?? "");
}

export function hasContent(cell: Cell | undefined): boolean {
  return getCellText(cell).trim() !== "";
}

export function isNumericCell(cell: Cell | undefined): boolean {
  return typeof cell === "object" || NUMERIC_TEXT.test(getCellText(cell).slice(0, 50));
}

/** Returns the text of each cell that has content. */
export function getCellTexts(cells: readonly Cell[]): string[] {
  return cells.filter(hasContent).map((cell) => normalizeLine(getCellText(cell)));
}

/** Returns `text` on one line, with single spaces and composed accents. */
export function normalizeLine(text: string): string {
  if (!IRREGULAR_LINE.test(text)) return text.trim();
  return text.replace(LINE_SEPARATORS, " ").trim().normalize("NFC");
}

export function normalizeNote(text: string): string {
  if (!IRREGULAR_LINE.test(text)) return text.trim();
  return text.replace(CONTROL_CHARACTERS, "").replace(/\r\n?/g, "\n").trim().normalize("NFC");
}

/** Returns whether trimmed `text` is empty or stands for a missing value, like "N/A" or "-". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

export function isDittoMark(cell: Cell): boolean {
  return typeof cell === "string" && DITTO_MARK.test(cell);
}
