import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Preferences } from "@/lib/schemas/settings";

import { formatDate, parseCalendarDate } from "./dates";
import { joinDetails } from "./text";

/** An older backup is described by its date. */
const MAX_RELATIVE_DAY_COUNT = 90;

/** Formats as "Last backup 12 days ago". */
export function formatLastBackup(lastBackupAt: string | undefined, now: Date): string {
  if (!lastBackupAt) return "No backup yet";
  const dayCount = differenceInCalendarDays(now, parseCalendarDate(lastBackupAt));
  if (dayCount === 0) return "Last backup today";
  if (dayCount === 1) return "Last backup yesterday";
  const isRecent = dayCount > 0 && dayCount <= MAX_RELATIVE_DAY_COUNT;
  return `Last backup ${isRecent ? `${dayCount} days ago` : formatDate(lastBackupAt)}`;
}

/** Formats as "GBP · ml · system theme". */
export function formatPreferencesSummary(preferences: Preferences): string {
  const { defaultCurrency, volumeUnit, theme } = preferences;
  return joinDetails([defaultCurrency, volumeUnit, `${theme} theme`]);
}
