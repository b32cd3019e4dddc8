import type { LabelLine } from "./label-lines";
import { findNeighbors } from "./neighbors";
import { isDistinctiveWord, isKnownWord, isPronounceable, splitWords } from "./words";

const MAX_TITLE_LINE_LENGTH = 40;
export const LARGE_PROMINENCE = 0.6;

const MAX_WORD_COUNT = 4;
const MAX_LARGE_WORD_COUNT = 6;
const MIN_TITLE_LENGTH = 4;

/** A measurement, a caption, an address or a credit. */
const SMALL_PRINT_PATTERN =
  /[%:,@/]|\d ?[cm]l|www|\.com|\b(ltd|inc|by|since|estd?|notes?|ref|months)\b|matured|(distilled|bottled|aged) ?(in|at|on|by)|(cask|barrel|bottle|butt|hogshead|fass) ?(n[o0r°]|#)|casks$|^new ?zealand$/;
const JOB_TITLE_PATTERN = /(manager|founder|distiller|blender|master|maker)$/;
const SENTENCE_PART_PATTERN = /^[a-z]|( [a-z]+){3}|( [a-z]+){2}$/;
const AGE_STATEMENT_PATTERN = /(aged ?)?\d+[ -]*(years?|yo\b)([ -]*old)?/i;
/** Generic words that can end a title, as in "Quarter Cask". */
const TITLE_ENDING_PATTERN = /^(\d.*|cask|barrel|batch|malts)$/;
const INCOMPLETE_TITLE_PATTERN =
  /^(release|edition|selection|collection|series|finish|fill|over|sherry|loch|glen)$/;

const NUMBER_PATTERN = /^(\d{2,4}|\d\d?\.\d)$/;
const FOUNDING_YEAR_PATTERN = /^1[678]\d\d$/;
const NUMBER_CAPTION_PATTERN =
  /^\W*(since|.?std?|establ.*|founded|anno|bottled|(bottle|cask|barrel|batch)( ?n.*)?)\W*$/;

function hasNeighborMatching(
  line: LabelLine,
  lines: readonly LabelLine[],
  pattern: RegExp,
): boolean {
  return findNeighbors(line, lines).some((neighbor) => pattern.test(neighbor.line.text));
}

/** Returns whether `line` is a large vintage or brand number, such as "101". */
function isTitleNumber(line: LabelLine, lines: readonly LabelLine[]): boolean {
  return (
    NUMBER_PATTERN.test(line.text) &&
    line.prominence >= (FOUNDING_YEAR_PATTERN.test(line.text) ? 1 : LARGE_PROMINENCE) &&
    !hasNeighborMatching(line, lines, NUMBER_CAPTION_PATTERN)
  );
}

function canBeTitle(line: LabelLine, lines: readonly LabelLine[]): boolean {
  const { text, source, prominence } = line;
  if (text.length > MAX_TITLE_LINE_LENGTH || SMALL_PRINT_PATTERN.test(text)) return false;
  if (prominence >= 1) return true;
  const isSignature =
    JOB_TITLE_PATTERN.test(text) || hasNeighborMatching(line, lines, JOB_TITLE_PATTERN);
  return !isSignature && !SENTENCE_PART_PATTERN.test(source.text);
}

function trimGenericWords(words: readonly string[]): string[] {
  const firstIndex = words.findIndex(isDistinctiveWord);
  if (firstIndex < 0) return [];
  const lastIndex = words.findLastIndex(
    (word) => isDistinctiveWord(word) || TITLE_ENDING_PATTERN.test(word),
  );
  return words.slice(words[firstIndex - 1] === "old" ? firstIndex - 1 : firstIndex, lastIndex + 1);
}

function isLegible(word: string): boolean {
  return (
    isKnownWord(word) ||
    /^(\d.*|..?)$/.test(word) ||
    (isDistinctiveWord(word) && isPronounceable(word))
  );
}

/** Returns the words of `line` that can be part of a bottle's name, or none. */
export function getTitleWords(line: LabelLine, lines: readonly LabelLine[]): string[] {
  if (isTitleNumber(line, lines)) return [line.text];
  if (!canBeTitle(line, lines)) return [];
  const words = trimGenericWords(splitWords(line.source.text.replace(AGE_STATEMENT_PATTERN, " ")));
  const title = words.join(" ");
  const isTitle =
    title.length >= MIN_TITLE_LENGTH &&
    words.length <= (line.prominence >= LARGE_PROMINENCE ? MAX_LARGE_WORD_COUNT : MAX_WORD_COUNT) &&
    words.every(isLegible) &&
    !INCOMPLETE_TITLE_PATTERN.test(title);
  return isTitle ? words : [];
}
