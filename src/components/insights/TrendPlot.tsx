import { area, line } from "d3-shape";
import { type ReactNode, useId } from "react";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { AreaGradient } from "@/components/artwork/AreaGradient";
import { useColors } from "@/styles/theme";

import { PLOT_HEIGHT, PLOT_INSET, type TrendGeometry } from "./trend-geometry";

const BASELINE_Y = PLOT_HEIGHT - PLOT_INSET;

type TrendPlotProps = { geometry: TrendGeometry; width: number; markerIndex: number };

/** The grid, line and marker of a trend, without labels. */
export function TrendPlot({ geometry, width, markerIndex }: TrendPlotProps): ReactNode {
  const { fillIndicator, outlineVariant, surface } = useColors();
  const gradientId = useId();
  const { coordinates, ticks } = geometry;
  const [markerX, markerY] = coordinates[markerIndex] ?? [];
  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      <AreaGradient id={gradientId} color={fillIndicator} />
      {ticks.map(({ amount, y }) => (
        <Line key={amount} x1={0} x2={width} y1={y} y2={y} stroke={outlineVariant} />
      ))}
      <Path d={area().y0(BASELINE_Y)(coordinates) ?? ""} fill={`url(#${gradientId})`} />
      <Path
        d={line()(coordinates) ?? ""}
        fill="none"
        stroke={fillIndicator}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Line
        x1={markerX}
        x2={markerX}
        y1={markerY}
        y2={BASELINE_Y}
        stroke={fillIndicator}
        strokeDasharray="2 4"
      />
      <Circle cx={markerX} cy={markerY} r={PLOT_INSET} fill={fillIndicator} fillOpacity={0.2} />
      <Circle
        cx={markerX}
        cy={markerY}
        r={5}
        fill={fillIndicator}
        stroke={surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
