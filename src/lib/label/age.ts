import { type Finding, type LabelLine, type ScoredFinding, sortByScore } from "./label-lines";
import { findCaptionedValues, findNeighbors } from "./neighbors";
import { correctNumberWord, NUMBER_WORDS_SOURCE, parseWholeNumber } from "./number-words";

const NUMBER = String.raw`(?<!\d[.,]?)[1-9]\d?(?![.,]?\d)|${NUMBER_WORDS_SOURCE}`;
const YEARS = String.raw`years?|[yv]e?.rs|yea.s|yrs?|y\.?o\b|ans\b|jahre|anos|anni\b|年`;

const STATEMENT_PATTERN = new RegExp(
  String.raw`(${NUMBER})[\s·•-]*(?:(?:long|full|glorious) ?)?(?:${YEARS})`,
  "g",
);
const CAPTION_FIRST_PATTERN = new RegExp(String.raw`(?:\baged?|^years)\W*(${NUMBER})(?: ?old)?$`);
const NUMBER_LINE_PATTERN = new RegExp(String.raw`^(?:aged)?\W*(?:${NUMBER})[^\w%°]*$`);
const CAPTION_PATTERN = new RegExp(
  String.raw`^\W*(?:aged?\W*$|(?:aged?\W*)?(?:${YEARS})\W*(?:$|old|in|d.?age))`,
);

const MATURATION_PREFIX = /\bage|aged|matur|guaranteed/;
const MATURATION_SUFFIX = /^\W*(old|of ?age|d.?age|alt|in ?(oak|wood|cask|barrel))/;
/** A history, a legal drinking age or the upper end of a range. */
const UNRELATED_PATTERN =
  /years ?ago|anniversar|celebrat|must ?be|drink|under ?\d|\d ?(-|to) ?\d+ ?y/;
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
    ({ caption, line, distance }) => {
      const text = correctNumberWord(line.text);
      if (!NUMBER_LINE_PATTERN.test(text)) return [];
      return {
        value: parseWholeNumber(text),
        lines: [caption, line],
        score: line.prominence + 1 / (1 + distance),
      };
    },
  );
}

/** Finds a large numeral whose caption is lost, if it is a common age or fits the label's dates. */
function findBareNumeral(lines: readonly LabelLine[]): Finding<number> | undefined {
  const years = lines.flatMap(({ text }) => text.match(YEAR_PATTERN) ?? []).map(Number);
  const yearSpans = years.map((year) => Math.max(...years) - year);
  const likelyAges = [...COMMON_AGES, ...yearSpans, ...yearSpans.map((span) => span - 1)];
  const numeral = lines.find(
    (line) =>
      /^[1-5]\d$/.test(line.text) &&
      likelyAges.includes(Number(line.text)) &&
      line.prominence >= MIN_NUMERAL_PROMINENCE &&
      !findNeighbors(line, lines).some((neighbor) => NUMBERING_PATTERN.test(neighbor.line.text)),
  );
  return numeral && { value: Number(numeral.text), lines: [numeral] };
}

export function findAge(lines: readonly LabelLine[]): Finding<number> | undefined {
  const [statement] = sortByScore([
    ...lines.flatMap(findStatements),
    ...findSplitStatements(lines),
  ]);
  return statement ?? findBareNumeral(lines);
}
