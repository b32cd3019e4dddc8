import { type Cell, getCellTexts, hasContent } from "../sheet";

const SAMPLE_ROW_COUNT = 500;
const SUBJECT = "(whiske?ys?|whiskies|bourbons?|scotch|bottles?)";
const LIST_NOUN = "(collection|list|inventory|cabinet|table|sammlung|liste|bestand|tabelle)";

/** Each matches a whole cell, so that "Woodford Reserve Master's Collection" stays a bottle. */
const CAPTION_PATTERNS = [
  new RegExp(`^(my|our|meine) (${SUBJECT}|${LIST_NOUN})[\\d ]*$`, "i"),
  new RegExp(`^((my |our |meine )?${SUBJECT}[ -]?)?${LIST_NOUN}[\\d ]*$`, "i"),
  /^((last )?updated|as (of|at)|stand:) .*\d/i,
  /^\d+ (bottles|flaschen)( (in )?total| (ins)?gesamt)?$/i,
  /^(islay|speyside|(high|low|is)lands?|inseln|campbeltown):?$/i,
  /^(scotland|schottland|ireland|irland|irish|japan(ese)?|usa|american|canadian|world):?$/i,
  /^(scotch|bourbons?|ryes?|single malts?|blends):?$/i,
];

/** What a checkbox or formula that fills a whole column shows in a row with no data. */
const DEFAULT_CELL_TEXT = /^(false|falsch|#n\/a|#\S+[!?]|\W*0([.,]0+)?\W*)$/i;

function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter(hasContent).length;
}

export function getMedianCellCount(rows: readonly { cells: readonly Cell[] }[]): number {
  const counts = rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => countFilledCells(cells));
  return counts.sort((left, right) => left - right)[Math.floor(counts.length / 2)] ?? 0;
}

/** Returns whether a row can be either a heading such as "Top shelf" or a bottle with only a name. */
export function isPossibleHeading(cells: readonly Cell[], medianCellCount: number): boolean {
  if (countFilledCells(cells) >= medianCellCount) return false;
  return getCellTexts(cells).filter((text) => !DEFAULT_CELL_TEXT.test(text)).length === 1;
}

export function hasSingleCell(cells: readonly Cell[]): boolean {
  return cells.findIndex(hasContent) === cells.findLastIndex(hasContent);
}

/** Returns whether a row holds only a title, a date stamp, a count or a heading such as "Islay". */
export function isCaptionRow(cells: readonly Cell[]): boolean {
  if (!hasSingleCell(cells)) return false;
  const [text = ""] = getCellTexts(cells);
  return CAPTION_PATTERNS.some((pattern) => pattern.test(text));
}
