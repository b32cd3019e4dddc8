import type { Bottle } from "@/lib/schemas/bottle";

import { isBottleActive } from "./bottle-limit";

export const STATUS_FILTERS = ["active", "open", "sealed", "finished", "archived"] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** Every bottle has exactly one of these. */
const DISJOINT_STATUS_FILTERS = ["active", "finished", "archived"] as const;

type BottlePredicate = (bottle: Bottle) => boolean;

/** One removable condition of a filter. */
export type FilterCriterion = {
  /** Criteria on one field are alternatives. */
  field: keyof Bottle;
  label: string;
  matchesBottle: BottlePredicate;
};

export type CollectionFilter = {
  query: string;
  status: StatusFilter;
  criteria: readonly FilterCriterion[];
};

export const DEFAULT_FILTER: CollectionFilter = { query: "", status: "active", criteria: [] };

const STATUS_PREDICATES: Record<StatusFilter, BottlePredicate> = {
  active: isBottleActive,
  open: (bottle) => !bottle.archived && bottle.status === "open",
  sealed: (bottle) => !bottle.archived && bottle.status === "sealed",
  finished: (bottle) => !bottle.archived && bottle.status === "finished",
  archived: (bottle) => bottle.archived,
};

export function isDefaultFilter({ query, status, criteria }: CollectionFilter): boolean {
  return query.trim() === "" && status === DEFAULT_FILTER.status && criteria.length === 0;
}

/** Keeps the bottles that have `status` and match at least one criterion on each field. */
export function filterBottles(
  bottles: readonly Bottle[],
  status: StatusFilter,
  criteria: readonly FilterCriterion[] = [],
): Bottle[] {
  let remainingBottles = bottles.filter(STATUS_PREDICATES[status]);
  for (const field of new Set(criteria.map((criterion) => criterion.field))) {
    const alternatives = criteria.filter((criterion) => criterion.field === field);
    remainingBottles = remainingBottles.filter((bottle) =>
      alternatives.some(({ matchesBottle }) => matchesBottle(bottle)),
    );
  }
  return remainingBottles;
}

export function getCriterionKey({ field, label }: FilterCriterion): string {
  return `${field}/${label}`;
}

/** Removes `criterion` if `criteria` has it, and appends it otherwise. */
export function toggleCriterion(
  criteria: readonly FilterCriterion[],
  criterion: FilterCriterion,
): FilterCriterion[] {
  const key = getCriterionKey(criterion);
  const otherCriteria = criteria.filter((other) => getCriterionKey(other) !== key);
  return otherCriteria.length < criteria.length ? otherCriteria : [...criteria, criterion];
}

/** Counts `searchMatches` per status, for each status of which `filter` hides at least one. */
export function countOtherMatches(
  searchMatches: readonly Bottle[],
  filter: CollectionFilter,
): { status: StatusFilter; matchCount: number }[] {
  return DISJOINT_STATUS_FILTERS.flatMap((status) => {
    const matches = filterBottles(searchMatches, status);
    const visibleCount = filterBottles(matches, filter.status, filter.criteria).length;
    return visibleCount < matches.length ? { status, matchCount: matches.length } : [];
  });
}
