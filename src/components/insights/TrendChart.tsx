import { selectionAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { getAdjustableProps } from "@/components/adjustable-props";
import { useFormatters } from "@/hooks/use-formatters";
import type { TrendPoint } from "@/lib/domain/value-trend";
import { formatMonth } from "@/lib/format/months";
import { spacing } from "@/styles/tokens";

import { calculateTrendGeometry } from "./trend-geometry";
import { AmountAxis, MonthAxis } from "./TrendAxes";
import { TrendPlot } from "./TrendPlot";

type TrendChartProps = {
  points: readonly TrendPoint[];
  /** One of `points`. */
  selectedPoint: TrendPoint;
  /** Called with undefined when the touch turns out to be a scroll. */
  onSelectMonth: (month: string | undefined) => void;
};

/** A touch selects a month. For a screen reader the chart is a slider that speaks each month. */
export function TrendChart({ points, selectedPoint, onSelectMonth }: TrendChartProps): ReactNode {
  const { formatMoney } = useFormatters();
  const [width, setWidth] = useState(0);
  const amounts = points.map(({ amount }) => amount);
  const geometry = calculateTrendGeometry(amounts, width);
  const selectedIndex = points.indexOf(selectedPoint);

  function selectIndex(index: number): void {
    const point = points[index];
    if (!point || point === selectedPoint) return;
    void selectionAsync();
    onSelectMonth(point.month);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(geometry.findNearestIndex(nativeEvent.locationX));
  }

  return (
    <View style={styles.chart}>
      <AmountAxis geometry={geometry} currency={selectedPoint.currency} />
      <View
        {...getAdjustableProps((direction) => selectIndex(selectedIndex + direction))}
        aria-label={`Value trend in ${selectedPoint.currency}, by month`}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${formatMonth(selectedPoint.month, "MMMM yyyy")}: ${formatMoney(selectedPoint)}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderTerminate={() => onSelectMonth(undefined)}
        style={styles.plot}
      >
        <TrendPlot geometry={geometry} width={width} markerIndex={selectedIndex} />
        <MonthAxis geometry={geometry} points={points} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm },
  // With "box-only", locationX is relative to the plot and never to one of its children.
  plot: { flex: 1, pointerEvents: "box-only" },
});
