import { useCatalogQuery } from "@/contexts/catalog-context";
import { findBottle } from "@/lib/domain/bottles";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Catalog } from "@/lib/schemas/catalog";
import type { Settings } from "@/lib/schemas/settings";

/**
 * Returns a part of the loaded catalog, and re-renders only when that part changes. `select` must
 * return a primitive or an object that the snapshot holds; derive anything else with useMemo.
 */
export function useCatalog<TSelected>(select: (catalog: Catalog) => TSelected): TSelected {
  const query = useCatalogQuery(select);
  if (!query.isSuccess) throw new Error("useCatalog must be called below StartupGate");
  return query.data;
}

export function useBottles(): readonly Bottle[] {
  return useCatalog((catalog) => catalog.bottles);
}

export function useBottle(bottleId: string | undefined): Bottle | undefined {
  return useCatalog((catalog) => (bottleId ? findBottle(catalog, bottleId) : undefined));
}

export function useSetting<TKey extends keyof Settings>(key: TKey): Settings[TKey] {
  return useCatalog((catalog) => catalog.settings[key]);
}
