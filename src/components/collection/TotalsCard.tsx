import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useCollectionFilterActions } from "@/contexts/collection-filter-context";
import { useFormatters } from "@/hooks/use-formatters";
import { UNVALUED_CRITERION } from "@/lib/domain/filter-criteria";
import type { CollectionTotals, CurrencyTotal } from "@/lib/domain/valuation";
import { formatCount } from "@/lib/format/text";
import { createThemedStyles } from "@/styles/theme";
import { MIN_TOUCH_SIZE, radii, SCREEN_PADDING, spacing } from "@/styles/tokens";

const CELL_PADDING = spacing.md;
/** Estimates at the default text size, in points. */
const MIN_TEXT_WIDTH = 80;
const AMOUNT_CHARACTER_WIDTH = 12.5;

/** Returns the number of equal columns that fit the longest of `amountTexts`. */
function useColumnCount(amountTexts: readonly string[]): number {
  const { width, fontScale } = useWindowDimensions();
  const textWidths = amountTexts.map((text) => text.length * AMOUNT_CHARACTER_WIDTH);
  const cellWidth = Math.max(MIN_TEXT_WIDTH, ...textWidths) * fontScale + 2 * CELL_PADDING;
  const fittingCount = Math.floor((width - 2 * SCREEN_PADDING) / cellWidth);
  return Math.max(1, Math.min(amountTexts.length, fittingCount));
}

function TotalCell({
  total,
  columnCount,
}: {
  total: CurrencyTotal;
  columnCount: number;
}): ReactNode {
  const styles = useStyles();
  const amountText = useFormatters().formatMoney(total);
  const countText = formatCount(total.bottleCount, "bottle");
  return (
    <View
      accessible
      role="group"
      aria-label={`${total.currency} total: ${amountText} for ${countText}`}
      style={[styles.cell, { width: `${99.9 / columnCount}%` }]}
    >
      <AppText variant="title">{amountText}</AppText>
      <AppText variant="secondary" style={styles.caption}>
        {total.currency} · {countText}
      </AppText>
    </View>
  );
}

/** One total per currency, and the number of active bottles that no total includes. */
export function TotalsCard({
  totals,
  activeBottleCount,
  unvaluedBottleCount,
}: CollectionTotals): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { resetFilter } = useCollectionFilterActions();
  const columnCount = useColumnCount(totals.map(formatMoney));
  if (activeBottleCount === 0) return null;

  const unvaluedText = `${formatCount(unvaluedBottleCount, "bottle has", "bottles have")} no value`;
  return (
    <View style={styles.card}>
      <View style={styles.grid}>
        {totals.map((total) => (
          <TotalCell key={total.currency} total={total} columnCount={columnCount} />
        ))}
      </View>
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
  // The negative margin clips the divider of each row's first cell.
  grid: { flexDirection: "row", flexWrap: "wrap", marginLeft: -1 },
  cell: {
    marginVertical: spacing.md,
    paddingLeft: CELL_PADDING,
    paddingRight: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
  },
  caption: { fontSize: 12 },
  unvaluedRow: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.xs,
  },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  unvaluedText: { flex: 1 },
}));
