import type { CatalogChange } from "@/lib/domain/catalog-change";
import { updateSettings } from "@/lib/domain/settings";
import type { Catalog } from "@/lib/schemas/catalog";

import type { CreatedBackup } from "./create-backup";

/** Returns whether `backup` holds the bottles and wishlist of `catalog`. */
export function isBackupCurrent({ snapshot }: CreatedBackup, catalog: Catalog): boolean {
  return snapshot.bottles === catalog.bottles && snapshot.wishlist === catalog.wishlist;
}

/** Returns whether recordBackupExport has recorded `backup`. */
export function isBackupExported({ createdAt }: CreatedBackup, { settings }: Catalog): boolean {
  return settings.lastBackupAt === createdAt;
}

function isCatalogReplaced({ snapshot }: CreatedBackup, catalog: Catalog): boolean {
  return snapshot.mediaDirectory !== catalog.mediaDirectory;
}

/** Returns whether `backup` is of a replaced catalog, or is already exported and out of date. */
export function isBackupObsolete(backup: CreatedBackup, catalog: Catalog): boolean {
  if (isCatalogReplaced(backup, catalog)) return true;
  return isBackupExported(backup, catalog) && !isBackupCurrent(backup, catalog);
}

/**
 * Records that a copy of `backup` is known to exist outside the app. A change after its snapshot
 * still needs a backup, and a catalog that was restored during the export keeps its own dates.
 */
export function recordBackupExport(backup: CreatedBackup): CatalogChange {
  return (catalog, context) => {
    if (isCatalogReplaced(backup, catalog)) return catalog;
    return updateSettings({
      lastBackupAt: backup.createdAt,
      firstChangeSinceBackupAt: isBackupCurrent(backup, catalog) ? undefined : backup.createdAt,
    })(catalog, context);
  };
}
