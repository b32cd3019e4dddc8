import { UserFacingError } from "@/lib/domain/errors";
import { getMediaFileNames, getMediaPath } from "@/lib/media/media-paths";
import type { Catalog } from "@/lib/schemas/catalog";
import { settingsSchema } from "@/lib/schemas/settings";
import type { FilePath } from "@/lib/services/file-store";

import { type BottleDiff, diffBottles, getChangedShards } from "./shards";
import { EMPTY_REVISION, getShardKey, getWishlistKey } from "./storage-format";
import { createStoredState, type StoredState } from "./stored-state";

/** Android can write a value above about 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export type CommitPlan = {
  nextState: StoredState;
  /** New keys, to write before the root. */
  entries: [string, string][];
  /** Keys and files that only the old root references, to delete after the root is written. */
  obsoleteKeys: string[];
  obsoleteFilePaths: FilePath[];
};

function serializeRecords(key: string, records: readonly unknown[]): string {
  const value = JSON.stringify(records);
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return value;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount <= MAX_VALUE_BYTES) return value;
  throw new UserFacingError(
    `value of ${key} must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
    "That is more text than can be stored in one place (about 2 MB). Shorten or delete some notes first.",
  );
}

function getObsoleteFileNames({ removedBottles, addedBottles }: BottleDiff): string[] {
  const keptFileNames = new Set(addedBottles.flatMap(getMediaFileNames));
  return removedBottles
    .flatMap(getMediaFileNames)
    .filter((fileName) => !keptFileNames.has(fileName));
}

/** Computes the writes that turn `state` into `nextCatalog`. `revision` must be unused. */
export function planCommit(state: StoredState, nextCatalog: Catalog, revision: number): CommitPlan {
  const entries: [string, string][] = [];
  const obsoleteKeys: string[] = [];

  /** Plans the replacement of one value, and returns the revision to list in the root. */
  function planValue(
    getKey: (revision: number) => string,
    oldRevision: number,
    records: readonly unknown[],
  ): number {
    if (oldRevision !== EMPTY_REVISION) obsoleteKeys.push(getKey(oldRevision));
    if (records.length === 0) return EMPTY_REVISION;
    entries.push([getKey(revision), serializeRecords(getKey(revision), records)]);
    return revision;
  }

  // A load validates the root, so invalid settings would make the whole catalog unreadable.
  if (nextCatalog.settings !== state.catalog.settings) settingsSchema.parse(nextCatalog.settings);

  const diff = diffBottles(state.catalog.bottles, nextCatalog.bottles);
  const shards = new Map(state.shards);
  const shardRevisions = [...state.root.shardRevisions];
  for (const [shardIndex, bottles] of getChangedShards(state.shards, diff)) {
    shards.set(shardIndex, bottles);
    shardRevisions[shardIndex] = planValue(
      (shardRevision) => getShardKey(shardIndex, shardRevision),
      shardRevisions[shardIndex] ?? EMPTY_REVISION,
      bottles,
    );
  }

  const wishlistRevision =
    nextCatalog.wishlist === state.catalog.wishlist
      ? state.root.wishlistRevision
      : planValue(getWishlistKey, state.root.wishlistRevision, nextCatalog.wishlist);

  const root = {
    ...state.root,
    revision,
    shardRevisions,
    wishlistRevision,
    bottleCount: nextCatalog.bottles.length,
    settings: nextCatalog.settings,
  };
  return {
    nextState: createStoredState(root, shards, nextCatalog),
    entries,
    obsoleteKeys,
    obsoleteFilePaths: getObsoleteFileNames(diff).map((fileName) =>
      getMediaPath(root.mediaDirectory, fileName),
    ),
  };
}
