import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { CHART_SERIES_COLORS } from "@/styles/colors";
import { createThemedStyles } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

import { DonutChart } from "./DonutChart";
import { calculateTrendGeometry } from "./trend-geometry";
import { TrendPlot } from "./TrendPlot";

const EXAMPLE_AMOUNTS = [16, 19, 20, 27, 29, 31, 30, 38, 43, 44, 51, 54];
const EXAMPLE_SLICES = [
  { color: CHART_SERIES_COLORS[0], amount: 48, legendWidth: "90%" as const },
  { color: CHART_SERIES_COLORS[1], amount: 19, legendWidth: "62%" as const },
  { color: CHART_SERIES_COLORS[2], amount: 11, legendWidth: "45%" as const },
  { color: CHART_SERIES_COLORS[3], amount: 8, legendWidth: "30%" as const },
];

/** An illustration of the Pro charts. It has no figures, so it cannot pass for the user's data. */
export function ExampleCharts(): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label="Example of a value trend and a category breakdown"
      style={styles.cards}
    >
      <Card style={styles.trendCard}>
        <View style={styles.heading}>
          <AppText variant="overline">Value trend</AppText>
          <Badge label="Example" />
        </View>
        <View
          style={styles.faded}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <TrendPlot
            geometry={calculateTrendGeometry(EXAMPLE_AMOUNTS, width)}
            width={width}
            markerIndex={EXAMPLE_AMOUNTS.length - 1}
          />
        </View>
      </Card>
      <Card style={styles.categoryCard}>
        <View style={styles.faded}>
          <DonutChart slices={EXAMPLE_SLICES} />
        </View>
        <View style={styles.legend}>
          {EXAMPLE_SLICES.map(({ color, legendWidth }) => (
            <View key={color} style={[styles.legendLine, { width: legendWidth }]} />
          ))}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { gap: spacing.md },
  trendCard: { gap: 0, paddingBottom: spacing.sm },
  categoryCard: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  faded: { opacity: 0.55 },
  legend: { flex: 1, gap: spacing.md },
  legendLine: { height: 10, borderRadius: 5, backgroundColor: colors.surfaceVariant },
}));
