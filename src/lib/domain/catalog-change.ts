import type { Catalog } from "@/lib/schemas/catalog";

/** The only sources of time and identifiers for domain functions. */
export type ChangeContext = { now: Date; createId: () => string };

/** A pure function from one snapshot to the next. It throws to refuse the change. */
export type CatalogChange = (catalog: Catalog, context: ChangeContext) => Catalog;

/** Returns one change that applies `changes` in order, so that they share a commit. */
export function combineChanges(...changes: CatalogChange[]): CatalogChange {
  return (catalog, context) => changes.reduce((result, change) => change(result, context), catalog);
}
