import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/styles/tokens";

import { AppText } from "./AppText";

/** The screen width that one column needs at the default text size. */
const MIN_COLUMN_WIDTH = 120;
const MAX_COLUMN_COUNT = 3;

export type Fact = { label: string; value: string | undefined };

/** Labelled values in up to three columns. Facts without a value are left out. */
export function FactGrid({ facts }: { facts: readonly Fact[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / fontScale / MIN_COLUMN_WIDTH);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  return (
    <View style={styles.grid}>
      {facts
        .filter(({ value }) => value !== undefined)
        .map(({ label, value }) => (
          <View key={label} accessible style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
            <AppText variant="overline">{label}</AppText>
            <AppText variant="bodyMedium">{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginRight: -spacing.sm },
  cell: { gap: 2, paddingRight: spacing.sm },
});
