import getEditDistance from "leven";

import { capitalizeText } from "@/lib/format/text";

import { NUMBER_WORDS } from "./number-words";
import vocabulary from "./vocabulary.json";

/** Words that appear on many labels and identify no bottle. */
const GENERIC_WORDS = new Set([...vocabulary.genericWords, ...NUMBER_WORDS]);
/** Words that can be part of a title but are none alone, such as "edition" and "texas". */
const DEPENDENT_WORDS = new Set(vocabulary.dependentWords);
const KNOWN_WORDS = new Set([...GENERIC_WORDS, ...DEPENDENT_WORDS, ...vocabulary.descriptiveWords]);
const LOWER_CASE_WORDS = new Set(["a", "and", "for", "in", "of", "on", "the"]);

/** A shorter word is one edit away from too many other words. */
const MIN_CORRECTABLE_LENGTH = 7;
const CORRECTIONS = [...KNOWN_WORDS].filter((word) => word.length > 3);
const GENERIC_CORRECTIONS = CORRECTIONS.filter((word) => GENERIC_WORDS.has(word));
/** Up to this length, two descriptive words without a space are one name, such as "Blackwood". */
const MAX_COMPOUND_LENGTH = 10;

/** Parts by which a generic word is still recognized after a bad misreading. */
const GENERIC_FRAGMENT_PATTERN =
  /scot[cgl]|[cs]otch|otla|whis[kh]|hisk|sing[li]|^i?ngle|strai|dist[il]|tille|bott?[li]|kentu|ourb|produ|filter|matur|establ|ghland/;
const JOINED_WORD_PATTERN =
  /distillery|distilling|whiske?y|bourbon|reserve|edition|collection|^the(?=glen)/g;
/** Two initials, a word, a number or an ampersand. */
const TOKEN_PATTERN =
  /(?<![a-z.])(?:[a-z]\.){2}(?= ?[a-z]{3})|[a-zà-ž]+(?:['’][a-z]+)?|\d+(?:\.\d+)?|&/g;

const ONSET =
  "(?:[bcfgp][hlr]?|ch[lr]|[dt][hrw]?|thr|k[hlnr]?|mh?|mc[b-z]?|s[chklmnpqtvw]?|s[chpt][hlr]|w[hr]?|[hjlnqrvxz])";
const CODA =
  "(?:[lmnrw]?(?:[bcdfgkmnpstxz]|[cdgmpst]h|ck|ff|ght|[cfpstx]t|t?ch|s[kp]|tz)|[hlrw]|ll|r[lr]|hn|gn)s?";
const INITIAL_PATTERN = new RegExp(`^${ONSET}?$`);
const MEDIAL_PATTERN = new RegExp(`^(?:${CODA})?${ONSET}?$`);
const FINAL_PATTERN = new RegExp(`^(?:${CODA})?$`);

/** Returns the known words that spell `token`, or undefined if none do. */
function splitIntoKnownWords(token: string): string[] | undefined {
  const splitsByLength: (string[] | undefined)[] = [[]];
  for (let end = 1; end <= token.length; end += 1) {
    for (let start = 0; start < end && !splitsByLength[end]; start += 1) {
      const previousWords = splitsByLength[start];
      if (!previousWords) continue;
      const word = token.slice(start, end);
      if (KNOWN_WORDS.has(word)) splitsByLength[end] = [...previousWords, word];
    }
  }
  return splitsByLength[token.length];
}

function isOneEditApart(first: string, second: string): boolean {
  return Math.abs(first.length - second.length) <= 1 && getEditDistance(first, second) === 1;
}

function correctWord(token: string): string | undefined {
  return CORRECTIONS.find(
    (word) =>
      isOneEditApart(word, token) &&
      (word.length >= MIN_CORRECTABLE_LENGTH || !isPronounceable(token)),
  );
}

/** Corrects a misread known word, or a misread or clipped one joined to the end of another. */
function correctToken(token: string): string[] {
  const [firstWord] = CORRECTIONS.filter((word) => token.startsWith(word)).sort(
    (first, second) => second.length - first.length,
  );
  const rest = token.slice(firstWord?.length);
  const secondWord =
    firstWord && (correctWord(rest) ?? CORRECTIONS.find((word) => word.slice(0, -1) === rest));
  return firstWord && secondWord ? [firstWord, secondWord] : [correctWord(token) ?? token];
}

function splitToken(token: string): string[] {
  if (KNOWN_WORDS.has(token)) return [token];
  const words = splitIntoKnownWords(token) ?? correctToken(token);
  const isCompound =
    words.length > 1 && token.length <= MAX_COMPOUND_LENGTH && words.every(isDistinctiveWord);
  return isCompound ? [token] : words;
}

/** Splits `text` into lower-case words. Known words are separated if joined, and corrected. */
export function splitWords(text: string): string[] {
  const tokens = text
    .replace(/(?<=[a-z]{4})(?=[A-Z][a-z]{2})|(?<=\bThe)(?=[A-Z])/g, " ") // "HeronPoint"
    .toLowerCase()
    .replace(/(?<=[a-z])0(?=[a-z])/g, "o") // "HER0N"
    .replace(/(?<=[a-z])1(?=[a-z])/g, "i") // "PO1NT"
    .replace(JOINED_WORD_PATTERN, " $& ")
    .match(TOKEN_PATTERN);
  return tokens?.flatMap(splitToken) ?? [];
}

function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || GENERIC_FRAGMENT_PATTERN.test(word);
}

export function isKnownWord(word: string): boolean {
  return KNOWN_WORDS.has(word);
}

export function isDependentWord(word: string): boolean {
  return DEPENDENT_WORDS.has(word);
}

/** Returns whether an unknown `word` is a part of a generic word, or one edit away from one. */
export function isMisreadGenericWord(word: string): boolean {
  return (
    !isKnownWord(word) &&
    GENERIC_CORRECTIONS.some((generic) => generic.includes(word) || isOneEditApart(generic, word))
  );
}

/** Returns whether `word` can tell one bottle from another. */
export function isDistinctiveWord(word: string): boolean {
  return /^[^\d.]{3}/.test(word) && !isGenericWord(word);
}

/** Returns whether `word` can be pronounced. Misread ornaments and signatures rarely can. */
export function isPronounceable(word: string): boolean {
  const [initial = "", ...clusters] = word.replace(/['’]/, "").split(/[aeiouyà-ž]+/);
  const final = clusters.pop();
  return (
    final !== undefined &&
    INITIAL_PATTERN.test(initial) &&
    FINAL_PATTERN.test(final) &&
    clusters.every((cluster) => MEDIAL_PATTERN.test(cluster))
  );
}

export function formatTitle(words: readonly string[]): string {
  return words
    .map((word, index) => (index > 0 && LOWER_CASE_WORDS.has(word) ? word : capitalizeText(word)))
    .join(" ")
    .replace(/(?<=\b(?:[A-Z]\.|Mc|O'))[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/\bN(?:o | 0?)(?=\d)/, "No. ");
}
