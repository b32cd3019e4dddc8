import type { Bottle } from "@/lib/schemas/bottle";
import type { WishItem } from "@/lib/schemas/wish-item";
import type { KeyValueStore } from "@/lib/services/key-value-store";

import { EMPTY_REVISION, getShardKey, getWishlistKey, type StoredRoot } from "./storage-format";
import { createStoredState, type StoredState } from "./stored-state";

/** Records were validated on their way in, so a load checks only that each value is complete. */
function parseRecords<TRecord>(key: string, value: string | null | undefined): TRecord[] {
  const records: unknown = JSON.parse(value ?? "null");
  if (!Array.isArray(records)) throw new Error(`key ${key} must hold a JSON array`);
  return records as TRecord[];
}

/** Reads the catalog that `root` names. Rejects if any part is missing or unreadable. */
export async function readState(store: KeyValueStore, root: StoredRoot): Promise<StoredState> {
  const shardKeys = root.shardRevisions.flatMap((revision, shardIndex) =>
    revision === EMPTY_REVISION ? [] : [{ shardIndex, key: getShardKey(shardIndex, revision) }],
  );
  const values = new Map(
    shardKeys.length > 0 ? await store.multiGet(shardKeys.map(({ key }) => key)) : [],
  );
  const shards = new Map(
    shardKeys.map(({ shardIndex, key }) => [
      shardIndex,
      parseRecords<Bottle>(key, values.get(key)),
    ]),
  );

  const bottles = [...shards.values()].flat();
  if (bottles.length !== root.bottleCount) {
    throw new Error(`shards must hold ${root.bottleCount} bottles, found ${bottles.length}`);
  }

  const wishlistKey = getWishlistKey(root.wishlistRevision);
  const wishlist =
    root.wishlistRevision === EMPTY_REVISION
      ? []
      : parseRecords<WishItem>(wishlistKey, await store.getItem(wishlistKey));

  return createStoredState(root, shards, { bottles, wishlist });
}
