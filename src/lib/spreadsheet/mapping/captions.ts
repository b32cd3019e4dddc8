import { type Cell, getCellTexts, hasContent } from "../sheet";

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

export function hasSingleCell(cells: readonly Cell[]): boolean {
  return cells.findIndex(hasContent) === cells.findLastIndex(hasContent);
}

/** Returns whether a row holds only a title, a date stamp, a count or a heading such as "Islay". */
export function isCaptionRow(cells: readonly Cell[]): boolean {
  if (!hasSingleCell(cells)) return false;
  const [text = ""] = getCellTexts(cells);
  return CAPTION_PATTERNS.some((pattern) => pattern.test(text));
}
