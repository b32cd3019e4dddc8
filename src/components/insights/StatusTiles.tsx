import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useShowInCollection } from "@/hooks/use-show-in-collection";
import { type CollectionFilter, filterBottles } from "@/lib/domain/collection-filter";
import { RUNNING_LOW_CRITERION } from "@/lib/domain/filter-criteria";
import { formatInteger } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { radii, spacing } from "@/styles/tokens";

const TILES: readonly (Omit<CollectionFilter, "query"> & { label: string })[] = [
  { label: "Sealed", status: "sealed", criteria: [] },
  { label: "Open", status: "open", criteria: [] },
  { label: RUNNING_LOW_CRITERION.label, status: "open", criteria: [RUNNING_LOW_CRITERION] },
];

export function StatusTiles({ activeBottles }: { activeBottles: readonly Bottle[] }): ReactNode {
  const isStacked = useIsLargeText();
  const showInCollection = useShowInCollection();
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {TILES.map(({ label, status, criteria }) => {
        const bottleCount = filterBottles(activeBottles, status, criteria).length;
        return (
          <Card key={label} style={[styles.card, !isStacked && styles.column]}>
            <Touchable
              aria-label={`${formatInteger(bottleCount)} ${label.toLowerCase()}`}
              onPress={() => showInCollection({ status, criteria })}
              style={styles.tile}
            >
              <AppText variant="title">{formatInteger(bottleCount)}</AppText>
              <AppText variant="secondary">{label}</AppText>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: "row" },
  card: { padding: 0 },
  column: { flex: 1 },
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.card },
});
