import { toTimestamp } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";
import type { JournalEntry } from "@/lib/schemas/bottle-records";

import { updateBottles } from "./bottles";
import type { CatalogChange } from "./catalog-change";

export type JournalEntryInput = Omit<JournalEntry, "id" | "dramId" | "editedAt">;

export function addJournalEntry(bottleId: string, input: JournalEntryInput): CatalogChange {
  return updateBottles([bottleId], (bottle, { createId }) => ({
    ...bottle,
    journalEntries: [...bottle.journalEntries, { ...input, id: createId() }],
  }));
}

/** An undone dram removes its entry, even from under an open editor. The edit is then a new entry. */
export function editJournalEntry(
  bottleId: string,
  entryId: string,
  input: JournalEntryInput,
): CatalogChange {
  return updateBottles([bottleId], (bottle, { now }) => {
    const storedEntry = bottle.journalEntries.find(({ id }) => id === entryId);
    const editedEntry = { ...storedEntry, ...input, id: entryId, editedAt: toTimestamp(now) };
    const journalEntries = storedEntry
      ? bottle.journalEntries.map((entry) => (entry === storedEntry ? editedEntry : entry))
      : [...bottle.journalEntries, editedEntry];
    return { ...bottle, journalEntries };
  });
}

export function deleteJournalEntry(bottleId: string, entryId: string): CatalogChange {
  return updateBottles([bottleId], (bottle) => ({
    ...bottle,
    journalEntries: bottle.journalEntries.filter((entry) => entry.id !== entryId),
  }));
}

/** Returns the mean of the bottle's ratings, rounded to a whole number. */
export function calculateAverageRating({ journalEntries }: Bottle): number | undefined {
  const ratings = journalEntries
    .map(({ rating }) => rating)
    .filter((rating) => rating !== undefined);
  if (ratings.length === 0) return undefined;
  return Math.round(ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length);
}
