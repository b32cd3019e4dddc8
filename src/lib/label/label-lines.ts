import { MAX_LINE_LENGTH } from "@/lib/constants/limits";
import { normalizeText } from "@/lib/format/text";
import type { RecognizedLine } from "@/lib/services/label-reader";

import { repairDigits } from "./digit-repair";

/** Bounds the work for a photo of something other than a label, such as a page of a book. */
const MAX_LINE_COUNT = 150;
const PROMINENCE_DECAY = 0.9;

export type LabelLine = {
  source: RecognizedLine;
  /** Lower case without accents, and with misread digits repaired. */
  text: string;
  /** The character size relative to the largest word. Without frames it falls line by line. */
  prominence: number;
};

/** A value, and the lines that it was read from. */
export type Finding<TValue> = { value: TValue; lines: LabelLine[] };

export type ScoredFinding<TValue> = Finding<TValue> & { score: number };

/** Uses the area per character, because curved or vertical text has a tall frame. */
function getCharacterSize({ text, frame }: RecognizedLine): number {
  return frame ? Math.sqrt(Math.abs(frame.width * frame.height) / text.length) : 0;
}

export function prepareLines(recognizedLines: readonly RecognizedLine[]): LabelLine[] {
  const sources = recognizedLines
    .filter(({ text }) => text.trim() !== "" && text.length <= MAX_LINE_LENGTH)
    .slice(0, MAX_LINE_COUNT);
  const wordLines = sources.filter(({ text }) => /[a-z]{4}/i.test(text));
  const largestSize = Math.max(0, ...wordLines.map(getCharacterSize));
  return sources.map((source, index) => ({
    source,
    text: repairDigits(normalizeText(source.text.normalize("NFKC")).replace(/\s+/g, " ").trim()),
    prominence:
      largestSize > 0 ? getCharacterSize(source) / largestSize : PROMINENCE_DECAY ** index,
  }));
}

/** Sorts from the highest score to the lowest. Ties keep their order. */
export function sortByScore<TCandidate extends { score: number }>(
  candidates: readonly TCandidate[],
): TCandidate[] {
  return [...candidates].sort((first, second) => second.score - first.score);
}
