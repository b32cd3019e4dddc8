import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { SelectionMark } from "@/components/SelectionMark";
import { type RowAction, SwipeableRow } from "@/components/SwipeableRow";
import { Touchable } from "@/components/Touchable";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { CollectionSort } from "@/lib/domain/bottle-sorter";
import { canLogDram } from "@/lib/domain/drams";
import { getLatestValue } from "@/lib/domain/valuation";
import { formatBottleSummary, formatStatusLabel } from "@/lib/format/bottle-text";
import { formatFillPercent } from "@/lib/format/units";
import type { Bottle } from "@/lib/schemas/bottle";
import { createThemedStyles } from "@/styles/theme";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { getBottleControlProps, type SelectableBottleProps } from "./bottle-control";
import { FillLine } from "./FillLine";
import { formatSortDetail } from "./sort-detail";

/** At the default text size. With less room, the text wraps below the thumbnail. */
const MIN_TEXT_WIDTH = 105;

type BottleRowProps = SelectableBottleProps & {
  sortKey: CollectionSort["key"];
  onLogDram: (bottle: Bottle) => void;
};

type SwipeActions = { actions: RowAction[]; quickAction?: RowAction };

function getSwipeActions({ bottle, isSelected, onLogDram }: BottleRowProps): SwipeActions {
  if (isSelected !== undefined) return { actions: [] };
  const dramAction: RowAction = {
    label: "Log dram",
    icon: "glass-tulip",
    tone: "primary",
    onPress: () => onLogDram(bottle),
  };
  const editAction: RowAction = {
    label: "Edit",
    icon: "pencil-outline",
    tone: "neutral",
    onPress: () => router.navigate(`/bottles/${bottle.id}/edit`),
  };
  return canLogDram(bottle)
    ? { actions: [dramAction, editAction], quickAction: dramAction }
    : { actions: [editAction] };
}

export const BottleRow = memo(function BottleRow(props: BottleRowProps): ReactNode {
  const { bottle, isSelected, sortKey } = props;
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const formatters = useFormatters();
  const swipeActions = getSwipeActions(props);
  const summary = formatBottleSummary(bottle, formatters);
  const sortDetail = formatSortDetail(bottle, sortKey);
  const latestValue = getLatestValue(bottle);
  const valueText = latestValue && formatters.formatMoney(latestValue);
  const fillText = `${formatFillPercent(bottle.fillPercent)} full`;
  const spokenParts = [
    bottle.name,
    valueText,
    summary,
    sortDetail,
    formatStatusLabel(bottle),
    fillText,
  ];

  const value = valueText !== undefined && (
    <AmountText variant="bodyStrong">{valueText}</AmountText>
  );
  const details = (
    <>
      {isStacked && value}
      <AppText variant="secondary">{summary}</AppText>
      {sortDetail !== undefined && <AppText variant="secondaryMedium">{sortDetail}</AppText>}
      <FillLine bottle={bottle} />
    </>
  );

  return (
    <SwipeableRow recordId={bottle.id} {...swipeActions}>
      <View style={[styles.background, isSelected && styles.selected]}>
        <Touchable
          aria-label={spokenParts.filter(Boolean).join(", ")}
          style={styles.row}
          {...getBottleControlProps(props, swipeActions.actions)}
        >
          <View style={styles.columns}>
            <SelectionMark isSelected={isSelected} />
            <BottleThumbnail bottle={bottle} />
            <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
              <View style={styles.titleLine}>
                <AppText variant="heading" style={styles.name}>
                  {bottle.name}
                </AppText>
                {!isStacked && value}
              </View>
              {!isStacked && details}
            </View>
          </View>
          {isStacked && details}
        </Touchable>
      </View>
    </SwipeableRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceVariant },
  row: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 10 },
  columns: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  titleLine: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  // A long amount wraps to its own line instead of narrowing the name.
  name: { flexGrow: 1, flexBasis: "66%", maxWidth: "100%" },
  text: { flexGrow: 1, flexShrink: 1 },
}));
