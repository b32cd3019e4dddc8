import { useEffect, useMemo, useState } from "react";

import { SearchIndex } from "@/lib/domain/search/search-index";
import { CancellationError, createTimeSlicer } from "@/lib/domain/time-slicing";

type BackgroundSearch<TRecord> = {
  matches: readonly TRecord[];
  /** True while the query waits for the index. `matches` is then stale or unfiltered. */
  isSearching: boolean;
};

/** useSearch for more text than one frame can index. The index is built in time slices. */
export function useBackgroundSearch<TRecord>(
  records: readonly TRecord[],
  query: string,
  getSearchText: (record: TRecord) => string,
): BackgroundSearch<TRecord> {
  const [searchIndex] = useState(() => new SearchIndex(getSearchText));
  const [indexedRecords, setIndexedRecords] = useState<readonly TRecord[]>();

  useEffect(() => {
    const controller = new AbortController();
    searchIndex.indexRecords(records, createTimeSlicer(controller.signal)).then(
      () => setIndexedRecords(records),
      (error: unknown) => {
        if (!(error instanceof CancellationError)) throw error;
      },
    );
    return () => controller.abort();
  }, [searchIndex, records]);

  const matches = useMemo(
    () => (query && indexedRecords ? searchIndex.findMatches(indexedRecords, query) : records),
    [searchIndex, indexedRecords, records, query],
  );
  return { matches, isSearching: query !== "" && indexedRecords !== records };
}
