import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { useFormatters } from "@/hooks/use-formatters";
import type { GainSummary } from "@/lib/domain/gain-summary";
import type { Money } from "@/lib/format/money";
import { formatCount } from "@/lib/format/text";
import type { ColorRole } from "@/styles/colors";
import { spacing } from "@/styles/tokens";

import { InsightRow } from "./InsightRow";

function getGainColor({ amount }: Money): ColorRole | undefined {
  if (amount === 0) return undefined;
  return amount > 0 ? "success" : "tertiary";
}

export function GainCard({ summary }: { summary: GainSummary }): ReactNode {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const figures = [
    { label: "Paid", text: formatMoney(summary.pricePaid) },
    { label: "Your value", text: formatMoney(summary.value) },
    {
      label: "Difference",
      text: formatSignedMoney(summary.gain),
      color: getGainColor(summary.gain),
    },
  ];
  return (
    <Card title="Value against price paid">
      <View style={styles.figures}>
        {figures.map(({ label, text, color }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="overline">{label}</AppText>
            <AmountText variant="title" color={color}>
              {text}
            </AmountText>
          </View>
        ))}
      </View>
      <AppText variant="secondary">
        {formatCount(summary.bottleCount, "bottle")} with a price and a value in{" "}
        {summary.gain.currency}
      </AppText>
      <Divider bold />
      <View style={styles.rows}>
        {summary.groups.map(({ name, criterion, bottleCount, gain }) => (
          <InsightRow
            key={name}
            label={name}
            criterion={criterion}
            bottleCount={bottleCount}
            amountText={gain.amount === 0 ? undefined : formatSignedMoney(gain)}
            amountColor={getGainColor(gain)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.sm },
  figure: { flexGrow: 1, maxWidth: "100%" },
  rows: { marginVertical: -spacing.sm },
});
