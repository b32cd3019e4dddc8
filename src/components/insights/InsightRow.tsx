import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useShowInCollection } from "@/hooks/use-show-in-collection";
import type { FilterCriterion } from "@/lib/domain/collection-filter";
import { formatCount } from "@/lib/format/text";
import type { ColorRole } from "@/styles/colors";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/styles/tokens";

const SWATCH_SIZE = 10;

type InsightRowProps = PropsWithChildren<{
  criterion: FilterCriterion;
  label?: string;
  bottleCount: number;
  amountText?: string;
  amountColor?: ColorRole;
  /** Links the row to a slice of a chart. */
  swatchColor?: string;
}>;

/** A count and an amount. Pressing it opens the bottles that match `criterion`. */
export function InsightRow({
  criterion,
  label = criterion.label,
  bottleCount,
  amountText,
  amountColor,
  swatchColor,
  children,
}: InsightRowProps): ReactNode {
  const showInCollection = useShowInCollection();
  const isStacked = useIsLargeText();
  const countText = formatCount(bottleCount, "bottle");
  const isLegendRow = swatchColor !== undefined;
  const count = (
    <AppText variant="secondary" style={styles.text}>
      {countText}
    </AppText>
  );
  return (
    <Touchable
      aria-label={[label, countText, amountText].filter(Boolean).join(", ")}
      onPress={() => showInCollection({ criteria: [criterion] })}
      style={styles.row}
    >
      <View style={styles.line}>
        {isLegendRow && <View style={[styles.swatch, { backgroundColor: swatchColor }]} />}
        <View style={[styles.line, styles.figures]}>
          <View
            style={[
              styles.text,
              !isLegendRow && [styles.line, styles.wrapping],
              isStacked && styles.fullWidth,
            ]}
          >
            <AppText variant="secondaryStrong" style={styles.text}>
              {label}
            </AppText>
            {!isStacked && count}
          </View>
          {isStacked && count}
          {amountText === undefined ? (
            <AppText variant="secondary">–</AppText>
          ) : (
            <AmountText variant="secondaryStrong" color={amountColor}>
              {amountText}
            </AmountText>
          )}
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  line: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  fullWidth: { width: "100%" },
  figures: { flex: 1, flexWrap: "wrap", justifyContent: "space-between" },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
  text: { maxWidth: "100%" },
});
