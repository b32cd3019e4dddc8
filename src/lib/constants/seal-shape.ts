const LOBE_COUNT = 12;
const POINT_COUNT = 144;
const CENTER = 50;
const MEAN_RADIUS = 46;
const LOBE_AMPLITUDE = 2.2;

function getSealPoint(pointIndex: number): string {
  const angle = (2 * Math.PI * pointIndex) / POINT_COUNT;
  const radius = MEAN_RADIUS + LOBE_AMPLITUDE * Math.cos(LOBE_COUNT * angle);
  const x = CENTER + radius * Math.cos(angle);
  const y = CENTER + radius * Math.sin(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const sealPoints = Array.from({ length: POINT_COUNT }, (_, index) => getSealPoint(index));

/** The outline of the wax seal in a 100 × 100 view box. */
export const SEAL_PATH = `M${sealPoints.join("L")}z`;
