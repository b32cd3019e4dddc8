import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/styles/tokens";

import { AppText } from "./AppText";

/** The screen width that one column needs at the default text size. */
const MIN_COLUMN_WIDTH = 120;
const MAX_COLUMN_COUNT = 3;
/** A longer value takes a whole row, below the others. */
const MAX_CELL_VALUE_LENGTH = 24;

export type Fact = { label: string; value: string | undefined };

function isLongFact({ value = "" }: Fact): boolean {
  return value.length > MAX_CELL_VALUE_LENGTH;
}

/** Labelled values in up to three columns. Facts without a value are left out. */
export function FactGrid({ facts }: { facts: readonly Fact[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / fontScale / MIN_COLUMN_WIDTH);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  // Just under 100%, so that rounding never wraps the last column.
  const cellWidth = `${99.9 / columnCount}%` as const;
  const visibleFacts = facts
    .filter(({ value }) => value !== undefined)
    .sort((left, right) => Number(isLongFact(left)) - Number(isLongFact(right)));

  return (
    <View style={styles.grid}>
      {visibleFacts.map((fact) => (
        <View
          key={fact.label}
          accessible
          style={[styles.cell, { width: isLongFact(fact) ? "100%" : cellWidth }]}
        >
          <AppText variant="overline">{fact.label}</AppText>
          <AppText variant="bodyMedium">{fact.value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginRight: -spacing.sm },
  cell: { gap: 2, paddingRight: spacing.sm },
});
