import type { LabelLine } from "./label-lines";
import { findNeighbors } from "./neighbors";

/** One line, or two adjacent lines that may hold one phrase. */
export type Passage = { lines: LabelLine[]; text: string };

/** Returns each line alone, and then each line joined with the one to its right or below it. */
export function getPassages(lines: readonly LabelLine[]): Passage[] {
  const pairs = lines.flatMap((line) =>
    findNeighbors(line, lines)
      .filter(({ direction }) => direction === "right" || direction === "below")
      .map((neighbor) => [line, neighbor.line]),
  );
  return [...lines.map((line) => [line]), ...pairs].map((passageLines) => ({
    lines: passageLines,
    text: passageLines.map(({ text }) => text).join(" "),
  }));
}

export function getProminence({ lines }: Pick<Passage, "lines">): number {
  return lines.reduce((sum, line) => sum + line.prominence, 0) / lines.length;
}
