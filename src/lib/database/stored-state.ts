import type { Catalog } from "@/lib/schemas/catalog";

import type { Shards } from "./shards";
import { type StoredRoot, summarizeReplacedCatalog } from "./storage-format";

/** A snapshot together with the root and shards under which it is stored. */
export type StoredState = { root: StoredRoot; shards: Shards; catalog: Catalog };

export function createStoredState(
  root: StoredRoot,
  shards: Shards,
  { bottles, wishlist }: Pick<Catalog, "bottles" | "wishlist">,
): StoredState {
  const { settings, mediaDirectory } = root;
  const replacedCatalog = summarizeReplacedCatalog(root);
  return {
    root,
    shards,
    catalog: { bottles, wishlist, settings, mediaDirectory, replacedCatalog },
  };
}

export function createEmptyState(emptyRoot: StoredRoot): StoredState {
  return createStoredState(emptyRoot, new Map(), { bottles: [], wishlist: [] });
}
