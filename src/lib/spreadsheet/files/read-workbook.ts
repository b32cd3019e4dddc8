import { type CellObject, type Range, read, SSF, utils } from "xlsx";

import { formatExactDecimal } from "@/lib/format/decimal";

import { convertSerialDate } from "../cells/date-parsing";
import { findCurrencyText } from "../cells/money-parsing";
import { type Cell, hasContent, type MergedCell, type Sheet } from "../sheet";
import { assertWithinSheetLimits, PARSED_ROW_COUNT } from "./file-limits";

/** The days between the epochs of the 1900 and 1904 date systems. */
const DATE_1904_OFFSET = 1462;
/** Spreadsheet programs show 15 significant digits, which hides floating-point residue. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const SIZE_UNIT = /\b[mc]?l\b/i;

type NumberFormat = {
  isDate: boolean;
  isZeroPadded: boolean;
  showsZeroAsDash: boolean;
  unit: string;
};

function parseNumberFormat(formatCode: string): NumberFormat {
  // In "[$€-407]" the dollar sign is syntax, and "_€" only reserves the width of the symbol.
  const literals = formatCode.replace(/\[\$([^\]-]*)[^\]]*\]|_./g, " $1 ").replace(/["\\]/g, "");
  const unitText = findCurrencyText(literals) ?? SIZE_UNIT.exec(literals)?.[0];
  const spacedUnit = unitText ? ` ${unitText}` : "";
  return {
    isDate: SSF.is_date(formatCode),
    isZeroPadded: /^0+(\.0+)?$/.test(formatCode),
    // The third section of a format code applies to zero.
    showsZeroAsDash: formatCode.split(";")[2]?.includes('"-"') ?? false,
    unit: literals.includes("%") ? "%" : spacedUnit,
  };
}

function createCellConverter(isDate1904: boolean): (cell: CellObject | undefined) => Cell {
  const formatCache = new Map<string, NumberFormat>();
  return (cell) => {
    if (cell?.t === "e") return utils.format_cell(cell);
    if (typeof cell?.v !== "number") return String(cell?.v ?? "");

    const formatCode = String(cell.z ?? "General");
    const format = formatCache.get(formatCode) ?? parseNumberFormat(formatCode);
    formatCache.set(formatCode, format);
    const date = format.isDate && convertSerialDate(cell.v + (isDate1904 ? DATE_1904_OFFSET : 0));
    if (date) return date;
    if (cell.v === 0 && format.showsZeroAsDash) return "-";

    // A percent cell holds 0.46 for 46%, unless the format was applied after 46 was typed.
    const scaledValue = format.unit === "%" && cell.v <= 1 ? cell.v * 100 : cell.v;
    const value = Number(scaledValue.toPrecision(SIGNIFICANT_DIGIT_COUNT));
    return {
      displayText: format.isZeroPadded ? SSF.format(formatCode, value) : `${value}${format.unit}`,
      valueText: formatExactDecimal(value, ".") + format.unit,
    };
  };
}

/** Copies a merged cell to each row of its range that has content, and returns those rows. */
function fillMergedCell(rows: Cell[][], { s: start, e: end }: Range): MergedCell {
  const cell = rows[start.r]?.[start.c];
  const rowNumbers: number[] = [];
  rows.slice(start.r, end.r + 1).forEach((cells, offset) => {
    if (cell === undefined || !cells.some(hasContent)) return;
    cells[start.c] = cell;
    rowNumbers.push(start.r + offset + 1);
  });
  return { columnIndex: start.c, rowNumbers };
}

/** Returns the visible sheets of an xlsx, xls or ods file. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  const { SheetNames, Sheets, Workbook } = read(bytes, {
    type: "array",
    dense: true,
    sheetRows: PARSED_ROW_COUNT,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const convertCell = createCellConverter(Workbook?.WBProps?.date1904 ?? false);

  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    const worksheet = Sheets[name];
    if (!worksheet) throw new Error("a worksheet that the workbook lists could not be parsed");
    const sparseRows: (CellObject[] | undefined)[] = worksheet["!data"] ?? [];
    const rows = Array.from(sparseRows, (sparseCells = []) => {
      const cells = Array.from(sparseCells, convertCell);
      // Checked per row, because one far cell in each row would allocate gigabytes.
      assertWithinSheetLimits([cells]);
      return cells;
    });
    const mergedCells = worksheet["!merges"]?.map((range) => fillMergedCell(rows, range));
    return { name, rows, mergedCells };
  });
}
