import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { useFormatters } from "@/hooks/use-formatters";
import { calculateTargetDifference } from "@/lib/domain/wishlist";
import { formatTargetDifference } from "@/lib/format/wish-item-text";
import type { WishItem } from "@/lib/schemas/wish-item";
import { spacing } from "@/styles/tokens";

export function WishItemSummary({ item }: { item: WishItem }): ReactNode {
  const formatters = useFormatters();
  const difference = calculateTargetDifference(item);
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.name}>
          {item.name}
        </AppText>
        {difference && (
          <Badge
            label={formatTargetDifference(difference, formatters)}
            tone={difference.amount > 0 ? "neutral" : "success"}
          />
        )}
      </View>
      {item.distillery !== undefined && <AppText variant="secondary">{item.distillery}</AppText>}
      {item.note !== undefined && (
        <AppText variant="secondary" color="onSurface" numberOfLines={2}>
          {item.note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { maxWidth: "100%" },
});
