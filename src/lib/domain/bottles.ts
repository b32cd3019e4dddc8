import { getCalendarDate, toCalendarDate, toTimestamp } from "@/lib/format/dates";
import type { Bottle, BottleDetails } from "@/lib/schemas/bottle";
import type { Photo, Purchase } from "@/lib/schemas/bottle-records";
import type { Catalog } from "@/lib/schemas/catalog";

import { assertWithinBottleLimits } from "./bottle-limit";
import type { CatalogChange, ChangeContext } from "./catalog-change";
import { UserFacingError } from "./errors";

export type BottleInput = BottleDetails & { purchase?: Omit<Purchase, "id"> };

/** A new bottle's details, with any records that it starts with. */
export type NewBottleInput = BottleInput &
  Partial<Omit<Bottle, keyof BottleInput | "id" | "createdAt" | "updatedAt">>;

type BottleUpdate = (bottle: Bottle, context: ChangeContext) => Bottle;

export function findBottle(catalog: Catalog, bottleId: string): Bottle | undefined {
  return catalog.bottles.find((bottle) => bottle.id === bottleId);
}

export function getPrimaryPhoto({ photos }: Pick<Bottle, "photos">): Photo | undefined {
  return photos.find((photo) => photo.isPrimary) ?? photos[0];
}

/** Clears the fields that the bottle's status rules out. */
function applyStatusRules(bottle: Bottle): Bottle {
  switch (bottle.status) {
    case "sealed":
      return { ...bottle, openedAt: undefined, finishedAt: undefined };
    case "open":
      return { ...bottle, finishedAt: undefined };
    case "finished":
      return { ...bottle, fillPercent: 0 };
  }
}

function buildBottle(input: NewBottleInput, { now, createId }: ChangeContext): Bottle {
  const timestamp = toTimestamp(now);
  return applyStatusRules({
    archived: false,
    photos: [],
    documents: [],
    drams: [],
    journalEntries: [],
    valueEntries: [],
    ...input,
    id: createId(),
    purchase: input.purchase && { ...input.purchase, id: createId() },
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Appends one bottle per input. */
export function addBottles(inputs: readonly NewBottleInput[]): CatalogChange {
  return (catalog, context) => {
    const bottles = [...catalog.bottles, ...inputs.map((input) => buildBottle(input, context))];
    assertWithinBottleLimits(catalog, bottles);
    return { ...catalog, bottles };
  };
}

/** Applies `update` to each listed bottle without checking the limits. Only undo may skip them. */
export function updateBottlesUnchecked(
  bottleIds: readonly string[],
  update: BottleUpdate,
): CatalogChange {
  return (catalog, context) => {
    const remainingIds = new Set(bottleIds);
    const updatedAt = toTimestamp(context.now);
    const bottles = catalog.bottles.map((bottle) =>
      remainingIds.delete(bottle.id) ? { ...update(bottle, context), updatedAt } : bottle,
    );
    if (remainingIds.size > 0) {
      throw new UserFacingError(
        `bottleIds has ${remainingIds.size} ids that are not in the catalog`,
        "That bottle is no longer in your collection.",
      );
    }
    return { ...catalog, bottles };
  };
}

/** Applies `update` to each listed bottle and sets its `updatedAt`. */
export function updateBottles(bottleIds: readonly string[], update: BottleUpdate): CatalogChange {
  return (catalog, context) => {
    const nextCatalog = updateBottlesUnchecked(bottleIds, update)(catalog, context);
    assertWithinBottleLimits(catalog, nextCatalog.bottles);
    return nextCatalog;
  };
}

/** Overwrites the fields in `input`. A change of status without a date is dated today. */
export function editBottle(bottleId: string, input: Partial<NewBottleInput>): CatalogChange {
  return updateBottles([bottleId], (bottle, { now, createId }) => {
    const { purchase, ...edited } = { ...bottle, ...input };
    const wasOpened = bottle.status === "sealed" && edited.status === "open";
    const wasFinished = bottle.status !== "finished" && edited.status === "finished";
    return applyStatusRules({
      ...edited,
      purchase: purchase && { ...purchase, id: bottle.purchase?.id ?? createId() },
      openedAt: edited.openedAt ?? (wasOpened ? toCalendarDate(now) : undefined),
      finishedAt: edited.finishedAt ?? (wasFinished ? toCalendarDate(now) : undefined),
    });
  });
}

/** Returns the newest dram's calendar date, or undefined unless a dram emptied the bottle. */
function findEmptiedDate(bottle: Bottle): string | undefined {
  const drams = bottle.drams.filter((dram) => !dram.undone);
  if (drams.at(-1)?.fillAfter !== 0) return undefined;
  const dates = drams.map((dram) => getCalendarDate(dram.at));
  return dates.sort().at(-1);
}

/** Marks an empty bottle finished. It changes nothing if an undo has refilled the bottle. */
export function finishBottle(bottleId: string): CatalogChange {
  return (catalog, context) => {
    const bottle = findBottle(catalog, bottleId);
    if (bottle?.fillPercent !== 0) return catalog;
    const finishedAt = findEmptiedDate(bottle);
    return editBottle(bottleId, { status: "finished", finishedAt })(catalog, context);
  };
}

export function moveBottles(bottleIds: readonly string[], location?: string): CatalogChange {
  return updateBottles(bottleIds, (bottle) => ({ ...bottle, location }));
}

/** Undoes a move: gives each bottle the location that it has in `previousBottles`. */
export function restoreLocations(previousBottles: readonly Bottle[]): CatalogChange {
  const locationsById = new Map(previousBottles.map(({ id, location }) => [id, location]));
  return updateBottles([...locationsById.keys()], (bottle) => ({
    ...bottle,
    location: locationsById.get(bottle.id),
  }));
}

/** Removes the bottles with all their records. The repository then deletes their files. */
export function deleteBottles(bottleIds: readonly string[]): CatalogChange {
  const deletedIds = new Set(bottleIds);
  return (catalog) => ({
    ...catalog,
    bottles: catalog.bottles.filter((bottle) => !deletedIds.has(bottle.id)),
  });
}
