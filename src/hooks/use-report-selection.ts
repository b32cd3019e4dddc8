import { useCallback, useMemo, useState } from "react";

import { isBottleActive } from "@/lib/domain/bottle-limit";
import { sortByName } from "@/lib/domain/name-order";
import type { Bottle } from "@/lib/schemas/bottle";

import { useBottles } from "./use-catalog";

export type ReportSelection = {
  /** The bottles that a report can list: the active ones, in name order. */
  activeBottles: readonly Bottle[];
  selectedBottles: readonly Bottle[];
  selectedIds: ReadonlySet<string>;
  /** How many of the initial bottles are finished or archived. */
  inactiveCount: number;
  setSelected: (bottles: readonly Bottle[], isSelected: boolean) => void;
};

/** The selection starts as `initialIds`, or as every active bottle. */
export function useReportSelection(initialIds?: readonly string[]): ReportSelection {
  const bottles = useBottles();
  const activeBottles = useMemo(() => sortByName(bottles.filter(isBottleActive)), [bottles]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    () => new Set(initialIds ?? activeBottles.map(({ id }) => id)),
  );
  const selectedBottles = useMemo(
    () => activeBottles.filter(({ id }) => selectedIds.has(id)),
    [activeBottles, selectedIds],
  );

  const setSelected = useCallback((changedBottles: readonly Bottle[], isSelected: boolean) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const { id } of changedBottles) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  const inactiveCount = selectedIds.size - selectedBottles.length;
  return { activeBottles, selectedBottles, selectedIds, inactiveCount, setSelected };
}
