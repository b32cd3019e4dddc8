import { router } from "expo-router";

import { useProGate } from "./use-pro-gate";

/** Returns a function that opens the valuation report on `bottleIds`, or on all active bottles. */
export function useOpenReport(): (bottleIds?: readonly string[]) => void {
  const requirePro = useProGate();
  return async (bottleIds) => {
    if (!(await requirePro("report"))) return;
    router.navigate({
      pathname: "/report",
      params: bottleIds && { bottleIds: bottleIds.join(",") },
    });
  };
}
