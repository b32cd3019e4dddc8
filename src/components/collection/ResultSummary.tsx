import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { useCollectionFilter } from "@/contexts/collection-filter-context";
import { isDefaultFilter } from "@/lib/domain/collection-filter";
import { formatCount } from "@/lib/format/text";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

type ResultSummaryProps = { visibleCount: number; onSelectAll?: () => void };

/** States how many bottles a search or filter leaves. */
export function ResultSummary({ visibleCount, onSelectAll }: ResultSummaryProps): ReactNode {
  const filter = useCollectionFilter();
  if (visibleCount === 0 || isDefaultFilter(filter)) return null;
  return (
    <View style={styles.summary}>
      <AppText variant="overline" aria-live="polite">
        {formatCount(visibleCount, `${filter.status} bottle`)}
      </AppText>
      {onSelectAll && <ActionButton variant="text" label="Select all" onPress={onSelectAll} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
