import { normalizeText } from "@/lib/format/text";

type NamedRecord = { id: string; name: string };

const DIGITS_PATTERN = /\d+/g;
const PADDED_DIGIT_COUNT = 8;

function padDigits(digits: string): string {
  return digits.padStart(PADDED_DIGIT_COUNT, "0");
}

/** Keys compare by code unit, because localeCompare can take seconds per thousand on Android. */
function createSortKey({ id, name }: NamedRecord): string {
  return `${normalizeText(name).replace(DIGITS_PATTERN, padDigits)}\0${id}`;
}

/** Returns the indexes of `records` in the order of sortByName. */
export function getNameOrder(records: readonly NamedRecord[]): number[] {
  return records
    .map((record, index) => ({ key: createSortKey(record), index }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ index }) => index);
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
