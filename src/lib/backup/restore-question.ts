import { formatRecentDate } from "@/lib/format/dates";
import { formatCount, formatInteger } from "@/lib/format/text";
import type { Catalog } from "@/lib/schemas/catalog";

import type { Manifest } from "./manifest";

export const QUARANTINE_NOTICE =
  "The old data is set aside on this phone, but the app can't switch back to it.";

type RestoreQuestion = { title: string; message: string; confirmLabel: string };

function describeConsequences(catalog: Catalog | undefined): string {
  if (!catalog) return QUARANTINE_NOTICE;
  const undoText = "Your collection and wishlist are set aside, so you can undo this.";
  const { replacedCatalog } = catalog;
  if (!replacedCatalog?.isReadable) return undoText;
  const bottles = formatCount(replacedCatalog.bottleCount, "bottle");
  return `${undoText} The collection set aside by your last restore (${bottles}) is deleted for good.`;
}

/** Words the confirmation of a verified backup. `catalog` is undefined after a failed load. */
export function createRestoreQuestion(
  { counts, createdAt }: Manifest,
  catalog: Catalog | undefined,
  now: Date,
): RestoreQuestion {
  const date = formatRecentDate(createdAt, now);
  const message = describeConsequences(catalog);
  if (!catalog || catalog.bottles.length === 0) {
    const title = `Restore ${formatCount(counts.bottles, "bottle")} from ${date}?`;
    return { title, message, confirmLabel: "Restore" };
  }
  const currentBottles = formatCount(catalog.bottles.length, "bottle");
  const title = `Replace ${currentBottles} with ${formatInteger(counts.bottles)} from ${date}?`;
  return { title, message, confirmLabel: "Replace" };
}
