import { selectionAsync } from "expo-haptics";
import { useCallback, useMemo, useState } from "react";

import type { Bottle } from "@/lib/schemas/bottle";

export type BottleSelection = {
  /** Undefined outside selection mode. */
  selectedIds?: ReadonlySet<string>;
  /** Leaves out what the filters hide, so that a bulk action never changes an unlisted bottle. */
  selectedBottles: readonly Bottle[];
  isAllSelected: boolean;
  /** Also enters selection mode. It keeps its identity across renders. */
  toggleBottle: (bottleId: string) => void;
  toggleAll: () => void;
  endSelection: () => void;
};

export function useBottleSelection(visibleBottles: readonly Bottle[]): BottleSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const selectedBottles = useMemo(
    () => (selectedIds ? visibleBottles.filter(({ id }) => selectedIds.has(id)) : []),
    [visibleBottles, selectedIds],
  );
  const isAllSelected =
    visibleBottles.length > 0 && selectedBottles.length === visibleBottles.length;

  const toggleBottle = useCallback((bottleId: string) => {
    void selectionAsync();
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(bottleId)) nextIds.add(bottleId);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    selectedBottles,
    isAllSelected,
    toggleBottle,
    toggleAll: () =>
      setSelectedIds(new Set(isAllSelected ? [] : visibleBottles.map(({ id }) => id))),
    endSelection: () => setSelectedIds(undefined),
  };
}
