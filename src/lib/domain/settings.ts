import { CURRENCIES } from "@/lib/constants/currencies";
import { toTimestamp } from "@/lib/format/dates";
import type { Catalog } from "@/lib/schemas/catalog";
import type { Settings } from "@/lib/schemas/settings";
import type { DeviceInfo } from "@/lib/services/device-info";

import type { CatalogChange } from "./catalog-change";

export function createDefaultSettings({
  currencyCode,
  regionCode,
}: Pick<DeviceInfo, "currencyCode" | "regionCode">): Settings {
  return {
    theme: "system",
    defaultCurrency: currencyCode && CURRENCIES.has(currencyCode) ? currencyCode : "USD",
    volumeUnit: "ml",
    strengthUnit: "abv",
    defaultPourMl: 30,
    defaultBottleSizeMl: regionCode === "US" || regionCode === "CA" ? 750 : 700,
    collectionView: "list",
    collectionSort: { key: "name", direction: "ascending" },
    ageConfirmed: false,
    onboardingDone: false,
    lockEnabled: false,
    biometricsEnabled: false,
    diagnosticsEnabled: true,
    proUnlocked: false,
  };
}

export function updateSettings(changedSettings: Partial<Settings>): CatalogChange {
  return (catalog) => ({ ...catalog, settings: { ...catalog.settings, ...changedSettings } });
}

/** Sets `firstChangeSinceBackupAt` if it is unset and `next` changes the bottles or wishlist. */
export function trackChangeSinceBackup(previous: Catalog, next: Catalog, now: Date): Catalog {
  const hasRecordChanges = next.bottles !== previous.bottles || next.wishlist !== previous.wishlist;
  if (!hasRecordChanges || next.settings.firstChangeSinceBackupAt) return next;
  return { ...next, settings: { ...next.settings, firstChangeSinceBackupAt: toTimestamp(now) } };
}
