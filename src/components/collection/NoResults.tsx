import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AddBottleButton } from "@/components/bottle/AddBottleButton";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import {
  useCollectionFilter,
  useCollectionFilterActions,
} from "@/contexts/collection-filter-context";
import {
  type CollectionFilter,
  isDefaultFilter,
  type StatusFilter,
} from "@/lib/domain/collection-filter";
import { SCREEN_PADDING } from "@/styles/tokens";

const EMPTY_STATUS_MESSAGES: Record<StatusFilter, string> = {
  active: "All your bottles are finished or archived. Choose Finished or Archived to see them.",
  open: "A bottle is open from its first dram.",
  sealed: "Bottles that you have not opened yet appear here.",
  finished: "Bottles that you finish stay here, with their notes.",
  archived: "Bottles that you sell, gift or trade stay here, with their history.",
};

function describeEmptyResult({ query, status, criteria }: CollectionFilter): {
  title: string;
  message: string;
} {
  const conditions = [
    query.trim() !== "" && `“${query.trim()}”`,
    criteria.length > 0 && "these filters",
  ].filter(Boolean);
  return conditions.length > 0
    ? { title: "No matches", message: `No ${status} bottle matches ${conditions.join(" with ")}.` }
    : { title: `No ${status} bottles`, message: EMPTY_STATUS_MESSAGES[status] };
}

/** Shown when the collection has bottles, but the search and filters leave none. */
export function NoResults(): ReactNode {
  const filter = useCollectionFilter();
  const { resetFilter } = useCollectionFilterActions();
  const icon = filter.query === "" ? "bottle-wine-outline" : "magnify";
  return (
    <View style={styles.container}>
      <EmptyStateView
        illustration={<IconCircle icon={icon} size={64} />}
        {...describeEmptyResult(filter)}
      >
        {isDefaultFilter(filter) ? (
          <AddBottleButton />
        ) : (
          <ActionButton variant="tonal" label="Show all active bottles" onPress={resetFilter} />
        )}
      </EmptyStateView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SCREEN_PADDING },
});
