import { type LabelLine, type ScoredFinding, sortByScore } from "./label-lines";
import { findNeighbors } from "./neighbors";
import { getProminence, type Passage } from "./passages";
import { findPhrases } from "./phrase-matching";
import { getTitleWords, LARGE_PROMINENCE } from "./title-words";
import vocabulary from "./vocabulary.json";
import { formatTitle, isDistinctiveWord, isKnownWord } from "./words";

const LISTED_TITLES = [...vocabulary.expressions, ...vocabulary.bottlers].map((name) => ({ name }));

/** A score is a line's size relative to the median line, plus these bonuses. */
const BONUSES = { listed: 0.6, knownWord: 0.4, position: 0.4, perEdit: -0.1 };
const MIN_SCORE = 1.25;
const MAX_OTHER_TEXT_LENGTH = 24;

/** In widths of the wider line. */
const MAX_CENTER_OFFSET = 0.15;
const MAX_EDGE_OFFSET = 0.02;

/** A title is "certain" if it is listed, large, a number or made of known words. */
export type Title = ScoredFinding<string> & { isCertain: boolean };

function getMedianProminence(lines: readonly LabelLine[]): number {
  const values = lines.map(({ prominence }) => prominence).sort((first, second) => first - second);
  return values[Math.floor((values.length - 1) / 2)] || 1;
}

/** Returns whether two lines share their center or their left edge. */
function areAligned({ source: { frame } }: LabelLine, other: LabelLine): boolean {
  const otherFrame = other.source.frame;
  if (!frame || !otherFrame) return true;
  const width = Math.max(frame.width, otherFrame.width);
  const edgeOffset = frame.x - otherFrame.x;
  const centerOffset = edgeOffset + (frame.width - otherFrame.width) / 2;
  return (
    Math.abs(centerOffset) <= width * MAX_CENTER_OFFSET ||
    Math.abs(edgeOffset) <= width * MAX_EDGE_OFFSET
  );
}

function findListedTitles(passages: readonly Passage[], medianProminence: number): Title[] {
  return findPhrases(LISTED_TITLES, passages)
    .filter(({ prefix, suffix }) => {
      const isCredit = /(\bby|\bin|with|www\.) ?$/.test(prefix) || /ltd|\.com|^ ?cask/.test(suffix);
      return !isCredit && (prefix + suffix).length <= MAX_OTHER_TEXT_LENGTH;
    })
    .map(({ phrase, passage, editCount }) => ({
      value: phrase.name,
      lines: passage.lines,
      score:
        getProminence(passage) / medianProminence + BONUSES.listed + editCount * BONUSES.perEdit,
      isCertain: true,
    }));
}

/** Returns the text that may name an expression, a series or an unlisted brand, the best first. */
export function findTitles(
  lines: readonly LabelLine[],
  passages: readonly Passage[],
  producerLines: readonly LabelLine[],
): Title[] {
  const medianProminence = getMedianProminence(lines);
  const listedTitles = findListedTitles(passages, medianProminence);
  const hasProducer = producerLines.length > 0;
  const likelyLines = hasProducer
    ? producerLines.flatMap((line) => findNeighbors(line, lines)).map(({ line }) => line)
    : lines.slice(0, 1);

  const otherTitles = lines.flatMap((line) => {
    if (listedTitles.some((title) => title.lines.includes(line))) return [];
    const words = getTitleWords(line, lines);
    const distinctiveWords = words.filter(isDistinctiveWord);
    const bonus =
      (distinctiveWords.some(isKnownWord) ? BONUSES.knownWord : 0) +
      (likelyLines.includes(line) ? BONUSES.position : 0);
    const isCertain = line.prominence >= LARGE_PROMINENCE || distinctiveWords.every(isKnownWord);
    // Small unknown words away from the producer's name are usually a misread seal or ornament.
    const isStray =
      hasProducer &&
      !isCertain &&
      bonus === 0 &&
      !producerLines.some((other) => areAligned(line, other));
    if (words.length === 0 || isStray) return [];

    const sizeScore = line.prominence * Math.max(1 / medianProminence, MIN_SCORE);
    return { value: formatTitle(words), lines: [line], score: sizeScore + bonus, isCertain };
  });

  return sortByScore([...listedTitles, ...otherTitles]).filter(({ score }) => score >= MIN_SCORE);
}
