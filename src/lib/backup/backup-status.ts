import type { CatalogChange } from "@/lib/domain/catalog-change";
import type { Catalog } from "@/lib/schemas/catalog";

import type { CreatedBackup } from "./create-backup";

/** Returns whether `backup` holds the bottles and wishlist of `catalog`. */
export function isBackupCurrent({ snapshot }: CreatedBackup, catalog: Catalog): boolean {
  return snapshot.bottles === catalog.bottles && snapshot.wishlist === catalog.wishlist;
}

export function isBackupExported({ createdAt }: CreatedBackup, { settings }: Catalog): boolean {
  return settings.lastBackupAt === createdAt;
}

/** Returns whether `backup` is of a replaced catalog, or is already exported and out of date. */
export function isBackupObsolete(backup: CreatedBackup, catalog: Catalog): boolean {
  if (backup.snapshot.mediaDirectory !== catalog.mediaDirectory) return true;
  return isBackupExported(backup, catalog) && !isBackupCurrent(backup, catalog);
}

/** Records that `backup` was handed to the user. A change after its snapshot still needs one. */
export function recordBackupExport(backup: CreatedBackup): CatalogChange {
  return (catalog) => ({
    ...catalog,
    settings: {
      ...catalog.settings,
      lastBackupAt: backup.createdAt,
      firstChangeSinceBackupAt: isBackupCurrent(backup, catalog) ? undefined : backup.createdAt,
    },
  });
}
