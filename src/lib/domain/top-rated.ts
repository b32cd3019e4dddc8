import type { Bottle } from "@/lib/schemas/bottle";

import { calculateAverageRating } from "./journal-entries";
import { sortByName } from "./name-order";

type RatedBottle = { bottle: Bottle; rating: number };

/** Returns at most `maxCount` rated bottles, the best first. The name breaks ties. */
export function findTopRated(bottles: readonly Bottle[], maxCount: number): RatedBottle[] {
  const ratings = bottles.map(calculateAverageRating);
  const topRatings = [...new Set(ratings)]
    .filter((rating) => rating !== undefined)
    .sort((left, right) => right - left)
    .slice(0, maxCount);
  return topRatings
    .flatMap((rating) => {
      const tiedBottles = bottles.filter((_, index) => ratings[index] === rating);
      return sortByName(tiedBottles).map((bottle) => ({ bottle, rating }));
    })
    .slice(0, maxCount);
}
