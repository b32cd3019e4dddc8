import getEditDistance from "leven";

import type { Finding, LabelLine } from "./label-lines";
import { getMatchKey } from "./phrase-matching";

export type NamePart = Finding<string>;

/** Returns whether `text` is a part or a misreading of `otherText`. */
export function isRepetition(text: string, otherText: string): boolean {
  const [key, otherKey] = [getMatchKey(text), getMatchKey(otherText)];
  return otherKey.includes(key) || getEditDistance(key, otherKey) < otherKey.length / 2;
}

export function removeRepetitions<TPart extends NamePart>(parts: readonly TPart[]): TPart[] {
  return parts.filter(
    ({ value }, index) =>
      !parts
        .slice(0, index)
        .some((earlier) => isRepetition(value, earlier.value) || value.includes(earlier.value)),
  );
}

export function shareLine(first: Finding<unknown>, second: Finding<unknown>): boolean {
  return first.lines.some((line) => second.lines.includes(line));
}

export function sortInReadingOrder(
  parts: readonly NamePart[],
  lines: readonly LabelLine[],
): NamePart[] {
  return lines.flatMap((line) => parts.filter((part) => part.lines[0] === line));
}
