import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useServices } from "@/contexts/services-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatDatedStatus } from "@/lib/format/bottle-text";
import { joinDetails } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";
import { textStyles } from "@/styles/typography";

import { BottlePortrait, PORTRAIT_WIDTH } from "./BottlePortrait";
import { FillGauge } from "./FillGauge";
import { StatusBadge } from "./StatusBadge";

const MAX_SHORT_NAME_LENGTH = 28;
const SHORT_NAME_FONT_SIZE = 26;
const COLUMN_GAP = 20;
/** The mean width of a letter in a name, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.61;

/** Returns the largest font size at which no word of `name` breaks beside the portrait. */
function useMaxNameFontSize(name: string): number {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width - 2 * SCREEN_PADDING - PORTRAIT_WIDTH - COLUMN_GAP;
  const maxWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  return columnWidth / (maxWordLength * LETTER_WIDTH_RATIO * fontScale);
}

/** The top of the bottle screen: picture, name, status and fill. */
export function BottleOverview({ bottle }: { bottle: Bottle }): ReactNode {
  const maxNameFontSize = useMaxNameFontSize(bottle.name);
  const isStacked = useIsLargeText() || maxNameFontSize < textStyles.title.fontSize;
  const { getCurrentTime } = useServices();
  const origin = joinDetails([bottle.distillery, bottle.region]);
  const isShortName =
    !isStacked &&
    maxNameFontSize >= SHORT_NAME_FONT_SIZE &&
    bottle.name.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <View style={[styles.overview, !isStacked && styles.row]}>
      <BottlePortrait bottle={bottle} />
      <View style={[styles.summary, !isStacked && styles.rowSummary]}>
        <View style={styles.identity}>
          <AppText variant="overline">{bottle.category}</AppText>
          <AppText variant="title" role="heading" style={isShortName && styles.shortName}>
            {bottle.name}
          </AppText>
          {origin !== "" && <AppText color="onSurfaceVariant">{origin}</AppText>}
          <View style={styles.status}>
            <StatusBadge bottle={bottle} label={formatDatedStatus(bottle, getCurrentTime())} />
          </View>
        </View>
        <FillGauge bottle={bottle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: COLUMN_GAP, marginBottom: spacing.xs },
  row: { flexDirection: "row" },
  summary: { justifyContent: "space-between", gap: spacing.md },
  rowSummary: { flex: 1 },
  identity: { gap: 2 },
  shortName: { fontSize: SHORT_NAME_FONT_SIZE, lineHeight: 32 },
  status: { alignItems: "flex-start", marginTop: spacing.xs },
});
