import type { Bottle } from "@/lib/schemas/bottle";
import type { Preferences } from "@/lib/schemas/settings";

import { calculateAverageRating } from "./journal-entries";
import { applyOrder, getNameOrder } from "./name-order";
import { getLatestValue, sumByCurrency } from "./valuation";

export type CollectionSort = Preferences["collectionSort"];

type SortValueReader = (bottle: Bottle) => number | string | undefined;

const SORT_VALUE_READERS: Record<Exclude<CollectionSort["key"], "name">, SortValueReader> = {
  purchaseDate: (bottle) => bottle.purchase?.date,
  latestValue: (bottle) => getLatestValue(bottle)?.amount,
  rating: calculateAverageRating,
  fill: (bottle) => bottle.fillPercent,
  age: (bottle) => bottle.age,
};

/** A stable sort. Bottles without a sort value come last in both directions. */
function sortByValue(
  bottles: readonly Bottle[],
  readValue: SortValueReader,
  direction: CollectionSort["direction"],
): Bottle[] {
  const sign = direction === "ascending" ? 1 : -1;
  return bottles
    .map((bottle, index) => ({ bottle, index, value: readValue(bottle) }))
    .sort((left, right) => {
      if (left.value === right.value) return left.index - right.index;
      if (left.value === undefined) return 1;
      if (right.value === undefined) return -1;
      return left.value < right.value ? -sign : sign;
    })
    .map(({ bottle }) => bottle);
}

/** Amounts in different currencies are not comparable. The most used currency comes first. */
function sortByCurrency(bottles: readonly Bottle[]): Bottle[] {
  const totals = sumByCurrency(bottles.flatMap((bottle) => getLatestValue(bottle) ?? []));
  const ranks = new Map<string | undefined, number>(
    totals.map(({ currency }, rank) => [currency, rank]),
  );
  return sortByValue(bottles, (bottle) => ranks.get(getLatestValue(bottle)?.currency), "ascending");
}

function hasSameNames(left: readonly Bottle[], right: readonly Bottle[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ id, name }, index) => id === right[index]?.id && name === right[index].name)
  );
}

/** Sorts successive snapshots, and reuses the name order until a name or the set of bottles changes. */
export class BottleSorter {
  private previousBottles: readonly Bottle[] = [];
  private nameOrder: readonly number[] = [];

  /** The name breaks ties. */
  sortBottles(bottles: readonly Bottle[], { key, direction }: CollectionSort): Bottle[] {
    if (!hasSameNames(bottles, this.previousBottles)) this.nameOrder = getNameOrder(bottles);
    this.previousBottles = bottles;

    const bottlesByName = applyOrder(bottles, this.nameOrder);
    if (key === "name") return direction === "ascending" ? bottlesByName : bottlesByName.reverse();
    const sortedBottles = sortByValue(bottlesByName, SORT_VALUE_READERS[key], direction);
    return key === "latestValue" ? sortByCurrency(sortedBottles) : sortedBottles;
  }
}
