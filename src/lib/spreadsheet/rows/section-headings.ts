import type { TableRow } from "../mapping/table";
import type { TableMapping } from "../mapping/table-mapping";
import { getCellText, hasContent } from "../sheet";

type HeadingPredicate = (row: TableRow) => boolean;

const SAMPLE_ROW_COUNT = 200;
/** What a checkbox or formula that fills a whole column shows in a row with no data. */
const DEFAULT_CELL_TEXT = /^(false|falsch|#n\/a|#\S+[!?]|\W*0([.,]0+)?\W*)$/i;

/** Matches a row that has, in `columnIndexes`, one typed cell and fewer cells than the median row. */
function createLoneCellPredicate(
  rows: readonly TableRow[],
  columnIndexes: readonly number[],
): HeadingPredicate {
  const listFilledIndexes = ({ cells }: TableRow): number[] =>
    columnIndexes.filter((index) => hasContent(cells[index]));
  const counts = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => listFilledIndexes(row).length);
  const medianCount =
    counts.sort((left, right) => left - right)[Math.floor(counts.length / 2)] ?? 0;

  return (row) => {
    const filledIndexes = listFilledIndexes(row);
    if (filledIndexes.length >= medianCount) return false;
    const texts = filledIndexes.map((index) => getCellText(row.cells[index]).trim());
    return texts.filter((text) => !DEFAULT_CELL_TEXT.test(text)).length === 1;
  };
}

/**
 * Matches a row that can be either a heading such as "Top shelf" or a bottle with only a name. The
 * mapped columns are also tested alone, because a row number or a summary can stand beside a heading.
 */
export function createHeadingPredicate({ table, fields }: TableMapping): HeadingPredicate {
  const allIndexes = [...fields.keys()];
  const mappedIndexes = allIndexes.filter((index) => fields[index] !== "skip");
  const hasLoneCell = createLoneCellPredicate(table.rows, allIndexes);
  if (mappedIndexes.length === allIndexes.length) return hasLoneCell;
  const hasLoneMappedCell = createLoneCellPredicate(table.rows, mappedIndexes);
  return (row) => hasLoneCell(row) || hasLoneMappedCell(row);
}
