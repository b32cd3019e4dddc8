import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { type Choice, SegmentedControl } from "@/components/SegmentedControl";
import { useFormatters } from "@/hooks/use-formatters";
import type { TrendPoint } from "@/lib/domain/value-trend";
import type { Money } from "@/lib/format/money";
import { formatMonth } from "@/lib/format/months";
import { formatCount } from "@/lib/format/text";
import { spacing } from "@/styles/tokens";

import { TrendChart } from "./TrendChart";

const RANGE_MONTH_COUNTS = { halfYear: 6, year: 12, all: Infinity };
type TrendRange = keyof typeof RANGE_MONTH_COUNTS;

const RANGE_CHOICES: readonly Choice<TrendRange>[] = [
  { value: "halfYear", label: "6 months" },
  { value: "year", label: "1 year" },
  { value: "all", label: "All" },
];

type TrendCardProps = {
  /** One currency's whole history, which ends with the current month. */
  points: readonly TrendPoint[];
  /** The number of bottles in the current total. */
  bottleCount: number;
  gain?: Money;
};

export function TrendCard({ points, bottleCount, gain }: TrendCardProps): ReactNode {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const [range, setRange] = useState<TrendRange>("year");
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const visiblePoints = points.slice(-RANGE_MONTH_COUNTS[range]);
  const currentPoint = points.at(-1);
  const selectedPoint = visiblePoints.find(({ month }) => month === selectedMonth) ?? currentPoint;
  if (!selectedPoint) return null;

  const isCurrent = selectedPoint === currentPoint;
  const caption = isCurrent
    ? `Your values · ${formatCount(bottleCount, "bottle")}`
    : `End of ${formatMonth(selectedPoint.month, "MMMM yyyy")}`;
  const totalText = formatMoney(selectedPoint);
  return (
    <Card>
      <View>
        <AppText variant="overline" aria-hidden>
          {caption}
        </AppText>
        <View style={styles.figures}>
          <AmountText variant="headline" role="heading" aria-label={`${caption}: ${totalText}`}>
            {totalText}
          </AmountText>
          {gain && gain.amount !== 0 && (
            <View aria-hidden={!isCurrent} style={[styles.badge, !isCurrent && styles.invisible]}>
              <Badge
                label={`${formatSignedMoney(gain)} on price paid`}
                tone={gain.amount > 0 ? "success" : "tertiary"}
              />
            </View>
          )}
        </View>
      </View>
      <TrendChart
        points={visiblePoints}
        selectedPoint={selectedPoint}
        onSelectMonth={setSelectedMonth}
      />
      {points.length > 1 ? (
        <SegmentedControl
          label="Period"
          choices={RANGE_CHOICES}
          value={range}
          onChange={(value) => {
            setRange(value);
            setSelectedMonth(undefined);
          }}
        />
      ) : (
        <AppText variant="secondary" isCentered>
          Your trend starts here. Each month adds a point.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  badge: { maxWidth: "100%" },
  // The badge keeps its space, so that the chart does not move during a touch.
  invisible: { opacity: 0 },
});
