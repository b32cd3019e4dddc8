import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { useFormatters } from "@/hooks/use-formatters";
import { sortNewestFirst } from "@/lib/domain/chronology";
import { calculateGain, getPricePaid } from "@/lib/domain/valuation";
import type { Bottle } from "@/lib/schemas/bottle";
import type { ValueEntry } from "@/lib/schemas/bottle-records";
import { spacing } from "@/styles/tokens";

import { ValueSparkline } from "./ValueSparkline";

type ValueSummaryProps = { bottle: Bottle; latestValue: ValueEntry };

export function ValueSummary({ bottle, latestValue }: ValueSummaryProps): ReactNode {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const gain = calculateGain(bottle);
  const pricePaid = getPricePaid(bottle);
  const chartEntries = sortNewestFirst(bottle.valueEntries, (entry) => entry.recordedAt)
    .filter((entry) => entry.currency === latestValue.currency)
    .reverse();

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <AmountText variant="title">{formatMoney(latestValue)}</AmountText>
        {gain && pricePaid && gain.amount !== 0 && (
          <AppText variant="secondary">
            <AppText variant="secondaryStrong" color={gain.amount > 0 ? "success" : "tertiary"}>
              {formatSignedMoney(gain)}
            </AppText>{" "}
            on {formatMoney(pricePaid)} paid
          </AppText>
        )}
      </View>
      <ValueSparkline entries={chartEntries} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  figures: { maxWidth: "100%" },
});
