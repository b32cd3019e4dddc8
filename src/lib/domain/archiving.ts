import { toCalendarDate } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";

import { editBottle, updateBottles } from "./bottles";
import type { CatalogChange } from "./catalog-change";

export type ArchiveInput = Pick<
  Bottle,
  "archivedAt" | "archiveReason" | "salePrice" | "saleCurrency"
>;

/** Archives the bottles, dated today by default. An archived bottle keeps its earlier record. */
export function archiveBottles(bottleIds: readonly string[], input: ArchiveInput): CatalogChange {
  return updateBottles(bottleIds, (bottle, { now }) => {
    if (bottle.archived) return bottle;
    const archivedAt = input.archivedAt ?? toCalendarDate(now);
    return { ...bottle, ...input, archived: true, archivedAt };
  });
}

/** Replaces all archive details of an archived bottle. It needs no free slot, unlike unarchiving. */
export function editArchiveDetails(
  bottleId: string,
  { archivedAt, archiveReason, salePrice, saleCurrency }: ArchiveInput,
): CatalogChange {
  return editBottle(bottleId, { archivedAt, archiveReason, salePrice, saleCurrency });
}

export function unarchiveBottles(bottleIds: readonly string[]): CatalogChange {
  return updateBottles(bottleIds, (bottle) => {
    const { archivedAt, archiveReason, salePrice, saleCurrency, ...remainingFields } = bottle;
    return { ...remainingFields, archived: false };
  });
}
