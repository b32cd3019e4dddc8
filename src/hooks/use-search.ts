import { useMemo } from "react";

import { SearchIndex } from "@/lib/domain/search/search-index";

/**
 * Returns the records that match `query`, in their given order. `records` must keep its identity
 * between keystrokes, and `getSearchText` must be declared outside the component.
 */
export function useSearch<TRecord>(
  records: readonly TRecord[],
  query: string,
  getSearchText: (record: TRecord) => string,
): readonly TRecord[] {
  const searchIndex = useMemo(() => new SearchIndex(getSearchText), [getSearchText]);
  return useMemo(() => searchIndex.findMatches(records, query), [searchIndex, records, query]);
}
