import * as z from "zod";

import type { ReplacedCatalogSummary } from "@/lib/schemas/catalog";
import { idSchema, timestampSchema } from "@/lib/schemas/primitives";
import { type Settings, settingsSchema } from "@/lib/schemas/settings";

export const FORMAT_VERSION = 1;
export const SHARD_COUNT = 256;
export const ROOT_KEY = "catalog:root";

/** Starts every key that a root can reference. Each such key ends in its revision. */
const DATA_KEY_PREFIX = "catalog:data:";

/** The revision of a shard or wishlist that is empty, and so has no key. */
export const EMPTY_REVISION = 0;

/** iOS replaces a value atomically only while it is longer than 1,024 characters. */
const MIN_ROOT_LENGTH = 1025;

const revisionSchema = z.int().min(0);

const catalogRootSchema = z.object({
  shardRevisions: z.array(revisionSchema).length(SHARD_COUNT),
  wishlistRevision: revisionSchema,
  bottleCount: z.int().min(0),
  mediaDirectory: idSchema,
  settings: settingsSchema,
});
/** Names the keys and the media directory that make up one catalog. */
export type CatalogRoot = z.infer<typeof catalogRootSchema>;

const storedRootSchema = catalogRootSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The highest revision that a referenced key can have. */
  revision: revisionSchema,
  /** The catalog that the last restore replaced. */
  previousRoot: catalogRootSchema.extend({ replacedAt: timestampSchema }).optional(),
  /** Data that failed to load and was replaced from the recovery screen. */
  quarantine: z
    .object({ keys: z.array(z.string()), mediaDirectories: z.array(z.string()) })
    .optional(),
});
export type StoredRoot = z.infer<typeof storedRootSchema>;

export class NewerFormatError extends Error {
  override name = "NewerFormatError";

  constructor(formatVersion: number) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`);
  }
}

export function createEmptyRoot(settings: Settings, mediaDirectory: string): StoredRoot {
  return {
    formatVersion: FORMAT_VERSION,
    revision: EMPTY_REVISION,
    shardRevisions: new Array<number>(SHARD_COUNT).fill(EMPTY_REVISION),
    wishlistRevision: EMPTY_REVISION,
    bottleCount: 0,
    mediaDirectory,
    settings,
  };
}

export function serializeRoot(root: StoredRoot): string {
  return JSON.stringify(root).padEnd(MIN_ROOT_LENGTH);
}

export function parseRoot(rootText: string): StoredRoot {
  const json: unknown = JSON.parse(rootText);
  const { formatVersion } = z.object({ formatVersion: z.int() }).parse(json);
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return storedRootSchema.parse(json);
}

/** Returns only the fields of `root` that describe its own catalog. */
export function toCatalogRoot(root: CatalogRoot): CatalogRoot {
  return catalogRootSchema.parse(root);
}

export function summarizeReplacedCatalog(root: StoredRoot): ReplacedCatalogSummary | undefined {
  if (root.previousRoot) {
    const { replacedAt, bottleCount } = root.previousRoot;
    return { isReadable: true, replacedAt, bottleCount };
  }
  return root.quarantine && { isReadable: false };
}

export function getShardKey(shardIndex: number, revision: number): string {
  return `${DATA_KEY_PREFIX}shard-${shardIndex}:${revision}`;
}

export function getWishlistKey(revision: number): string {
  return `${DATA_KEY_PREFIX}wishlist:${revision}`;
}

export function getQuarantinedRootKey(revision: number): string {
  return `${DATA_KEY_PREFIX}root:${revision}`;
}

export function isDataKey(key: string): boolean {
  return key.startsWith(DATA_KEY_PREFIX);
}

export function getKeyRevision(dataKey: string): number {
  return Number(dataKey.slice(dataKey.lastIndexOf(":") + 1));
}

function getCatalogKeys({ shardRevisions, wishlistRevision }: CatalogRoot): string[] {
  const keys = shardRevisions.flatMap((revision, shardIndex) =>
    revision === EMPTY_REVISION ? [] : [getShardKey(shardIndex, revision)],
  );
  return wishlistRevision === EMPTY_REVISION ? keys : [...keys, getWishlistKey(wishlistRevision)];
}

export function getReferencedKeys(root: StoredRoot): Set<string> {
  return new Set([
    ...getCatalogKeys(root),
    ...(root.previousRoot ? getCatalogKeys(root.previousRoot) : []),
    ...(root.quarantine?.keys ?? []),
  ]);
}

export function getReferencedMediaDirectories(root: StoredRoot): Set<string> {
  return new Set([
    root.mediaDirectory,
    ...(root.previousRoot ? [root.previousRoot.mediaDirectory] : []),
    ...(root.quarantine?.mediaDirectories ?? []),
  ]);
}
