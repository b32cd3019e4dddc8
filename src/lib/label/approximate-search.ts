import getEditDistance from "leven";

import { sortByScore } from "./label-lines";

const CHARACTERS_PER_EDIT = 5;
const MAX_EDIT_COUNT = 2;
const MIN_VISIBLE_FRACTION = 0.7;

/** This many correct characters identify a name that is cut off or joined to other words. */
export const MIN_UNIQUE_LENGTH = 7;

export type MatchRange = { start: number; end: number; editCount: number };

/** Splits `key` into one segment more than its allowed edits, so that one survives any of them. */
export function splitKey(key: string): string[] {
  const count = Math.min(MAX_EDIT_COUNT + 1, Math.ceil(key.length / CHARACTERS_PER_EDIT));
  return Array.from({ length: count }, (_, index) =>
    key.slice((index * key.length) / count, ((index + 1) * key.length) / count),
  );
}

/** Returns the range of `textKey` that is closest to `key`, starting near `estimatedStart`. */
function findClosestRange(
  key: string,
  textKey: string,
  estimatedStart: number,
  maxEditCount: number,
): MatchRange | undefined {
  // An edit also shifts the estimated range by at most one character, which doubles its cost.
  const estimatedText = textKey.slice(Math.max(0, estimatedStart), estimatedStart + key.length);
  if (getEditDistance(key, estimatedText) > 2 * maxEditCount) return undefined;

  const ranges: (MatchRange & { score: number })[] = [];
  const lastEnd = Math.min(textKey.length, estimatedStart + key.length + maxEditCount);
  for (
    let start = Math.max(0, estimatedStart - maxEditCount);
    start <= estimatedStart + maxEditCount;
    start += 1
  ) {
    for (let end = start + key.length - maxEditCount; end <= lastEnd; end += 1) {
      const editCount = getEditDistance(key, textKey.slice(start, end));
      // Of equally close ranges, the one as long as the key includes the misread character.
      const score = -2 * editCount + Number(end - start === key.length);
      if (editCount <= maxEditCount) ranges.push({ start, end, editCount, score });
    }
  }
  return sortByScore(ranges)[0];
}

/** Finds a name whose start or end is hidden by the curve of the bottle. */
function findClippedRange(
  key: string,
  textKey: string,
  estimatedStart: number,
): MatchRange | undefined {
  const start = Math.max(0, estimatedStart);
  const end = Math.min(textKey.length, estimatedStart + key.length);
  const isMatch =
    end - start >= Math.max(MIN_UNIQUE_LENGTH, key.length * MIN_VISIBLE_FRACTION) &&
    key.includes(textKey.slice(start, end));
  return isMatch ? { start, end, editCount: MAX_EDIT_COUNT } : undefined;
}

/** Locates `key` in `textKey`, allowing a few edits. `segments` is the result of splitKey(key). */
export function findApproximateRange(
  key: string,
  segments: readonly string[],
  textKey: string,
): MatchRange | undefined {
  for (const segment of segments) {
    if (!textKey.includes(segment)) continue;
    const estimatedStart = textKey.indexOf(segment) - key.indexOf(segment);
    const range =
      findClosestRange(key, textKey, estimatedStart, segments.length - 1) ??
      findClippedRange(key, textKey, estimatedStart);
    if (range) return range;
  }
  return undefined;
}
