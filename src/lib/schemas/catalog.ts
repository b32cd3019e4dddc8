import type { Bottle } from "./bottle";
import type { Settings } from "./settings";
import type { WishItem } from "./wish-item";

/** What a restore replaced. Data that had failed to load is kept, but cannot be switched back to. */
export type ReplacedCatalogSummary =
  { isReadable: true; replacedAt: string; bottleCount: number } | { isReadable: false };

/** An immutable snapshot of everything that the app stores. */
export type Catalog = {
  /** In no defined order. An unchanged bottle keeps its object identity across snapshots. */
  readonly bottles: readonly Bottle[];
  readonly wishlist: readonly WishItem[];
  readonly settings: Settings;
  /** The name of the directory that holds this catalog's photos and documents. */
  readonly mediaDirectory: string;
  readonly replacedCatalog?: ReplacedCatalogSummary;
};
