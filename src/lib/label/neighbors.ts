import type { Frame } from "@/lib/services/label-reader";

import type { LabelLine } from "./label-lines";

export type Neighbor = {
  line: LabelLine;
  direction: "left" | "right" | "above" | "below";
  /** The gap between the two lines, in line heights. */
  distance: number;
  /** The vertical distance between their centers, as a fraction of the image. */
  offsetY: number;
};

type FramedNeighbor = Neighbor & { frame: Frame };

const MAX_ROW_DISTANCE = 8;
const MAX_COLUMN_DISTANCE = 2.5;
const CHARACTERS_PER_LINE_HEIGHT = 2;
/** In widths of the wider line. */
const MAX_CENTER_OFFSET = 0.15;
const MAX_EDGE_OFFSET = 0.02;

/** A negative gap is an overlap. */
function measureGapX(first: Frame, second: Frame): number {
  return Math.max(first.x, second.x) - Math.min(first.x + first.width, second.x + second.width);
}

function measureGapY(first: Frame, second: Frame): number {
  return Math.max(first.y, second.y) - Math.min(first.y + first.height, second.y + second.height);
}

function areInSameRow(first: Frame, second: Frame): boolean {
  return -measureGapY(first, second) > Math.min(first.height, second.height) / 2;
}

/** Returns whether two lines overlap horizontally. Lines without frames do. */
export function areInSameColumn(
  { source: first }: LabelLine,
  { source: second }: LabelLine,
): boolean {
  return !first.frame || !second.frame || measureGapX(first.frame, second.frame) < 0;
}

/** Returns whether two lines share their center or their left edge. Lines without frames do. */
export function areAligned({ source: first }: LabelLine, { source: second }: LabelLine): boolean {
  if (!first.frame || !second.frame) return true;
  const width = Math.max(first.frame.width, second.frame.width);
  const edgeOffset = first.frame.x - second.frame.x;
  const centerOffset = edgeOffset + (first.frame.width - second.frame.width) / 2;
  return (
    Math.abs(centerOffset) <= width * MAX_CENTER_OFFSET ||
    Math.abs(edgeOffset) <= width * MAX_EDGE_OFFSET
  );
}

/** Lines without frames keep their order. */
export function sortFromTop(lines: readonly LabelLine[]): LabelLine[] {
  return [...lines].sort(
    (first, second) => (first.source.frame?.y ?? 0) - (second.source.frame?.y ?? 0),
  );
}

function locateLine(origin: LabelLine, line: LabelLine): FramedNeighbor | undefined {
  const originFrame = origin.source.frame;
  const { frame } = line.source;
  if (!originFrame || !frame || line === origin) return undefined;
  const columnDistance = Math.max(0, measureGapY(originFrame, frame)) / originFrame.height;
  if (columnDistance > MAX_COLUMN_DISTANCE) return undefined;

  const gapX = measureGapX(originFrame, frame);
  const offsetY = Math.abs(frame.y - originFrame.y + (frame.height - originFrame.height) / 2);
  if (!areInSameRow(originFrame, frame)) {
    const direction = frame.y > originFrame.y ? "below" : "above";
    return gapX < 0 ? { line, frame, direction, distance: columnDistance, offsetY } : undefined;
  }
  // The two axes have different scales, so a horizontal gap is measured in characters.
  const characterWidth = originFrame.width / origin.text.length;
  const distance = Math.max(0, gapX) / characterWidth / CHARACTERS_PER_LINE_HEIGHT;
  const direction = frame.x > originFrame.x ? "right" : "left";
  return distance <= MAX_ROW_DISTANCE ? { line, frame, direction, distance, offsetY } : undefined;
}

function isBehind(neighbor: FramedNeighbor, other: FramedNeighbor): boolean {
  if (other.direction !== neighbor.direction || other.distance >= neighbor.distance) return false;
  return neighbor.direction === "left" || neighbor.direction === "right"
    ? measureGapX(neighbor.frame, other.frame) > -neighbor.frame.width / 2
    : !areInSameRow(neighbor.frame, other.frame);
}

/** Returns the lines next to `origin`, nearest first. Without frames, the order of `lines` decides. */
export function findNeighbors(origin: LabelLine, lines: readonly LabelLine[]): Neighbor[] {
  if (!origin.source.frame) {
    const index = lines.indexOf(origin);
    return (["below", "above"] as const).flatMap((direction) => {
      const line = lines[direction === "below" ? index + 1 : index - 1];
      return line ? { line, direction, distance: 0, offsetY: 0 } : [];
    });
  }
  const candidates = lines
    .map((line) => locateLine(origin, line))
    .filter((candidate) => candidate !== undefined);
  return candidates
    .filter((candidate) => !candidates.some((other) => isBehind(candidate, other)))
    .sort((first, second) => first.distance - second.distance);
}

/** Returns each pair of adjacent lines in which one matches each pattern. */
export function findCaptionedValues(
  lines: readonly LabelLine[],
  captionPattern: RegExp,
  valuePattern: RegExp,
): (Neighbor & { caption: LabelLine })[] {
  return lines
    .filter(({ text }) => captionPattern.test(text))
    .flatMap((caption) =>
      findNeighbors(caption, lines)
        .filter(({ line }) => valuePattern.test(line.text))
        .map((neighbor) => ({ ...neighbor, caption })),
    );
}
