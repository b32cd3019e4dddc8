import type { Bottle } from "@/lib/schemas/bottle";

import { formatShortDate } from "./dates";
import type { Formatters } from "./formatters";
import { capitalizeText, formatCount, joinDetails } from "./text";

/** Formats as "Single malt · 15 years · 46%". */
export function formatBottleSummary(bottle: Bottle, { formatStrength }: Formatters): string {
  return joinDetails([
    capitalizeText(bottle.category),
    bottle.age !== undefined && formatCount(bottle.age, "year"),
    bottle.strengthAbv !== undefined && formatStrength(bottle.strengthAbv),
  ]);
}

/** Returns one word: the status or, for an archived bottle, why it left. */
export function formatStatusLabel({ archived, archiveReason, status }: Bottle): string {
  if (!archived) return capitalizeText(status);
  return archiveReason && archiveReason !== "other" ? capitalizeText(archiveReason) : "Archived";
}

/** Formats as "Open since 12 Oct" or "Sold on 3 Jan", or as the bare label without a date. */
export function formatDatedStatus(bottle: Bottle, now: Date): string {
  const label = formatStatusLabel(bottle);
  const isOpen = !bottle.archived && bottle.status === "open";
  const endDate = bottle.archived ? bottle.archivedAt : bottle.finishedAt;
  const date = isOpen ? bottle.openedAt : endDate;
  return date ? `${label} ${isOpen ? "since" : "on"} ${formatShortDate(date, now)}` : label;
}

/** Formats as "525 ml · about 17 drams left", for drams of `pourMl`. */
export function formatRemainingVolume(
  { fillPercent, sizeMl }: Bottle,
  pourMl: number,
  { formatVolume }: Formatters,
): string {
  if (fillPercent === 0) return "Empty";
  if (sizeMl === undefined) return "Size not set";
  const remainingMl = Math.max(1, Math.round((sizeMl * fillPercent) / 100));
  const dramCount = Math.floor(remainingMl / pourMl);
  return joinDetails([
    formatVolume(remainingMl),
    dramCount > 0 ? `about ${formatCount(dramCount, "dram")} left` : "less than a dram left",
  ]);
}
