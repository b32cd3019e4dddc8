import { replaceCalendarDate, toCalendarDate, toTimestamp } from "@/lib/format/dates";
import type { ValueEntry } from "@/lib/schemas/bottle-records";

import { updateBottles } from "./bottles";
import type { CatalogChange } from "./catalog-change";

/** `date` is a calendar date. It defaults to today for a new entry and is unchanged by an edit. */
export type ValueEntryInput = Pick<ValueEntry, "amount" | "currency" | "note"> & { date?: string };

export function addValueEntry(bottleId: string, input: ValueEntryInput): CatalogChange {
  return updateBottles([bottleId], (bottle, { now, createId }) => {
    const { date = toCalendarDate(now), ...fields } = input;
    const recordedAt = replaceCalendarDate(toTimestamp(now), date);
    return {
      ...bottle,
      valueEntries: [...bottle.valueEntries, { ...fields, id: createId(), recordedAt }],
    };
  });
}

export function editValueEntry(
  bottleId: string,
  entryId: string,
  { date, ...fields }: ValueEntryInput,
): CatalogChange {
  return updateBottles([bottleId], (bottle) => ({
    ...bottle,
    valueEntries: bottle.valueEntries.map((entry) => {
      if (entry.id !== entryId) return entry;
      const recordedAt = date ? replaceCalendarDate(entry.recordedAt, date) : entry.recordedAt;
      return { ...entry, ...fields, recordedAt };
    }),
  }));
}

export function deleteValueEntry(bottleId: string, entryId: string): CatalogChange {
  return updateBottles([bottleId], (bottle) => ({
    ...bottle,
    valueEntries: bottle.valueEntries.filter((entry) => entry.id !== entryId),
  }));
}
