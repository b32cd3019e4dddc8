import type { WishItem } from "@/lib/schemas/wish-item";

import type { CatalogChange } from "./catalog-change";

export type WishItemInput = Omit<WishItem, "id">;

export function addWishItem(input: WishItemInput): CatalogChange {
  return (catalog, { createId }) => ({
    ...catalog,
    wishlist: [...catalog.wishlist, { ...input, id: createId() }],
  });
}

export function editWishItem(itemId: string, input: WishItemInput): CatalogChange {
  return (catalog) => ({
    ...catalog,
    wishlist: catalog.wishlist.map((item) =>
      item.id === itemId ? { ...input, id: itemId } : item,
    ),
  });
}

export function deleteWishItem(itemId: string): CatalogChange {
  return (catalog) => ({
    ...catalog,
    wishlist: catalog.wishlist.filter((item) => item.id !== itemId),
  });
}
