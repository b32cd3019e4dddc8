import type { FilterCriterion } from "./collection-filter";

export const UNVALUED_CRITERION: FilterCriterion = {
  field: "valueEntries",
  label: "No value",
  matchesBottle: (bottle) => bottle.valueEntries.length === 0,
};
