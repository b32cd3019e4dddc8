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

/** Returns whether the totals fit side by side at this screen width and text size. */
function useFitsInColumns(amountTexts: readonly string[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = amountTexts
    .map((text) => Math.max(CAPTION_WIDTH, text.length * AMOUNT_CHARACTER_WIDTH))
    .reduce((sum, textWidth) => sum + textWidth * fontScale + 2 * spacing.md, 0);
  return requiredWidth <= width - 2 * SCREEN_PADDING;
}

/** The totals as columns or, when those do not fit, as one line each. */
export function CurrencyTotals({ totals }: { totals: readonly CurrencyTotal[] }): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const hasColumns = useFitsInColumns(totals.map(formatMoney));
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
            style={[hasColumns ? styles.column : styles.line, index > 0 && dividerStyle]}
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
  leftDivider: { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  caption: { maxWidth: "100%", fontSize: 12 },
}));
