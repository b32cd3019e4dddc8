import { str as calculateCrc32 } from "crc-32";

import type { Bottle } from "@/lib/schemas/bottle";

import { SHARD_COUNT } from "./storage-format";

/** The bottles of each shard, keyed by shard index. A missing shard is empty. */
export type Shards = ReadonlyMap<number, readonly Bottle[]>;

/** An edited bottle appears in both lists: its old object in one and its new object in the other. */
export type BottleDiff = { removedBottles: Bottle[]; addedBottles: Bottle[] };

function getShardIndex(bottleId: string): number {
  return Math.abs(calculateCrc32(bottleId)) % SHARD_COUNT;
}

/** Compares two snapshots by object identity. */
export function diffBottles(previous: readonly Bottle[], next: readonly Bottle[]): BottleDiff {
  // Most bottles keep their index, and comparing by index keeps them out of the sets.
  const previousCandidates = new Set(previous.filter((bottle, index) => bottle !== next[index]));
  const nextCandidates = new Set(next.filter((bottle, index) => bottle !== previous[index]));
  return {
    removedBottles: [...previousCandidates].filter((bottle) => !nextCandidates.has(bottle)),
    addedBottles: [...nextCandidates].filter((bottle) => !previousCandidates.has(bottle)),
  };
}

/** Returns the new content of only those shards that `diff` changes. */
export function getChangedShards(shards: Shards, diff: BottleDiff): Shards {
  const removedBottles = new Set(diff.removedBottles);
  const changedShards = new Map<number, Bottle[]>();
  for (const bottle of [...diff.removedBottles, ...diff.addedBottles]) {
    const shardIndex = getShardIndex(bottle.id);
    const shardBottles =
      changedShards.get(shardIndex) ??
      (shards.get(shardIndex) ?? []).filter((storedBottle) => !removedBottles.has(storedBottle));
    if (!removedBottles.has(bottle)) shardBottles.push(bottle);
    changedShards.set(shardIndex, shardBottles);
  }
  return changedShards;
}
