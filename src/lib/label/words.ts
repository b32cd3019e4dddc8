import getEditDistance from "leven";

import { capitalizeText } from "@/lib/format/text";

import { NUMBER_WORDS } from "./number-words";
import vocabulary from "./vocabulary.json";

/** Words that appear on many labels and identify no bottle. */
const GENERIC_WORDS = new Set([...vocabulary.genericWords, ...NUMBER_WORDS]);
const KNOWN_WORDS = new Set([...GENERIC_WORDS, ...vocabulary.descriptiveWords]);
const LOWER_CASE_WORDS = new Set(["and", "for", "in", "of", "the"]);

/** A shorter word is one edit away from too many other words. */
const MIN_CORRECTABLE_LENGTH = 7;
const CORRECTIONS = [...KNOWN_WORDS].filter((word) => word.length > 3);

/** Parts by which a generic word is still recognized after a bad misreading. */
const GENERIC_FRAGMENT_PATTERN =
  /scot[cgl]|[cs]otch|^sing$|otla|whis[kh]|hisk|sing[li]|^i?ngle|strai|dist[il]|tille|bott?[li]|kentu|ourb|produ|filter|matur|establ|ghland/;
const JOINED_WORD_PATTERN =
  /distillery|distilling|whiske?y|bourbon|reserve|edition|collection|^the(?=glen)/g;
const TOKEN_PATTERN = /[a-zà-ž]+(?:['’][a-z]+)?|\d+(?:\.\d+)?|&/g;

const ONSET =
  "(?:[bcfgp][hlr]?|ch[lr]|[dt][hrw]?|thr|k[hlnr]?|mh?|mc[b-z]?|s[chklmnpqtw]?|s[chpt][hlr]|w[hr]?|[hjlnqrvxz])";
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

function correctWord(token: string): string | undefined {
  return CORRECTIONS.find(
    (word) =>
      Math.abs(word.length - token.length) <= 1 &&
      getEditDistance(word, token) === 1 &&
      (word.length >= MIN_CORRECTABLE_LENGTH || !isPronounceable(token)),
  );
}

/** Corrects a misread known word, alone or joined to the end of another. */
function correctToken(token: string): string[] {
  const firstWord = CORRECTIONS.find((word) => token.startsWith(word));
  const secondWord = firstWord && correctWord(token.slice(firstWord.length));
  return firstWord && secondWord ? [firstWord, secondWord] : [correctWord(token) ?? token];
}

/** Splits `text` into lower-case words. Known words are separated if joined, and corrected. */
export function splitWords(text: string): string[] {
  const tokens = text.toLowerCase().replace(JOINED_WORD_PATTERN, " $& ").match(TOKEN_PATTERN) ?? [];
  return tokens.flatMap((token) => splitIntoKnownWords(token) ?? correctToken(token));
}

function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || GENERIC_FRAGMENT_PATTERN.test(word);
}

export function isKnownWord(word: string): boolean {
  return KNOWN_WORDS.has(word);
}

/** Returns whether `word` can tell one bottle from another. */
export function isDistinctiveWord(word: string): boolean {
  return /^\D{3}/.test(word) && !isGenericWord(word);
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
    .replace(/\bN(?:o | 0?)(?=\d)/, "No. ");
}
