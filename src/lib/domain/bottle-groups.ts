import { capitalizeText, normalizeText } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

import type { FilterCriterion } from "./collection-filter";
import { sortByName } from "./name-order";

export type GroupField = "category" | "location" | "region" | "distillery";

export type BottleGroup = {
  /** The normalized text of the field. It is empty for the bottles that have none. */
  id: string;
  /** The most common spelling of the text. */
  name: string;
  bottles: Bottle[];
  /** Matches exactly the bottles that belong in this group. */
  criterion: FilterCriterion;
};

function getGroupId(text = ""): string {
  return normalizeText(text.trim());
}

function createGroup(field: GroupField, name: string): BottleGroup {
  const id = getGroupId(name);
  return {
    id,
    name,
    bottles: [],
    criterion: {
      field,
      label: id === "" ? `No ${field}` : capitalizeText(name),
      matchesBottle: (bottle) => getGroupId(bottle[field]) === id,
    },
  };
}

/** Returns each exact text of `field` with its bottles, the most common first. */
function groupBySpelling(bottles: readonly Bottle[], field: GroupField): [string, Bottle[]][] {
  const bottlesBySpelling = new Map<string, Bottle[]>();
  for (const bottle of bottles) {
    const spelling = bottle[field] ?? "";
    const groupedBottles = bottlesBySpelling.get(spelling);
    if (groupedBottles) groupedBottles.push(bottle);
    else bottlesBySpelling.set(spelling, [bottle]);
  }
  return [...bottlesBySpelling].sort(
    ([leftSpelling, leftBottles], [rightSpelling, rightBottles]) =>
      rightBottles.length - leftBottles.length || (leftSpelling < rightSpelling ? -1 : 1),
  );
}

/** Groups by `field` without regard to case or accents: in name order, the blank group last. */
export function groupBottles(bottles: readonly Bottle[], field: GroupField): BottleGroup[] {
  const groupsById = new Map<string, BottleGroup>();
  for (const [spelling, groupedBottles] of groupBySpelling(bottles, field)) {
    const group = groupsById.get(getGroupId(spelling)) ?? createGroup(field, spelling);
    groupsById.set(group.id, { ...group, bottles: group.bottles.concat(groupedBottles) });
  }
  const groups = sortByName([...groupsById.values()]);
  return [...groups.filter(({ id }) => id !== ""), ...groups.filter(({ id }) => id === "")];
}
