import { type Producer, PRODUCERS } from "@/lib/constants/producers";

import { type ScoredFinding, sortByScore } from "./label-lines";
import { getProminence, type Passage } from "./passages";
import { findPhrases, indexPhrases, type PhraseMatch } from "./phrase-matching";
import vocabulary from "./vocabulary.json";

const INDEXED_PRODUCERS = indexPhrases(PRODUCERS);

export const MIN_HEADING_PROMINENCE = 0.5;
const MAX_OTHER_TEXT_LENGTH = 16;
const ADDRESS_PATTERN = /,|shire|scotland|isle ?of ?islay/;

const SCORES = { attribution: 0.3, heading: 0.3, perCharacter: 0.02, perEdit: -0.15 };

export type ProducerMention = ScoredFinding<Producer> & {
  /** Whether the label calls the producer its distillery. */
  isAttributed: boolean;
  /** Whether the name stands nearly alone on its line. */
  isStandalone: boolean;
  /** Whether the name is standalone and large. */
  isHeading: boolean;
  editCount: number;
};

function scoreMention({
  phrase,
  passage,
  prefix,
  suffix,
  editCount,
}: PhraseMatch<Producer>): ProducerMention {
  const prominence = getProminence(passage);
  const isAttributed =
    /distill(ed ?at|ery:)\W*(the ?)?$/.test(prefix) || /^s?\W*distil+[ei][rn]/.test(suffix);
  const otherText = prefix + suffix;
  const isStandalone =
    otherText.length <= MAX_OTHER_TEXT_LENGTH && !ADDRESS_PATTERN.test(otherText);
  const isHeading = isStandalone && prominence >= MIN_HEADING_PROMINENCE;
  const score =
    prominence +
    (isAttributed ? SCORES.attribution : 0) +
    (isHeading ? SCORES.heading : 0) +
    phrase.name.length * SCORES.perCharacter +
    editCount * SCORES.perEdit;
  return {
    value: phrase,
    lines: passage.lines,
    score,
    isAttributed,
    isStandalone,
    isHeading,
    editCount,
  };
}

/** Returns the mentions of bundled producers, the most likely first. */
export function findProducers(passages: readonly Passage[]): ProducerMention[] {
  const mentions = findPhrases(INDEXED_PRODUCERS, passages).map(scoreMention);
  // In small print, a name that is also a town or a word is part of an address or a sentence.
  return sortByScore(mentions).filter(
    ({ value, isAttributed, isHeading }) =>
      isAttributed || isHeading || !vocabulary.ambiguousNames.includes(value.name),
  );
}
