import type { Frame } from "@/lib/services/label-reader";

/** The fraction of the viewport that the outlined lines fill. */
const TEXT_COVERAGE = 0.74;
const MAX_ZOOM = 3;

function measureRange(starts: number[], ends: number[]): { center: number; length: number } {
  const [start, end] = [Math.min(...starts), Math.max(...ends)];
  return { center: (start + end) / 2, length: end - start };
}

/** Centers `center` on one axis, without uncovering an edge that the photo can cover. */
function calculateOffset(center: number, photoLength: number): number {
  if (photoLength <= 1) return (1 - photoLength) / 2;
  return Math.min(0, Math.max(1 - photoLength, 0.5 - center * photoLength));
}

/** Returns the photo's frame, in fractions of the viewport, that zooms in on `textFrames`. */
export function calculatePhotoFrame(
  photoAspectRatio: number,
  viewportAspectRatio: number,
  textFrames: readonly Frame[],
): Frame {
  const frames = textFrames.length > 0 ? textFrames : [{ x: 0, y: 0, width: 1, height: 1 }];
  const rangeX = measureRange(
    frames.map(({ x }) => x),
    frames.map(({ x, width }) => x + width),
  );
  const rangeY = measureRange(
    frames.map(({ y }) => y),
    frames.map(({ y, height }) => y + height),
  );

  const heightPerWidth = viewportAspectRatio / photoAspectRatio;
  const containedWidth = Math.min(1, 1 / heightPerWidth);
  const zoomedWidth = TEXT_COVERAGE / Math.max(rangeX.length, rangeY.length * heightPerWidth);
  const width = Math.max(containedWidth, Math.min(MAX_ZOOM, zoomedWidth));
  const height = width * heightPerWidth;
  return {
    x: calculateOffset(rangeX.center, width),
    y: calculateOffset(rangeY.center, height),
    width,
    height,
  };
}
