import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { RatingBadge } from "@/components/journal/RatingBadge";
import { Touchable } from "@/components/Touchable";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { findTopRated } from "@/lib/domain/top-rated";
import { formatBottleSummary } from "@/lib/format/bottle-text";
import type { Bottle } from "@/lib/schemas/bottle";
import { radii, spacing } from "@/styles/tokens";

const ROW_COUNT = 5;

export function TopRatedCard({ activeBottles }: { activeBottles: readonly Bottle[] }): ReactNode {
  const formatters = useFormatters();
  const isStacked = useIsLargeText();
  const topRated = useMemo(() => findTopRated(activeBottles, ROW_COUNT), [activeBottles]);
  if (topRated.length === 0) return null;

  return (
    <Card title="Top rated">
      <View style={styles.rows}>
        {topRated.map(({ bottle, rating }) => (
          <Touchable
            key={bottle.id}
            aria-label={`Rated ${rating}: ${bottle.name}, ${formatBottleSummary(bottle, formatters)}`}
            onPress={() => router.navigate(`/bottles/${bottle.id}`)}
            style={[styles.row, !isStacked && styles.columns]}
          >
            <RatingBadge rating={rating} />
            <View style={!isStacked && styles.textColumn}>
              <AppText variant="bodyMedium">{bottle.name}</AppText>
              <AppText variant="secondary">{formatBottleSummary(bottle, formatters)}</AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { margin: -spacing.sm },
  row: { columnGap: spacing.md, padding: spacing.sm, borderRadius: radii.chip },
  columns: { flexDirection: "row", alignItems: "center" },
  textColumn: { flex: 1 },
});
