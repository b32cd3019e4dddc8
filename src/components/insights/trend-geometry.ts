import { scaleLinear } from "d3-scale";

export const PLOT_HEIGHT = 150;
/** Keeps the marker, and half of an axis label, inside the plot on every side. */
export const PLOT_INSET = 10;

const TICK_COUNT = 3;
/** Gives an axis to a trend that is zero throughout. */
const MIN_AXIS_AMOUNT = 10;

export type TrendGeometry = {
  /** One per amount. */
  coordinates: [number, number][];
  /** Evenly spaced from zero to the top of the plot. */
  ticks: { amount: number; y: number }[];
  findNearestIndex: (x: number) => number;
};

/** Lays `amounts` out at equal intervals across `width`. A single amount is centered. */
export function calculateTrendGeometry(amounts: readonly number[], width: number): TrendGeometry {
  const scaleX = scaleLinear([0, amounts.length - 1], [PLOT_INSET, width - PLOT_INSET]).clamp(true);
  const scaleY = scaleLinear(
    [0, Math.max(MIN_AXIS_AMOUNT, ...amounts)],
    [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
  ).nice(TICK_COUNT);
  return {
    coordinates: amounts.map((amount, index) => [scaleX(index), scaleY(amount)]),
    ticks: scaleY.ticks(TICK_COUNT).map((amount) => ({ amount, y: scaleY(amount) })),
    findNearestIndex: (x) => Math.round(scaleX.invert(x)),
  };
}
