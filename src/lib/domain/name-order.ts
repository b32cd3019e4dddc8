import { normalizeText } from "@/lib/format/text";

type NamedRecord = { id: string; name: string };

const PADDED_DIGIT_COUNT = 8;
/** Sorts before every character of a name. */
const KEY_SEPARATOR = "\0";
/** Digits, accents and punctuation: the parts of a lower-case name that do not sort as they are. */
const SPECIAL_TEXT_PATTERN = /[^a-z ]+/g;

function normalizeSpecialText(text: string): string {
  return normalizeText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, "0"));
}

/**
 * Returns the indexes of `records` in the order of sortByName. It sorts string keys without a
 * comparator, because localeCompare can take seconds per thousand names on Android.
 */
export function getNameOrder(records: readonly NamedRecord[]): number[] {
  const replacements = new Map<string, string>();

  function getReplacement(text: string): string {
    const replacement = replacements.get(text) ?? normalizeSpecialText(text);
    replacements.set(text, replacement);
    return replacement;
  }

  return records
    .map(({ id, name }, index) => {
      const nameKey = name.toLowerCase().replace(SPECIAL_TEXT_PATTERN, getReplacement);
      return nameKey + KEY_SEPARATOR + id + KEY_SEPARATOR + index;
    })
    .sort()
    .map((key) => Number(key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1)));
}

export function applyOrder<TRecord>(
  records: readonly TRecord[],
  order: readonly number[],
): TRecord[] {
  return order.map((index) => records[index]).filter((record) => record !== undefined);
}

/** Sorts without regard to case or accents, with "8" before "10". The id breaks a tie. */
export function sortByName<TRecord extends NamedRecord>(records: readonly TRecord[]): TRecord[] {
  return applyOrder(records, getNameOrder(records));
}
