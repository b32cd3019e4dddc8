import { type CatalogChange, combineChanges } from "@/lib/domain/catalog-change";

import { applyChange, createBottleFixture, createCatalogFixture } from "./fixtures";

export const BOTTLE_ID = "bottle";

/** Applies `changes` to a catalog with one bottle, whose id is BOTTLE_ID, and returns that bottle. */
export function applyToBottle(overrides: object, ...changes: CatalogChange[]) {
  const bottles = [createBottleFixture({ ...overrides, id: BOTTLE_ID })];
  return applyChange(createCatalogFixture({ bottles }), combineChanges(...changes)).bottles[0];
}
