import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";

import { TAB_CONTENT_BOTTOM_PADDING } from "@/components/navigation/TabBar";
import { SearchListScrollView } from "@/components/SearchListScrollView";
import { useCollectionFilter } from "@/contexts/collection-filter-context";
import { useSetting } from "@/hooks/use-catalog";
import type { Bottle } from "@/lib/schemas/bottle";

import { BottleRow } from "./BottleRow";
import { GestureHint } from "./GestureHint";
import { NoResults } from "./NoResults";
import { ShelfRow, splitIntoShelves, useShelfCapacity } from "./ShelfRow";

/** FlashList would otherwise scroll to follow a row that sorting or a dram has moved. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A row of the list view, or a shelf of the shelf view. */
type ListItem = Bottle | Bottle[];

type BottleListProps = {
  bottles: readonly Bottle[];
  /** Undefined outside selection mode. */
  selectedIds?: ReadonlySet<string>;
  /** Scrolls away with the bottles. */
  header: ReactElement;
  onToggleSelection: (bottleId: string) => void;
  onLogDram: (bottle: Bottle) => void;
};

/** One virtualized list serves both views, so switching between them keeps the header mounted. */
export function BottleList({
  bottles,
  selectedIds,
  header,
  onToggleSelection,
  onLogDram,
}: BottleListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isShelfView = useSetting("collectionView") === "shelf";
  const sortKey = useSetting("collectionSort").key;
  const shelfCapacity = useShelfCapacity();
  const { criteria } = useCollectionFilter();
  const items = useMemo<readonly ListItem[]>(
    () => (isShelfView ? splitIntoShelves(bottles, shelfCapacity) : bottles),
    [bottles, isShelfView, shelfCapacity],
  );

  useScrollToTop(listRef);
  // Insights can change the filter while the header, which shows it, is scrolled away.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return Array.isArray(item) ? (
      <ShelfRow bottles={item} selectedIds={selectedIds} onToggleSelection={onToggleSelection} />
    ) : (
      <BottleRow
        bottle={item}
        sortKey={sortKey}
        isSelected={selectedIds?.has(item.id)}
        onToggleSelection={onToggleSelection}
        onLogDram={onLogDram}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item, index) => (Array.isArray(item) ? `shelf/${index}` : item.id)}
      getItemType={(item) => (Array.isArray(item) ? "shelf" : "row")}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      renderScrollComponent={SearchListScrollView}
      ListHeaderComponent={header}
      ListEmptyComponent={NoResults}
      ListFooterComponent={bottles.length > 0 ? <GestureHint isShelfView={isShelfView} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
});
