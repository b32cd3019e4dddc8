import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useFormatters } from "@/hooks/use-formatters";
import type { TrendPoint } from "@/lib/domain/value-trend";
import { formatCompactMoney } from "@/lib/format/compact-money";
import { formatMonth } from "@/lib/format/months";
import { fontFamilies } from "@/styles/typography";

import { PLOT_HEIGHT, PLOT_INSET, type TrendGeometry } from "./trend-geometry";

const LABEL_HEIGHT = 2 * PLOT_INSET;
const MONTH_LABEL_WIDTH = 80;
const MIN_WIDTH_FOR_INNER_LABELS = 240;
const MAX_FULLY_LABELLED_POINT_COUNT = 6;
const MONTHS_PER_YEAR = 12;

/** Its size is capped, because the figure above the chart gives any month at full size. */
function AxisLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.label}>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

export function AmountAxis({
  geometry,
  currency,
}: {
  geometry: TrendGeometry;
  currency: string;
}): ReactNode {
  const formatters = useFormatters();
  return (
    <View aria-hidden style={styles.amountAxis}>
      {geometry.ticks.map(({ amount }) => (
        <AxisLabel key={amount}>{formatCompactMoney({ amount, currency }, formatters)}</AxisLabel>
      ))}
    </View>
  );
}

/** Returns the indexes to label between the first and the last: all if they are few, or else two. */
function getInnerLabelIndexes(pointCount: number): number[] {
  if (pointCount <= MAX_FULLY_LABELLED_POINT_COUNT) {
    return Array.from({ length: pointCount }, (_, index) => index).slice(1, -1);
  }
  return [1 / 3, 2 / 3].map((fraction) => Math.round(fraction * (pointCount - 1)));
}

type MonthAxisProps = { geometry: TrendGeometry; points: readonly TrendPoint[]; width: number };

export function MonthAxis({ geometry, points, width }: MonthAxisProps): ReactNode {
  const isNarrow = width / useWindowDimensions().fontScale < MIN_WIDTH_FOR_INNER_LABELS;
  const innerIndexes = isNarrow ? [] : getInnerLabelIndexes(points.length);
  const isSingleMonth = points.length === 1;
  const pattern = isSingleMonth || points.length > MONTHS_PER_YEAR ? "MMM yyyy" : "MMM";

  function renderLabel(index: number): ReactNode {
    const point = points[index];
    return point && <AxisLabel>{formatMonth(point.month, pattern)}</AxisLabel>;
  }

  return (
    <View aria-hidden style={[styles.monthAxis, isSingleMonth && styles.centered]}>
      {renderLabel(0)}
      {innerIndexes.map((index) => (
        <View key={index} style={[styles.innerLabel, { left: geometry.coordinates[index]?.[0] }]}>
          {renderLabel(index)}
        </View>
      ))}
      {!isSingleMonth && renderLabel(points.length - 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { justifyContent: "center", height: LABEL_HEIGHT },
  text: { fontFamily: fontFamilies.regular },
  amountAxis: {
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    height: PLOT_HEIGHT,
  },
  monthAxis: { flexDirection: "row", justifyContent: "space-between" },
  centered: { justifyContent: "center" },
  innerLabel: {
    position: "absolute",
    alignItems: "center",
    width: MONTH_LABEL_WIDTH,
    marginLeft: -MONTH_LABEL_WIDTH / 2,
  },
});
