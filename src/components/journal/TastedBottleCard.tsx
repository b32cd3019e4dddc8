import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Card } from "@/components/Card";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { calculateAverageRating } from "@/lib/domain/journal-entries";
import { formatCount, joinDetails } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { spacing } from "@/styles/tokens";

/** Names the bottle that a note is about, with its note count and average rating. */
export function TastedBottleCard({ bottle }: { bottle: Bottle }): ReactNode {
  const isLargeText = useIsLargeText();
  const entryCount = bottle.journalEntries.length;
  const averageRating = calculateAverageRating(bottle);
  return (
    <Card style={styles.card}>
      {!isLargeText && <BottleThumbnail bottle={bottle} />}
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {bottle.name}
        </AppText>
        <AppText variant="secondary">
          {joinDetails([
            entryCount > 0 ? formatCount(entryCount, "note") : "Your first note",
            averageRating !== undefined && `average ${averageRating}`,
          ])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: spacing.xs,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
