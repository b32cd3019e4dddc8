import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { useFormatters } from "@/hooks/use-formatters";
import type { CurrencyTotal } from "@/lib/domain/valuation";
import { formatCount } from "@/lib/format/text";
import { createThemedStyles } from "@/styles/theme";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

/** Estimates at the default text size, in points. */
const AMOUNT_CHARACTER_WIDTH = 12;
const CAPTION_WIDTH = 88;

/** Returns the most compact layout in which every total fits at this screen width and text size. */
function useTotalLayout(amountTexts: readonly string[]): "column" | "line" | "stack" {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = width - 2 * SCREEN_PADDING;
  const getPaddedWidth = (textWidth: number): number => textWidth * fontScale + 2 * spacing.md;
  const amountWidths = amountTexts.map((text) => text.length * AMOUNT_CHARACTER_WIDTH);
  const columnsWidth = amountWidths
    .map((amountWidth) => getPaddedWidth(Math.max(CAPTION_WIDTH, amountWidth)))
    .reduce((sum, columnWidth) => sum + columnWidth, 0);
  if (columnsWidth <= cardWidth) return "column";
  return getPaddedWidth(Math.max(...amountWidths) + CAPTION_WIDTH) <= cardWidth ? "line" : "stack";
}

/** The totals as columns or, when those do not fit, one below the other. */
export function CurrencyTotals({ totals }: { totals: readonly CurrencyTotal[] }): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const layout = useTotalLayout(totals.map(formatMoney));
  const hasColumns = layout === "column";
  const dividerStyle = hasColumns ? styles.leftDivider : styles.topDivider;
  return (
    <View style={hasColumns ? styles.columns : styles.lines}>
      {totals.map((total, index) => {
        const countText = formatCount(total.bottleCount, "bottle");
        return (
          <View
            key={total.currency}
            accessible
            role="group"
            aria-label={`${total.currency} total: ${formatMoney(total)} for ${countText}`}
            style={[styles[layout], index > 0 && dividerStyle]}
          >
            <AmountText variant={hasColumns ? "title" : "heading"}>{formatMoney(total)}</AmountText>
            <AppText variant="secondary" style={styles.caption}>
              {total.currency} · {countText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  column: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  lines: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  stack: { paddingVertical: 6 },
  leftDivider: { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  caption: { maxWidth: "100%", fontSize: 12 },
}));
