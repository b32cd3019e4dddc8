import getEditDistance from "leven";

const UNITS = "one two three four five six seven eight nine".split(" ");
const TEENS =
  "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" ");
const TENS = "twenty thirty forty fifty".split(" ");

/** Longer words come first, so that "sixteen" is not read as "six". */
const VALUES_BY_WORD = new Map([
  ...TENS.map((word, index) => [word, 20 + index * 10] as const),
  ...TEENS.map((word, index) => [word, 10 + index] as const),
  ...UNITS.map((word, index) => [word, 1 + index] as const),
]);

export const NUMBER_WORDS = [...VALUES_BY_WORD.keys()];

/** The source of a pattern for a number from 1 to 59 in words. */
export const NUMBER_WORDS_SOURCE = `(?:${TENS.join("|")})[ -]?(?:${UNITS.join("|")})|${NUMBER_WORDS.join("|")}`;

const TOKEN_PATTERN = new RegExp(String.raw`\d+|${NUMBER_WORDS.join("|")}`, "g");
const SPELLINGS = [...NUMBER_WORDS, ...TENS.flatMap((tens) => UNITS.map((unit) => tens + unit))];
const CHARACTERS_PER_EDIT = 4;
const MIN_CORRECTABLE_LENGTH = 6;

/** Reads "21" or "twenty-one". */
export function parseWholeNumber(text: string): number {
  const tokens: string[] = text.match(TOKEN_PATTERN) ?? [];
  return tokens.reduce((sum, token) => sum + (VALUES_BY_WORD.get(token) ?? Number(token)), 0);
}

/** Returns the one number in words that is close to `text`, or else `text`. */
export function correctNumberWord(text: string): string {
  const [spelling = text, ...otherSpellings] = SPELLINGS.filter(
    (word) =>
      word.length >= MIN_CORRECTABLE_LENGTH &&
      getEditDistance(word, text) <= word.length / CHARACTERS_PER_EDIT,
  );
  return otherSpellings.length === 0 ? spelling : text;
}
