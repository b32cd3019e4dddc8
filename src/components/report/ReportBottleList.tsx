import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { NoticeBanner } from "@/components/NoticeBanner";
import { SearchInput } from "@/components/SearchInput";
import { SearchListScrollView } from "@/components/SearchListScrollView";
import type { ReportSelection } from "@/hooks/use-report-selection";
import { useSearch } from "@/hooks/use-search";
import { getBottleSearchText } from "@/lib/domain/search/search-text";
import { formatCount, formatInteger } from "@/lib/format/text";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { ReportBottleRow } from "./ReportBottleRow";

/** "Select all" and "Deselect all" act on the bottles that match the search. */
export function ReportBottleList({ selection }: { selection: ReportSelection }): ReactNode {
  const { activeBottles, selectedBottles, selectedIds, inactiveCount, setSelected } = selection;
  const [query, setQuery] = useState("");
  const matches = useSearch(activeBottles, query, getBottleSearchText);
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  const header = (
    <View style={styles.header}>
      {inactiveCount > 0 && (
        <NoticeBanner
          kind="info"
          title={`${formatCount(inactiveCount, "bottle")} left out`}
          message="A report leaves out finished and archived bottles, as your totals do."
        />
      )}
      <SearchInput label="Search bottles" value={query} onChange={setQuery} />
      <View style={styles.selectionBar}>
        <AppText variant="overline">
          {formatInteger(selectedBottles.length)} of {formatInteger(activeBottles.length)} selected
        </AppText>
        <ActionButton
          variant="text"
          label={areAllSelected ? "Deselect all" : "Select all"}
          isDisabled={matches.length === 0}
          onPress={() => setSelected(matches, !areAllSelected)}
          style={styles.selectionButton}
        />
      </View>
    </View>
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={({ id }) => id}
      renderScrollComponent={SearchListScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <ReportBottleRow
          bottle={item}
          isSelected={selectedIds.has(item.id)}
          onChange={setSelected}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyStateView
          illustration={<IconCircle icon="magnify" size={64} />}
          title="No bottles match"
          message="Try another name, distillery or location."
        >
          <ActionButton variant="tonal" label="Show all bottles" onPress={() => setQuery("")} />
        </EmptyStateView>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
  selectionBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  selectionButton: { marginHorizontal: -spacing.sm },
});
