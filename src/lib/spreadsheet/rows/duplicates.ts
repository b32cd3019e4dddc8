import CRC32 from "crc-32";

import type { YieldIfDue } from "@/lib/domain/time-slicing";
import { normalizeText } from "@/lib/format/text";
import type { Bottle, BottleDetails } from "@/lib/schemas/bottle";
import type { Purchase } from "@/lib/schemas/bottle-records";

import { forEachInSlices } from "../scheduling";
import { type Cell, getCellText } from "../sheet";

/** The ways in which a row can match a bottle. */
export type RowKeys = {
  /** A hash of the row's cells, which is the same under any mapping. */
  source: string;
  /** `identity` with the current status and location. */
  state: string;
  /** A hash of the details that do not change while a bottle is owned. */
  identity: string;
};

type MatchableRow = { keys: RowKeys; quantity: number };
type PurchaseFacts = Pick<Purchase, "date" | "price">;

/** From the most exact key to the least. */
const KEY_KINDS = ["source", "state", "identity"] as const;

/** Hashes each half apart. One 32-bit hash would collide in 1 of 200 imports of 5,000 rows. */
function hashText(text: string): string {
  const middleIndex = Math.floor(text.length / 2);
  return `${CRC32.str(text.slice(0, middleIndex))}/${CRC32.str(text.slice(middleIndex))}`;
}

function createIdentityKey(details: BottleDetails, purchase: PurchaseFacts | undefined): string {
  const facts = [
    details.name,
    details.distillery,
    details.age,
    details.strengthAbv,
    details.sizeMl,
    details.bottler,
    details.caskNumber,
    details.vintageYear,
    details.bottlingYear,
    details.batch,
    details.bottleNumber,
    purchase?.date,
    purchase?.price,
  ];
  return hashText(normalizeText(facts.join("|")));
}

function createStateKey(identityKey: string, details: BottleDetails): string {
  return `${identityKey}|${details.status}|${details.location ?? ""}`;
}

export function createRowKeys(
  cells: readonly Cell[],
  details: BottleDetails,
  purchase: PurchaseFacts,
): RowKeys {
  const identity = createIdentityKey(details, purchase);
  const source = hashText(cells.map(getCellText).join("\t").trimEnd());
  return { source, state: createStateKey(identity, details), identity };
}

/** Returns a bottle's `importKey`, by which its row matches it even after the bottle is edited. */
export function formatImportKey({ source, identity }: RowKeys): string {
  return `${source} ${identity}`;
}

/** Counts the bottles of each row that `bottles` already holds. A bottle matches one row at most. */
export async function countDuplicates<TRow extends MatchableRow>(
  rows: readonly TRow[],
  bottles: readonly Bottle[],
  yieldIfDue: YieldIfDue,
): Promise<Map<TRow, number>> {
  const bottlesByKey = new Map<string, Bottle[]>();
  await forEachInSlices(bottles, yieldIfDue, (bottle) => {
    const identityKey = createIdentityKey(bottle, bottle.purchase);
    const storedKeys = bottle.importKey?.split(" ") ?? [];
    for (const key of storedKeys.concat(identityKey, createStateKey(identityKey, bottle))) {
      const candidates = bottlesByKey.get(key);
      if (candidates) candidates.push(bottle);
      else bottlesByKey.set(key, [bottle]);
    }
  });

  const matchedBottles = new Set<Bottle>();
  const duplicateCounts = new Map<TRow, number>();
  for (const keyKind of KEY_KINDS) {
    await forEachInSlices(rows, yieldIfDue, (row) => {
      const candidates = bottlesByKey.get(row.keys[keyKind]);
      let duplicateCount = duplicateCounts.get(row) ?? 0;
      while (duplicateCount < row.quantity) {
        const bottle = candidates?.pop();
        if (!bottle) break;
        if (matchedBottles.has(bottle)) continue;
        matchedBottles.add(bottle);
        duplicateCount += 1;
        duplicateCounts.set(row, duplicateCount);
      }
    });
  }
  return duplicateCounts;
}
