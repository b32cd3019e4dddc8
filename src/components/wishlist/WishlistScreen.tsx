import { FlashList } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconActionButton } from "@/components/IconActionButton";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { TAB_CONTENT_BOTTOM_PADDING } from "@/components/navigation/TabBar";
import { TabHeader } from "@/components/navigation/TabHeader";
import { SearchInput } from "@/components/SearchInput";
import { SearchListScrollView } from "@/components/SearchListScrollView";
import { useCatalog } from "@/hooks/use-catalog";
import { useSearch } from "@/hooks/use-search";
import { getWishItemSearchText } from "@/lib/domain/search/search-text";
import { sortWishItems } from "@/lib/domain/wishlist";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { WishItemCard } from "./WishItemCard";
import { EmptyWishlistScreen, NoWishlistMatches } from "./WishlistEmptyStates";

export function WishlistScreen(): ReactNode {
  // A link's query applies until the user edits the search.
  const { query: linkedQuery } = useLocalSearchParams<{ query?: string }>();
  const [typedQuery, setTypedQuery] = useState("");
  const query = linkedQuery || typedQuery;

  const wishlist = useCatalog((catalog) => catalog.wishlist);
  const sortedItems = useMemo(() => sortWishItems(wishlist), [wishlist]);
  const items = useSearch(sortedItems, query, getWishItemSearchText);

  function setQuery(newQuery: string): void {
    setTypedQuery(newQuery);
    if (linkedQuery) router.setParams({ query: "" });
  }

  /** Clears the search, which could hide the new item. */
  function openNewItem(name?: string): void {
    setQuery("");
    router.navigate({ pathname: "/wishlist/new", params: { name } });
  }

  if (wishlist.length === 0) return <EmptyWishlistScreen onAdd={openNewItem} />;
  return (
    <ScreenContainer>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WishItemCard item={item} />}
        renderScrollComponent={SearchListScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabHeader title="Wishlist">
              <IconActionButton icon="plus" label="Add to wishlist" onPress={openNewItem} />
            </TabHeader>
            <SearchInput label="Search your hunt list" value={query} onChange={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <NoWishlistMatches onAdd={() => openNewItem(query)} onReset={() => setQuery("")} />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
  header: { gap: spacing.sm, paddingTop: spacing.sm },
});
