import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { type Choice, SegmentedControl } from "@/components/SegmentedControl";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import {
  type BreakdownMeasure,
  calculateBreakdown,
  getMeasuredAmount,
  rankBreakdown,
} from "@/lib/domain/breakdown";
import { formatInteger } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { CHART_SERIES_COLORS } from "@/styles/colors";
import { spacing } from "@/styles/tokens";

import { DonutChart } from "./DonutChart";
import { InsightRow } from "./InsightRow";

const MEASURE_CHOICES: readonly Choice<BreakdownMeasure>[] = [
  { value: "count", label: "Bottles" },
  { value: "value", label: "Value" },
];

type CategoryCardProps = { activeBottles: readonly Bottle[]; currency?: string };

export function CategoryCard({ activeBottles, currency }: CategoryCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const isStacked = useIsLargeText();
  const [chosenMeasure, setChosenMeasure] = useState<BreakdownMeasure>("count");
  const entries = useMemo(
    () => rankBreakdown(calculateBreakdown(activeBottles, "category", currency), "count"),
    [activeBottles, currency],
  );
  if (entries.length === 0) return null;

  const hasValues = entries.some((entry) => getMeasuredAmount(entry, "value") > 0);
  const measure = hasValues ? chosenMeasure : "count";
  const centerText =
    measure === "value" && currency ? currency : formatInteger(activeBottles.length);
  const slices = entries.map((entry, index) => ({
    ...entry,
    color: CHART_SERIES_COLORS[index] ?? CHART_SERIES_COLORS[0],
    amount: getMeasuredAmount(entry, measure),
  }));

  return (
    <Card title="By category">
      <View style={[styles.content, !isStacked && styles.columns]}>
        <DonutChart slices={slices}>
          <AppText variant={centerText.length > 3 ? "heading" : "title"} maxFontSizeMultiplier={1}>
            {centerText}
          </AppText>
        </DonutChart>
        <View style={[styles.legend, !isStacked && styles.legendColumn]}>
          {slices.map(({ criterion, bottleCount, value, color }) => (
            <InsightRow
              key={criterion.label}
              criterion={criterion}
              bottleCount={bottleCount}
              amountText={value && formatMoney(value)}
              swatchColor={color}
            />
          ))}
        </View>
      </View>
      {hasValues && (
        <SegmentedControl
          label="Share by"
          choices={MEASURE_CHOICES}
          value={measure}
          onChange={setChosenMeasure}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  columns: { flexDirection: "row", alignItems: "center" },
  legend: { marginTop: -spacing.sm },
  legendColumn: { flex: 1 },
});
