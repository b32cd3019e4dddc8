import { type Finding, type LabelLine, type ScoredFinding, sortByScore } from "./label-lines";
import { findCaptionedValues, findNeighbors } from "./neighbors";
import { correctNumberWord, NUMBER_WORDS_SOURCE, parseWholeNumber } from "./number-words";

const NUMBER = String.raw`(?<!\d[.,]?)[1-9]\d?(?![.,]?\d)|${NUMBER_WORDS_SOURCE}`;
const MISREAD_YEARS = "[yv]e?.rs|[rt]ears|yea.s|[a-z]{2}a.s(?= ?old)";
const YEARS = String.raw`years?|${MISREAD_YEARS}|yrs?|y\.?o\b|ans\b|jahre|anos|anni\b|年`;

const STATEMENT_PATTERN = new RegExp(
  String.raw`(${NUMBER})[\s·•-]*(?:(?:long|full|glorious) ?)?(?:${YEARS})`,
  "g",
);
const CAPTION_FIRST_PATTERN = new RegExp(String.raw`(?:\baged?|^years)\W*(${NUMBER})(?: ?old)?$`);
const NUMBER_LINE_PATTERN = new RegExp(String.raw`^(?:aged)?\W*(?:${NUMBER})[^\w%°]*$`);
const FINAL_NUMBER_PATTERN = new RegExp(String.raw`(?:\b|(?=\d))(?:${NUMBER})[^\w%°]*$`);
const NUMBER_WORD_LINE_PATTERN = new RegExp(`^(?:${NUMBER_WORDS_SOURCE})$`);
const CAPTION_PATTERN = new RegExp(
  String.raw`^\W*(?:aged?\W*$|(?:aged?\W*)?(?:${YEARS})\W*(?:$|old|in|d.?age))`,
);

const MATURATION_PREFIX = /\bage|aged|matur|guaranteed/;
const MATURATION_SUFFIX =
  /^\W*(old|of ?age|d.?age|alt|in ?(oak|wood|cask|barrel)|kentucky|straight|single|blended)/;
/** A history, a legal drinking age or the upper end of a range. */
const UNRELATED_PATTERN =
  /years ?ago|anniversar|celebrat|must ?be|drink|up ?to|under ?\d|\d ?(-|to) ?\d+ ?y/;
const YEAR_PATTERN = /(?<!\d)(?:19|20)\d\d(?!\d)/g;
const MINIMUM_PATTERN = /at ?least|minimum|over|less ?than/;
const NUMBERING_PATTERN = /\bno\b|n°|#|batch|edition|release|chapter|series|bottle\b|cask$|barrel$/;

const MAX_BARE_STATEMENT_LENGTH = 28;
const MIN_NUMERAL_PROMINENCE = 0.5;
const COMMON_AGES = [10, 12, 14, 15, 16, 17, 18, 21, 25];

function findStatements(line: LabelLine): ScoredFinding<number>[] {
  const { text, prominence } = line;
  if (UNRELATED_PATTERN.test(text)) return [];
  const captionedNumber = CAPTION_FIRST_PATTERN.exec(text)?.[1];
  if (captionedNumber)
    return [{ value: parseWholeNumber(captionedNumber), lines: [line], score: prominence + 1 }];

  return Array.from(text.matchAll(STATEMENT_PATTERN)).flatMap(({ 0: statement, index }) => {
    const isMaturation =
      MATURATION_PREFIX.test(text.slice(0, index)) ||
      MATURATION_SUFFIX.test(text.slice(index + statement.length));
    if (!isMaturation && text.length > MAX_BARE_STATEMENT_LENGTH) return [];
    // The age of this cask outranks the minimum age of the whole range.
    const isExact = isMaturation && !MINIMUM_PATTERN.test(text);
    return {
      value: parseWholeNumber(statement),
      lines: [line],
      score: prominence + Number(isExact),
    };
  });
}

function findSplitStatements(lines: readonly LabelLine[]): ScoredFinding<number>[] {
  return findCaptionedValues(lines, CAPTION_PATTERN, /\w/).flatMap(
    ({ caption, line, direction, distance }) => {
      // "YEARS OLD" continues the line before it, whatever precedes the number there.
      const isContinued = ["left", "above"].includes(direction) && caption.text.endsWith("old");
      const pattern = isContinued ? FINAL_NUMBER_PATTERN : NUMBER_LINE_PATTERN;
      const text = pattern.exec(correctNumberWord(line.text))?.[0];
      if (!text) return [];
      return {
        value: parseWholeNumber(text),
        lines: [caption, line],
        score: line.prominence + 1 / (1 + distance),
      };
    },
  );
}

function isBareNumber({ text, prominence }: LabelLine): boolean {
  return (
    NUMBER_WORD_LINE_PATTERN.test(text) ||
    (/^[1-5]\d$/.test(text) && prominence >= MIN_NUMERAL_PROMINENCE)
  );
}

function followsNumberingCaption(line: LabelLine, lines: readonly LabelLine[]): boolean {
  return findNeighbors(line, lines)
    .filter(({ direction }) => direction === "left" || direction === "above")
    .some((neighbor) => NUMBERING_PATTERN.test(neighbor.line.text));
}

/** Finds a number without a caption, if it is a common age or fits the label's dates. */
function findBareAge(lines: readonly LabelLine[]): Finding<number> | undefined {
  const years = lines.flatMap(({ text }) => text.match(YEAR_PATTERN) ?? []).map(Number);
  const yearSpans = years.map((year) => Math.max(...years) - year);
  const likelyAges = [...COMMON_AGES, ...yearSpans, ...yearSpans.map((span) => span - 1)];
  const numeral = lines.find(
    (line) =>
      isBareNumber(line) &&
      likelyAges.includes(parseWholeNumber(line.text)) &&
      !followsNumberingCaption(line, lines),
  );
  return numeral && { value: parseWholeNumber(numeral.text), lines: [numeral] };
}

export function findAge(lines: readonly LabelLine[]): Finding<number> | undefined {
  const [statement] = sortByScore([
    ...lines.flatMap(findStatements),
    ...findSplitStatements(lines),
  ]);
  return statement ?? findBareAge(lines);
}
