import type { CatalogChange } from "@/lib/domain/catalog-change";
import { updateSettings } from "@/lib/domain/settings";

/** Stores the store's answer. An unchanged answer, as on each foreground, writes nothing. */
export function setProUnlocked(proUnlocked: boolean): CatalogChange {
  return (catalog, context) =>
    catalog.settings.proUnlocked === proUnlocked
      ? catalog
      : updateSettings({ proUnlocked })(catalog, context);
}
