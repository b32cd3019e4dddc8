import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { StackScreen } from "@/components/navigation/StackScreen";
import { TitleBar } from "@/components/navigation/TitleBar";
import { RadioChips } from "@/components/RadioChips";
import { SearchInput } from "@/components/SearchInput";
import { SearchListScrollView } from "@/components/SearchListScrollView";
import { useBackgroundSearch } from "@/hooks/use-background-search";
import { useBottles } from "@/hooks/use-catalog";
import {
  buildTimeline,
  filterTimeline,
  getTimelineSearchText,
  TIMELINE_FILTERS,
  type TimelineFilter,
} from "@/lib/domain/journal-timeline";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { EmptyJournalScreen, NoJournalMatches } from "./JournalEmptyStates";
import { TimelineRow } from "./TimelineRow";

/** The notes and drams of all bottles. */
export function JournalScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<TimelineFilter>("all");
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;

  // Deferred, so that opening the screen, saving above it and typing never wait for the list.
  const bottles = useDeferredValue<readonly Bottle[] | null>(useBottles(), null);
  const appliedQuery = useDeferredValue(query);
  const timeline = useMemo(() => buildTimeline(bottles ?? []), [bottles]);
  const { matches, isSearching } = useBackgroundSearch(
    timeline,
    appliedQuery,
    getTimelineSearchText,
  );
  const records = useMemo(() => filterTimeline(matches, filter), [matches, filter]);

  function showAllRecords(): void {
    setQuery("");
    setFilter("all");
  }

  if (!bottles) return <StackScreen title="Journal" />;
  if (timeline.length === 0) return <EmptyJournalScreen />;
  return (
    <ScreenContainer>
      <TitleBar title="Journal" />
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        getItemType={({ entry }) => (entry ? "note" : "dram")}
        renderItem={({ item, index }) => (
          <TimelineRow record={item} previousDate={records[index - 1]?.date} />
        )}
        renderScrollComponent={SearchListScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchInput label="Search notes and bottles" value={query} onChange={setQuery} />
            <View style={styles.filters}>
              <RadioChips values={TIMELINE_FILTERS} selectedValue={filter} onSelect={setFilter} />

              <AppText variant="secondary" style={styles.count}>
                {isSearching ? "Searching…" : formatCount(records.length, "entry", "entries")}
              </AppText>
            </View>
            {records.length === 0 && <NoJournalMatches onReset={showAllRecords} />}
          </View>
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  filters: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  count: { marginLeft: "auto" },
});
