import { router } from "expo-router";

import { useCollectionFilterActions } from "@/contexts/collection-filter-context";
import type { CollectionFilter } from "@/lib/domain/collection-filter";

/** Returns a function that opens the Collection with `filter` in place of any earlier search or filter. */
export function useShowInCollection(): (filter: Partial<CollectionFilter>) => void {
  const { resetFilter } = useCollectionFilterActions();
  return (filter) => {
    // A new criteria array, even an empty one, scrolls the Collection back to its header.
    resetFilter({ criteria: [], ...filter });
    router.navigate("/");
  };
}
