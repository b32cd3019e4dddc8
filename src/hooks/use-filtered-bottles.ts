import { useMemo, useState } from "react";

import { useCollectionFilter } from "@/contexts/collection-filter-context";
import { BottleSorter } from "@/lib/domain/bottle-sorter";
import { filterBottles } from "@/lib/domain/collection-filter";
import { getBottleSearchText } from "@/lib/domain/search/search-text";
import type { Bottle } from "@/lib/schemas/bottle";

import { useBottles, useSetting } from "./use-catalog";
import { useSearch } from "./use-search";

type FilteredBottles = {
  /** The bottles that match the query, whatever the other filters are. */
  searchMatches: readonly Bottle[];
  visibleBottles: readonly Bottle[];
};

/** Applies the Collection's sorting, search and filters, in that order, so typing never sorts. */
export function useFilteredBottles(): FilteredBottles {
  const bottles = useBottles();
  const sort = useSetting("collectionSort");
  const { query, status, criteria } = useCollectionFilter();
  const [sorter] = useState(() => new BottleSorter());

  const sortedBottles = useMemo(() => sorter.sortBottles(bottles, sort), [sorter, bottles, sort]);
  const searchMatches = useSearch(sortedBottles, query, getBottleSearchText);
  const visibleBottles = useMemo(
    () => filterBottles(searchMatches, status, criteria),
    [searchMatches, status, criteria],
  );
  return { searchMatches, visibleBottles };
}
