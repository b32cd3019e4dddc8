import { randomUUID } from "node:crypto";

import type { CatalogChange } from "@/lib/domain/catalog-change";
import { createDefaultSettings } from "@/lib/domain/settings";
import type { Bottle } from "@/lib/schemas/bottle";
import type { JournalEntry, Photo, ValueEntry } from "@/lib/schemas/bottle-records";
import type { Catalog } from "@/lib/schemas/catalog";
import type { Settings } from "@/lib/schemas/settings";
import type { WishItem } from "@/lib/schemas/wish-item";

/** Local noon on 9 January 2027. */
export const TEST_NOW = new Date(2027, 0, 9, 12);

export type CatalogOverrides = Partial<Omit<Catalog, "settings">> & {
  settings?: Partial<Settings>;
};

let fixtureCount = 0;

function createFixtureId(prefix: string) {
  fixtureCount += 1;
  return `${prefix}-${fixtureCount}`;
}

export function createBottleFixture(overrides: Partial<Bottle> = {}): Bottle {
  return {
    id: createFixtureId("bottle"),
    name: "Springbank 15",
    category: "single malt",
    sizeMl: 700,
    status: "sealed",
    fillPercent: 100,
    archived: false,
    createdAt: "2026-03-01T12:00:00Z",
    updatedAt: "2026-03-01T12:00:00Z",
    photos: [],
    documents: [],
    drams: [],
    journalEntries: [],
    valueEntries: [],
    ...overrides,
  };
}

/** Returns bottles named "Bottle 1" to "Bottle `count`". */
export function createBottleFixtures(count: number, overrides: Partial<Bottle> = {}): Bottle[] {
  return Array.from({ length: count }, (_, index) =>
    createBottleFixture({ name: `Bottle ${index + 1}`, ...overrides }),
  );
}

export function createValueEntryFixture(overrides: Partial<ValueEntry> = {}): ValueEntry {
  return {
    id: createFixtureId("value"),
    amount: 100,
    currency: "GBP",
    recordedAt: "2026-06-01T12:00:00Z",
    ...overrides,
  };
}

export function createJournalEntryFixture(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return { id: createFixtureId("entry"), date: "2026-06-01", ...overrides };
}

export function createPhotoFixture(overrides: Partial<Photo> = {}): Photo {
  const id = createFixtureId("photo");
  return {
    id,
    fileUri: `${id}.jpg`,
    thumbnailUri: `${id}-thumbnail.jpg`,
    isPrimary: false,
    ...overrides,
  };
}

export function createWishItemFixture(overrides: Partial<WishItem> = {}): WishItem {
  return { id: createFixtureId("wish"), name: "Springbank 21", currency: "GBP", ...overrides };
}

/** Returns the catalog of a free user in Britain who has finished the first run. */
export function createCatalogFixture({ settings, ...overrides }: CatalogOverrides = {}): Catalog {
  return {
    bottles: [],
    wishlist: [],
    mediaDirectory: "media-fixture",
    ...overrides,
    settings: {
      ...createDefaultSettings({ currencyCode: "GBP", regionCode: "GB" }),
      ageConfirmed: true,
      onboardingDone: true,
      ...settings,
    },
  };
}

/** Applies a domain change without a repository. */
export function applyChange(catalog: Catalog, change: CatalogChange, now = TEST_NOW): Catalog {
  return change(catalog, { now, createId: () => randomUUID() });
}
