import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";

import { type CollectionFilter, DEFAULT_FILTER } from "@/lib/domain/collection-filter";
import type { Catalog } from "@/lib/schemas/catalog";

import { useCatalogQuery } from "./catalog-context";
import { useRequiredContext } from "./use-required-context";

type CollectionFilterActions = {
  /** Changes the given parts and keeps the others. */
  updateFilter: (parts: Partial<CollectionFilter>) => void;
  /** Returns to the default filter, apart from the given parts. */
  resetFilter: (parts?: Partial<CollectionFilter>) => void;
};

const FilterContext = createContext<CollectionFilter | null>(null);
const FilterActionsContext = createContext<CollectionFilterActions | null>(null);

/** The key changes when a restore replaces the catalog, and when the last bottle is deleted. */
function getCollectionKey({ bottles, mediaDirectory }: Catalog): string {
  return bottles.length > 0 ? mediaDirectory : "";
}

/** Holds the Collection's search and filters above the tabs, so that Insights can set them. */
export function CollectionFilterProvider({ children }: PropsWithChildren): ReactNode {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const collectionKey = useCatalogQuery(getCollectionKey).data;
  const [previousCollectionKey, setPreviousCollectionKey] = useState(collectionKey);
  if (collectionKey !== previousCollectionKey) {
    setPreviousCollectionKey(collectionKey);
    setFilter(DEFAULT_FILTER);
  }

  const actions = useMemo<CollectionFilterActions>(
    () => ({
      updateFilter: (parts) => setFilter((current) => ({ ...current, ...parts })),
      resetFilter: (parts) => setFilter({ ...DEFAULT_FILTER, ...parts }),
    }),
    [],
  );

  return (
    <FilterActionsContext value={actions}>
      <FilterContext value={filter}>{children}</FilterContext>
    </FilterActionsContext>
  );
}

export function useCollectionFilter(): CollectionFilter {
  return useRequiredContext(FilterContext, "FilterContext");
}

export function useCollectionFilterActions(): CollectionFilterActions {
  return useRequiredContext(FilterActionsContext, "FilterActionsContext");
}
