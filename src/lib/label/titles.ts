import { type LabelLine, type ScoredFinding, sortByScore } from "./label-lines";
import { shareLine } from "./name-parts";
import { getProminence, type Passage } from "./passages";
import { findPhrases, indexPhrases } from "./phrase-matching";
import { getTitleWords, isSentencePart, isTitleNumber } from "./title-words";
import vocabulary from "./vocabulary.json";
import { formatTitle, isDistinctiveWord, isKnownWord } from "./words";

/** A "style", such as Small Batch, is listed too, but many brands share it. */
type TitleKind = "listed" | "style" | "number" | "knownWords" | "unknownWords";

/** Text that may be part of a bottle's name. */
export type Title = ScoredFinding<string> & { kind: TitleKind };

type UnscoredTitle = Omit<Title, "score">;

const LISTED_TITLES = indexPhrases<{ name: string; kind: TitleKind }>([
  ...vocabulary.expressions.map((name) => ({ name, kind: "listed" as const })),
  ...vocabulary.bottlers.map((name) => ({ name, kind: "listed" as const })),
  ...vocabulary.styles.map((name) => ({ name, kind: "style" as const })),
]);

/** Relative to the median line. A title's score is the amount by which it exceeds its minimum. */
const MIN_SIZES: Record<TitleKind, number> = {
  listed: 0.5,
  style: 0.7,
  number: 1,
  knownWords: 0.85,
  unknownWords: 1,
};

/** The rest of the line, relative to the length of the listed title. */
const MAX_OTHER_TEXT_RATIO = 2;
/** The text around a listed title in a credit, a web address or a description of the cask. */
const DESCRIPTION_PREFIX_PATTERN = /(\bby|\bin|\bnew|with|www)\W*$|aged ?i|matured|,/;
const DESCRIPTION_SUFFIX_PATTERN = /ltd|\.com|^ ?(casks|barrels|staves|cask ?matured)/;

function getMedianProminence(lines: readonly LabelLine[]): number {
  const values = lines.map(({ prominence }) => prominence).sort((first, second) => first - second);
  return values[Math.floor((values.length - 1) / 2)] || 1;
}

function findListedTitles(passages: readonly Passage[]): UnscoredTitle[] {
  return findPhrases(LISTED_TITLES, passages)
    .filter(
      ({ phrase, passage, prefix, suffix }) =>
        (prefix + suffix).length <= phrase.name.length * MAX_OTHER_TEXT_RATIO &&
        !DESCRIPTION_PREFIX_PATTERN.test(prefix) &&
        !DESCRIPTION_SUFFIX_PATTERN.test(suffix) &&
        (prefix + suffix === "" || !passage.lines.some(isSentencePart)),
    )
    .sort(
      (first, second) =>
        first.editCount - second.editCount || second.phrase.name.length - first.phrase.name.length,
    )
    .map(({ phrase, passage }) => ({
      value: phrase.name,
      kind: phrase.kind,
      lines: passage.lines,
    }));
}

function readTitle(passage: Passage, lines: readonly LabelLine[]): UnscoredTitle | undefined {
  if (isTitleNumber(passage, lines))
    return { value: passage.text, kind: "number", lines: passage.lines };
  const words = getTitleWords(passage, lines);
  if (words.length === 0) return undefined;
  const kind = words.filter(isDistinctiveWord).every(isKnownWord) ? "knownWords" : "unknownWords";
  return { value: formatTitle(words), kind, lines: passage.lines };
}

/** Returns the titles of a label, the best first. */
export function findTitles(lines: readonly LabelLine[], passages: readonly Passage[]): Title[] {
  const titles = findListedTitles(passages);
  const longestFirst = [...passages].sort(
    (first, second) => second.lines.length - first.lines.length,
  );
  for (const passage of longestFirst) {
    const title = readTitle(passage, lines);
    if (title && !titles.some((other) => shareLine(title, other))) titles.push(title);
  }

  const medianProminence = getMedianProminence(lines);
  const scoredTitles = titles.map((title) => ({
    ...title,
    score: getProminence(title) / medianProminence - MIN_SIZES[title.kind],
  }));
  return sortByScore(scoredTitles).filter(({ score }) => score >= 0);
}
