import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GlassArtwork } from "@/components/artwork/GlassArtwork";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { TimelineRecord } from "@/lib/domain/journal-timeline";
import { formatMonth, getMonth } from "@/lib/format/months";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { EntryText } from "./EntryText";
import { RatingBadge } from "./RatingBadge";
import { TastingCaption } from "./TastingCaption";

type TimelineRowProps = {
  record: TimelineRecord;
  /** The date of the row above. The first row of each month carries its heading. */
  previousDate: string | undefined;
};

/** A note opens in its editor, and a dram without a note opens its bottle. */
export const TimelineRow = memo(function TimelineRow({
  record: { bottle, date, entry, dram },
  previousDate,
}: TimelineRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const month = getMonth(date);
  const isFirstOfMonth = !previousDate?.startsWith(month);
  const bottlePath = `/bottles/${bottle.id}`;

  return (
    <View style={styles.item}>
      {isFirstOfMonth && (
        <AppText variant="overline" role="heading" style={styles.month}>
          {formatMonth(month, "MMMM yyyy")}
        </AppText>
      )}
      <Card style={styles.card}>
        <Touchable
          accessibilityHint={entry ? "Opens this note" : "Opens this bottle"}
          onPress={() => router.navigate(entry ? `${bottlePath}/notes/${entry.id}` : bottlePath)}
          style={styles.content}
        >
          {!isStacked && (
            <View style={styles.artwork}>
              {entry ? (
                <BottleThumbnail bottle={bottle} />
              ) : (
                <GlassArtwork height={40} volumeMl={dram.pouredMl} />
              )}
            </View>
          )}
          <View style={styles.text}>
            <View style={[styles.summary, !isStacked && styles.summaryRow]}>
              <View style={!isStacked && styles.text}>
                <AppText variant="heading">{bottle.name}</AppText>
                <TastingCaption date={date} dram={dram} />
              </View>
              {entry?.rating !== undefined && <RatingBadge rating={entry.rating} />}
            </View>
            {entry && <EntryText entry={entry} maxLineCount={isStacked ? 6 : 3} />}
          </View>
        </Touchable>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm },
  month: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  card: { padding: 0, overflow: "hidden" },
  content: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  artwork: { alignItems: "center", width: 56 },
  text: { flex: 1, gap: 2 },
  summary: { gap: spacing.sm },
  summaryRow: { flexDirection: "row" },
});
