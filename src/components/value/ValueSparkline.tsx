import { scaleLinear } from "d3-scale";
import { area, curveStepAfter, line } from "d3-shape";
import { type ReactNode, useId } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { AreaGradient } from "@/components/artwork/AreaGradient";
import { parseCalendarDate } from "@/lib/format/dates";
import type { ValueEntry } from "@/lib/schemas/bottle-records";
import { useColors } from "@/styles/theme";

const WIDTH = 140;
const HEIGHT = 50;
const MARKER_RADIUS = 4;
const LOWEST_VALUE_Y = 32;
/** The latest value still applies, so its step runs from here to the marker. */
const LATEST_VALUE_X = 108;

function getChartPoints(entries: readonly ValueEntry[]): [number, number][] {
  const getTime = ({ recordedAt }: ValueEntry): number => parseCalendarDate(recordedAt).getTime();
  const times = entries.map(getTime);
  const amounts = entries.map(({ amount }) => amount);
  const scaleX = scaleLinear([Math.min(...times), Math.max(...times)], [0, LATEST_VALUE_X]);
  const scaleY = scaleLinear(
    [Math.min(...amounts), Math.max(...amounts)],
    [LOWEST_VALUE_Y, MARKER_RADIUS],
  );
  return entries.map((entry) => [scaleX(getTime(entry)), scaleY(entry.amount)]);
}

/** A decorative step chart of `entries`, which are oldest first and in one currency. */
export function ValueSparkline({ entries }: { entries: readonly ValueEntry[] }): ReactNode {
  const { fillIndicator } = useColors();
  const gradientId = useId();
  const points = getChartPoints(entries);
  const lastPoint = points.at(-1);
  if (!lastPoint || points.every(([x]) => x === lastPoint[0])) return null;

  const markerPoint: [number, number] = [WIDTH - MARKER_RADIUS, lastPoint[1]];
  const areaPath = area().y0(HEIGHT).curve(curveStepAfter)([...points, markerPoint]) ?? "";
  const linePath = line().curve(curveStepAfter)([...points, markerPoint]) ?? "";
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <AreaGradient id={gradientId} color={fillIndicator} />
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={fillIndicator}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={markerPoint[0]} cy={markerPoint[1]} r={MARKER_RADIUS} fill={fillIndicator} />
    </Svg>
  );
}
