import type { CollectionSort } from "@/lib/domain/bottle-sorter";
import { calculateAverageRating } from "@/lib/domain/journal-entries";
import { formatDate } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";

/** Formats the value by which the list is sorted, if a row does not show it anyway. */
export function formatSortDetail(
  bottle: Bottle,
  sortKey: CollectionSort["key"],
): string | undefined {
  if (sortKey === "purchaseDate") {
    const date = bottle.purchase?.date;
    return date === undefined ? "No purchase date" : `Bought ${formatDate(date)}`;
  }
  if (sortKey === "rating") {
    const rating = calculateAverageRating(bottle);
    return rating === undefined ? "Not rated" : `Rated ${rating}`;
  }
  return undefined;
}
