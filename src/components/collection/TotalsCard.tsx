import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useCollectionFilterActions } from "@/contexts/collection-filter-context";
import { UNVALUED_CRITERION } from "@/lib/domain/filter-criteria";
import type { CollectionTotals } from "@/lib/domain/valuation";
import { formatCount } from "@/lib/format/text";
import { createThemedStyles } from "@/styles/theme";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/styles/tokens";

import { CurrencyTotals } from "./CurrencyTotals";

/** One total per currency, and the number of active bottles that no total includes. */
export function TotalsCard({
  totals,
  activeBottleCount,
  unvaluedBottleCount,
}: CollectionTotals): ReactNode {
  const styles = useStyles();
  const { resetFilter } = useCollectionFilterActions();
  if (activeBottleCount === 0) return null;

  const unvaluedText = `${formatCount(unvaluedBottleCount, "bottle has", "bottles have")} no value`;
  return (
    <View style={styles.card}>
      {totals.length > 0 && <CurrencyTotals totals={totals} />}
      {unvaluedBottleCount > 0 && (
        <Touchable
          aria-label={unvaluedText}
          onPress={() => resetFilter({ criteria: [UNVALUED_CRITERION] })}
          style={[styles.unvaluedRow, totals.length > 0 && styles.topDivider]}
        >
          <AppText variant="secondary" style={styles.unvaluedText}>
            {unvaluedText}
          </AppText>
          <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  unvaluedRow: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  unvaluedText: { flex: 1 },
}));
