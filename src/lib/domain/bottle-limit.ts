import { FREE_ACTIVE_BOTTLE_LIMIT, MAX_BOTTLE_COUNT } from "@/lib/constants/limits";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Catalog } from "@/lib/schemas/catalog";

import { ProRequiredError, UserFacingError } from "./errors";

export function isBottleActive(bottle: Pick<Bottle, "archived" | "status">): boolean {
  return !bottle.archived && bottle.status !== "finished";
}

export function getActiveBottleCount(bottles: readonly Bottle[]): number {
  return bottles.filter(isBottleActive).length;
}

/** Returns how many more active bottles the tier allows: Infinity with Pro. */
export function getRemainingSlotCount({ bottles, settings }: Catalog): number {
  if (settings.proUnlocked) return Infinity;
  return Math.max(0, FREE_ACTIVE_BOTTLE_LIMIT - getActiveBottleCount(bottles));
}

/** Throws if replacing the bottles of `catalog` with `nextBottles` would pass a limit. */
export function assertWithinBottleLimits(catalog: Catalog, nextBottles: readonly Bottle[]): void {
  if (nextBottles.length > MAX_BOTTLE_COUNT) {
    throw new UserFacingError(
      `bottle count must be at most ${MAX_BOTTLE_COUNT}, received ${nextBottles.length}`,
      `Dunnage holds up to ${formatCount(MAX_BOTTLE_COUNT, "bottle")}. Nothing was added.`,
    );
  }
  if (catalog.settings.proUnlocked) return;
  const addedCount = getActiveBottleCount(nextBottles) - getActiveBottleCount(catalog.bottles);
  if (addedCount > getRemainingSlotCount(catalog)) throw new ProRequiredError("bottleLimit");
}
