import { fromMinorUnits, type Money, toMinorUnits } from "@/lib/format/money";
import type { WishItem } from "@/lib/schemas/wish-item";

import type { CatalogChange } from "./catalog-change";

export type WishItemInput = Omit<WishItem, "id">;

export function addWishItem(input: WishItemInput): CatalogChange {
  return (catalog, { createId }) => ({
    ...catalog,
    wishlist: [...catalog.wishlist, { ...input, id: createId() }],
  });
}

/** A restore can remove the item from under an open editor. The edit is then a new item. */
export function editWishItem(itemId: string, input: WishItemInput): CatalogChange {
  return (catalog, context) => {
    const index = catalog.wishlist.findIndex(({ id }) => id === itemId);
    if (index === -1) return addWishItem(input)(catalog, context);
    return { ...catalog, wishlist: catalog.wishlist.toSpliced(index, 1, { ...input, id: itemId }) };
  };
}

export function deleteWishItem(itemId: string): CatalogChange {
  return (catalog) => ({
    ...catalog,
    wishlist: catalog.wishlist.filter((item) => item.id !== itemId),
  });
}

/** Returns the last seen price minus the target price, or undefined unless the item has both. */
export function calculateTargetDifference(item: WishItem): Money | undefined {
  const { targetPrice, lastSeenPrice, currency } = item;
  if (targetPrice === undefined || lastSeenPrice === undefined) return undefined;
  const minorUnits =
    toMinorUnits({ amount: lastSeenPrice, currency }) -
    toMinorUnits({ amount: targetPrice, currency });
  return fromMinorUnits(minorUnits, currency);
}

/** A ratio compares items in different currencies. An item without one sorts last. */
function getPriceRatio({ targetPrice, lastSeenPrice }: WishItem): number {
  return targetPrice && lastSeenPrice !== undefined
    ? lastSeenPrice / targetPrice
    : Number.MAX_VALUE;
}

/** Sorts by last seen price relative to target, lowest first. On a tie the last added is first. */
export function sortWishItems(items: readonly WishItem[]): WishItem[] {
  return items.toReversed().sort((left, right) => getPriceRatio(left) - getPriceRatio(right));
}
