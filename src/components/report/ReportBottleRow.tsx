import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { SelectionMark } from "@/components/SelectionMark";
import { Touchable } from "@/components/Touchable";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ReportSelection } from "@/hooks/use-report-selection";
import { getLatestValue } from "@/lib/domain/valuation";
import { formatStatusLabel } from "@/lib/format/bottle-text";
import { joinDetails } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { createThemedStyles } from "@/styles/theme";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type ReportBottleRowProps = {
  bottle: Bottle;
  isSelected: boolean;
  onChange: ReportSelection["setSelected"];
};

export const ReportBottleRow = memo(function ReportBottleRow({
  bottle,
  isSelected,
  onChange,
}: ReportBottleRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatMoney } = useFormatters();
  const latestValue = getLatestValue(bottle);
  const valueText = latestValue ? formatMoney(latestValue) : "No value";
  const details = joinDetails([formatStatusLabel(bottle), bottle.location]);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${bottle.name}, ${details}, ${valueText}`}
      aria-checked={isSelected}
      onPress={() => onChange([bottle], !isSelected)}
      style={[styles.row, !isLargeText && styles.centered]}
    >
      <SelectionMark isSelected={isSelected} />
      {!isLargeText && <BottleThumbnail bottle={bottle} />}
      <View style={styles.content}>
        <AppText variant="heading">{bottle.name}</AppText>
        <View style={!isLargeText && styles.columns}>
          <AppText variant="secondary" style={!isLargeText && styles.content}>
            {details}
          </AppText>
          <AppText variant={latestValue ? "bodyStrong" : "secondary"}>{valueText}</AppText>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  centered: { alignItems: "center" },
  content: { flex: 1, rowGap: 2 },
  columns: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
}));
