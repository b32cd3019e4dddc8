import type { FilterCriterion } from "./collection-filter";

const RUNNING_LOW_FILL_PERCENT = 25;

export const UNVALUED_CRITERION: FilterCriterion = {
  field: "valueEntries",
  label: "No value",
  matchesBottle: (bottle) => bottle.valueEntries.length === 0,
};

export const RUNNING_LOW_CRITERION: FilterCriterion = {
  field: "fillPercent",
  label: "Running low",
  // Rounded as on screen, so that every bottle shown at the threshold is included.
  matchesBottle: ({ status, fillPercent }) =>
    status === "open" && Math.round(fillPercent) <= RUNNING_LOW_FILL_PERCENT,
};
