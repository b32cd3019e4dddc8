import { normalizeText } from "@/lib/format/text";

/** A number such as "46.3", or else a run of characters other than spaces and punctuation. */
const WORD_PATTERN = /\d+(?:\.\d+)?|[^\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e\u3001\u3002]+/g;

/** The unit in "16yo", "16 y.o.", "16 yrs" and "16-year-old". */
const AGE_UNIT_PATTERN = /(\d)[\s-]*(?:years?|yrs?|y\.?o|y)(?:[\s-]*old)?\b/gi;

/** People add or omit these freely, as in "The Macallan" and "Gordon and MacPhail". */
const STOP_WORDS = new Set(["the", "and", "whisky", "whiskey"]);

/** Returns the words of `text` without case, accents or apostrophes. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

/** Returns the terms that a record must all match. An age is reduced to its number. */
export function parseQuery(query: string): string[] {
  const words = splitWords(query.replace(AGE_UNIT_PATTERN, "$1"));
  const terms = words.filter((word) => !STOP_WORDS.has(word));
  return terms.length > 0 ? terms : words;
}
