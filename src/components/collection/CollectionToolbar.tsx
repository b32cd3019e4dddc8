import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconActionButton } from "@/components/IconActionButton";
import { SearchInput } from "@/components/SearchInput";
import {
  useCollectionFilter,
  useCollectionFilterActions,
} from "@/contexts/collection-filter-context";
import { spacing } from "@/styles/tokens";

import { FilterOptionsSheet } from "./FilterOptionsSheet";
import { SortOptionsSheet } from "./SortOptionsSheet";

export function CollectionToolbar({ visibleCount }: { visibleCount: number }): ReactNode {
  const filter = useCollectionFilter();
  const { updateFilter } = useCollectionFilterActions();
  const [openSheet, setOpenSheet] = useState<"filter" | "sort">();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <View style={styles.toolbar}>
      <SearchInput
        label="Search bottles"
        value={filter.query}
        onChange={(query) => updateFilter({ query })}
        style={styles.search}
      />
      <IconActionButton
        icon="tune-variant"
        label="Filter"
        background={filter.criteria.length > 0 ? "primaryContainer" : undefined}
        onPress={() => setOpenSheet("filter")}
      />
      <IconActionButton icon="sort" label="Sort" onPress={() => setOpenSheet("sort")} />
      {openSheet === "filter" && (
        <FilterOptionsSheet
          filter={filter}
          visibleCount={visibleCount}
          onChange={updateFilter}
          onClose={closeSheet}
        />
      )}
      {openSheet === "sort" && <SortOptionsSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  search: { flex: 1, marginRight: spacing.xs },
});
