import type { LabelLine } from "./label-lines";
import { findNeighbors } from "./neighbors";
import { getProminence, type Passage } from "./passages";
import {
  isDependentWord,
  isDistinctiveWord,
  isKnownWord,
  isMisreadGenericWord,
  isPronounceable,
  splitWords,
} from "./words";

export const MIN_TITLE_LENGTH = 4;
const MAX_TITLE_LENGTH = 40;
const MAX_WORD_COUNT = 4;
const MAX_LARGE_WORD_COUNT = 6;
/** A longer unknown word is almost always several words joined. */
const MAX_UNKNOWN_WORD_LENGTH = 12;

const LARGE_PROMINENCE = 0.6;
const HEADLINE_PROMINENCE = 0.9;
const MIN_SPLIT_TITLE_SIZE_RATIO = 0.75;

/** A measurement, a caption, an address, a credit or a health notice. */
const SMALL_PRINT_PATTERN =
  /[%:,@/?]|\d ?[cm]l|www|\.com|\b(ltd|inc|by|since|estd?|estab|notes?|ref|months|drink)\b|matured|(distilled|bottled|aged|finished) ?(in|at|on|by)|(cask|barrel|bottle|butt|hogshead|fass) ?(n[o0r°]|#)|(casks|barrels)$/;
const JOB_TITLE_PATTERN = /(manager|founder|distiller|blender|master|maker)$/;
const SENTENCE_PART_PATTERN = /( [a-z]+){3}|( [a-z]+){2}$/;
const AGE_STATEMENT_PATTERN = /aged ?[il]?\d+.*|\d+[ -]*(years?|yo\b)([ -]*old)?/i;
/** Words that are not distinctive but can start or end a title: "J.W. Dant", "Quarter Cask". */
const TITLE_START_PATTERN = /^(old|barrel|two|three|four|five|[a-z]\.[a-z]\.)$/;
const TITLE_END_PATTERN = /^(\d.*|cask|barrel|batch|label|malts|still)$/;

const NUMBER_PATTERN = /^([1-9]\d\d?|(1[6-9]|20)\d\d|\d\d?\.\d)$/;
const FOUNDING_YEAR_PATTERN = /^1[678]\d\d$/;
const NUMBER_CAPTION_PATTERN =
  /^\W*(since|.?std?|establ.*|founded|anno|bottled|(bottle|cask|barrel|batch)( ?n.*)?)\W*$/;

/** Returns whether `passage` is a large vintage or brand number, such as "101". */
export function isTitleNumber(passage: Passage, lines: readonly LabelLine[]): boolean {
  return (
    NUMBER_PATTERN.test(passage.text) &&
    getProminence(passage) >= (FOUNDING_YEAR_PATTERN.test(passage.text) ? 1 : LARGE_PROMINENCE) &&
    !passage.lines
      .flatMap((line) => findNeighbors(line, lines))
      .some(({ line }) => NUMBER_CAPTION_PATTERN.test(line.text))
  );
}

export function isSentencePart({ source, prominence }: LabelLine): boolean {
  if (/^[a-z]/.test(source.text)) return true;
  return prominence < HEADLINE_PROMINENCE && SENTENCE_PART_PATTERN.test(source.text);
}

/** Returns whether `line` is a job title, or the person's name above one. */
function isSignature(line: LabelLine, lines: readonly LabelLine[]): boolean {
  if (line.prominence >= 1) return false;
  const linesBelow = findNeighbors(line, lines)
    .filter(({ direction }) => direction === "below")
    .map((neighbor) => neighbor.line);
  return [line, ...linesBelow].some(({ text }) => JOB_TITLE_PATTERN.test(text));
}

/** Returns whether the two lines of `passage` are two capitalized words, in type of a similar size. */
function isSplitTitle({ lines }: Passage): boolean {
  const sizes = lines.map(({ prominence }) => prominence);
  return (
    lines.every(({ source }) => /^[A-Z][A-Za-z'’]{2,}$/.test(source.text)) &&
    lines[0]?.text !== lines[1]?.text &&
    Math.min(...sizes) >= Math.max(...sizes) * MIN_SPLIT_TITLE_SIZE_RATIO
  );
}

function canBeTitle(passage: Passage, lines: readonly LabelLine[]): boolean {
  return (
    (passage.lines.length === 1 || isSplitTitle(passage)) &&
    passage.text.length <= MAX_TITLE_LENGTH &&
    !SMALL_PRINT_PATTERN.test(passage.text) &&
    !passage.lines.some((line) => isSentencePart(line) || isSignature(line, lines))
  );
}

function trimGenericWords(words: readonly string[]): string[] {
  const firstIndex = words.findIndex(isDistinctiveWord);
  if (firstIndex < 0) return [];
  const lastIndex = words.findLastIndex(
    (word) => isDistinctiveWord(word) || TITLE_END_PATTERN.test(word),
  );
  const hasStartWord = TITLE_START_PATTERN.test(words[firstIndex - 1] ?? "");
  return words.slice(hasStartWord ? firstIndex - 1 : firstIndex, lastIndex + 1);
}

function isLegible(word: string): boolean {
  if (isKnownWord(word) || /^(\d.*|..?|.\..\.)$/.test(word)) return true;
  return word.length <= MAX_UNKNOWN_WORD_LENGTH && isDistinctiveWord(word) && isPronounceable(word);
}

/** Outside a headline, an unknown word that is short or among generic words is a misreading. */
function hasDoubtfulWord(words: readonly string[]): boolean {
  const genericCount = words.filter(
    (word) => /^\D{4}/.test(word) && !isDistinctiveWord(word),
  ).length;
  const unknownWords = words.filter((word) => isDistinctiveWord(word) && !isKnownWord(word));
  if (unknownWords.length === 0) return false;
  return genericCount >= 2 || unknownWords.every((word) => word.length < MIN_TITLE_LENGTH);
}

/** Rejects "Edition" and "Texas", and accepts "Edition No. 2" and "Texas Legacy". */
function isComplete(words: readonly string[]): boolean {
  return (
    words.join(" ").length >= MIN_TITLE_LENGTH &&
    words.some(
      (word) =>
        /^\d/.test(word) ||
        (isDistinctiveWord(word) && !isDependentWord(word) && !isMisreadGenericWord(word)),
    )
  );
}

/** Returns the words of `passage` that can be part of a bottle's name, or none. */
export function getTitleWords(passage: Passage, lines: readonly LabelLine[]): string[] {
  if (!canBeTitle(passage, lines)) return [];
  const text = passage.lines.map(({ source }) => source.text).join(" ");
  const allWords = splitWords(text.replace(AGE_STATEMENT_PATTERN, " "));
  const words = trimGenericWords(allWords);
  const prominence = getProminence(passage);
  const isTitle =
    words.length >= passage.lines.length &&
    words.length <= (prominence >= LARGE_PROMINENCE ? MAX_LARGE_WORD_COUNT : MAX_WORD_COUNT) &&
    words.every(isLegible) &&
    (prominence >= HEADLINE_PROMINENCE || !hasDoubtfulWord(allWords)) &&
    isComplete(words);
  return isTitle ? words : [];
}
