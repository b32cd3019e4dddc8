import { normalizeText } from "@/lib/format/text";

import {
  findApproximateRange,
  type MatchRange,
  MIN_UNIQUE_LENGTH,
  splitKey,
} from "./approximate-search";
import type { Passage } from "./passages";
import { isDistinctiveWord, isKnownWord, splitWords } from "./words";

const MIN_LENGTH_PER_LINE = 2;
const CONFUSABLE_CHARACTERS: Record<string, string> = {
  0: "o",
  1: "i",
  l: "i",
  5: "s",
  8: "b",
  g: "c",
};

/** `prefix` and `suffix` are the text of the passage around the phrase. */
export type PhraseMatch<TPhrase> = {
  phrase: TPhrase;
  passage: Passage;
  prefix: string;
  suffix: string;
  editCount: number;
};

type IndexedPhrase<TPhrase> = { phrase: TPhrase; key: string; segments: string[] };

function compactText(text: string): string {
  return normalizeText(text).replace(/[^a-z\d]/g, "");
}

/** Keeps only letters and digits, and maps characters that look alike to one of them. */
export function getMatchKey(text: string): string {
  return compactText(text).replace(
    /[01l58g]/g,
    (character) => CONFUSABLE_CHARACTERS[character] ?? character,
  );
}

/** `start` and `end` index the match key of `text`, which has no spaces or punctuation. */
function getSurroundingText(
  text: string,
  { start, end }: MatchRange,
): { prefix: string; suffix: string } {
  const offsets = Array.from(text.matchAll(/[a-z\d]/g), ({ index }) => index);
  return { prefix: text.slice(0, offsets[start]), suffix: text.slice((offsets[end - 1] ?? 0) + 1) };
}

/** A match within one line of a pair repeats the match in that line's own passage. */
function usesEveryLine({ passage, prefix, suffix }: PhraseMatch<unknown>): boolean {
  const [firstLine, secondLine] = passage.lines;
  if (!firstLine || !secondLine) return true;
  return (
    firstLine.text.length - prefix.length >= MIN_LENGTH_PER_LINE &&
    secondLine.text.length - suffix.length >= MIN_LENGTH_PER_LINE
  );
}

/** Returns whether `text` reads as ordinary words or an address, and so is no misread name. */
function isOrdinaryText(text: string): boolean {
  return (
    text.includes(",") ||
    text.split(" ").every(isKnownWord) ||
    !splitWords(text).some(isDistinctiveWord)
  );
}

/** Rejects "Dingle" in "single malt", and "Arran" in "warranty". */
function isCredible({
  phrase,
  passage,
  prefix,
  suffix,
  editCount,
}: PhraseMatch<{ name: string }>): boolean {
  const matchedText = passage.text.slice(prefix.length, passage.text.length - suffix.length);
  const isLiteral = compactText(matchedText) === compactText(phrase.name);
  const joinedPrefix = /[a-z]*$/.exec(prefix)?.[0] ?? "";
  const joinedSuffix = /^[a-z]*/.exec(suffix)?.[0] ?? "";
  const wholeWords = joinedPrefix + matchedText + joinedSuffix;
  if (!isLiteral && [matchedText, wholeWords].some(isOrdinaryText)) return false;
  if (compactText(phrase.name).length - 2 * editCount >= MIN_UNIQUE_LENGTH) return true;
  return splitWords(`${joinedPrefix} ${joinedSuffix}`).every(
    (word) => word === "s" || (word.length > 1 && isKnownWord(word)),
  );
}

/** Prepares `phrases` for findPhrases. */
export function indexPhrases<TPhrase extends { name: string }>(
  phrases: readonly TPhrase[],
): IndexedPhrase<TPhrase>[] {
  return phrases.map((phrase) => {
    const key = getMatchKey(phrase.name);
    return { phrase, key, segments: splitKey(key) };
  });
}

/** Finds the names of `phrases` in `passages`, ignoring spaces and tolerating misreadings. */
export function findPhrases<TPhrase extends { name: string }>(
  phrases: readonly IndexedPhrase<TPhrase>[],
  passages: readonly Passage[],
): PhraseMatch<TPhrase>[] {
  const keyedPassages = passages.map((passage) => ({
    passage,
    textKey: getMatchKey(passage.text),
  }));
  const labelKey = keyedPassages.map(({ textKey }) => textKey).join();
  const matches: PhraseMatch<TPhrase>[] = [];

  for (const { phrase, key, segments } of phrases) {
    if (!segments.some((segment) => labelKey.includes(segment))) continue;
    for (const { passage, textKey } of keyedPassages) {
      const range = findApproximateRange(key, segments, textKey);
      if (!range) continue;
      matches.push({
        phrase,
        passage,
        editCount: range.editCount,
        ...getSurroundingText(passage.text, range),
      });
    }
  }
  return matches.filter(usesEveryLine).filter(isCredible);
}
