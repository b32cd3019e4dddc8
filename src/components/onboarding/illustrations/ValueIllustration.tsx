import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottleArtwork } from "@/components/artwork/BottleArtwork";
import { ILLUSTRATION_BOTTLES } from "@/components/artwork/illustration-bottles";
import { Card } from "@/components/Card";
import { ValueSparkline } from "@/components/value/ValueSparkline";
import { useSetting } from "@/hooks/use-catalog";
import { useFormatters } from "@/hooks/use-formatters";
import { spacing } from "@/styles/tokens";

const LATEST_AMOUNT = 165;
const YEARLY_AMOUNTS = [95, 120, 112, 140, LATEST_AMOUNT];

/** A bottle beside the chart of its value history. */
export function ValueIllustration(): ReactNode {
  const { formatMoney } = useFormatters();
  const currency = useSetting("defaultCurrency");
  const entries = YEARLY_AMOUNTS.map((amount, index) => ({
    id: String(index),
    amount,
    currency,
    recordedAt: `${2020 + index}-01-01T12:00:00Z`,
  }));
  return (
    <View style={styles.row}>
      <BottleArtwork bottle={ILLUSTRATION_BOTTLES.sealedBourbon} height={256} />
      <Card style={styles.card}>
        <AppText variant="overline" maxFontSizeMultiplier={1}>
          Your value
        </AppText>
        <AppText variant="headline" maxFontSizeMultiplier={1}>
          {formatMoney({ amount: LATEST_AMOUNT, currency })}
        </AppText>
        <ValueSparkline entries={entries} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  card: { gap: 0, marginBottom: spacing.xs },
});
