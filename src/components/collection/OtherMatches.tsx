import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import {
  useCollectionFilter,
  useCollectionFilterActions,
} from "@/contexts/collection-filter-context";
import { useCatalog } from "@/hooks/use-catalog";
import { useSearch } from "@/hooks/use-search";
import { countOtherMatches } from "@/lib/domain/collection-filter";
import { getWishItemSearchText } from "@/lib/domain/search/search-text";
import { formatInteger } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

/** Answers "Do I own this?" with links to the search matches that the list does not show. */
export function OtherMatches({ searchMatches }: { searchMatches: readonly Bottle[] }): ReactNode {
  const filter = useCollectionFilter();
  const { resetFilter } = useCollectionFilterActions();
  const { query } = filter;
  const wishlist = useCatalog((catalog) => catalog.wishlist);
  const wishCount = useSearch(wishlist, query, getWishItemSearchText).length;
  if (query.trim() === "") return null;

  const otherMatches = countOtherMatches(searchMatches, filter);
  if (otherMatches.length === 0 && wishCount === 0) return null;

  return (
    <ChipRow>
      <AppText variant="secondary" style={styles.label}>
        Elsewhere
      </AppText>
      {otherMatches.map(({ status, matchCount }) => (
        <ChoiceChip
          key={status}
          label={`${formatInteger(matchCount)} ${status}`}
          trailingIcon="chevron-right"
          onPress={() => resetFilter({ query, status })}
        />
      ))}
      {wishCount > 0 && (
        <ChoiceChip
          label={`${formatInteger(wishCount)} on wishlist`}
          trailingIcon="chevron-right"
          onPress={() => router.navigate({ pathname: "/wishlist", params: { query } })}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: "center" },
});
