import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";

import type { Settings } from "@/lib/schemas/settings";

export const BACKUP_REMINDER_DAY_COUNT = 30;

/** Returns whether a change has gone over 30 days without a backup. A dismissal lasts as long. */
export function isBackupReminderDue(
  { firstChangeSinceBackupAt, backupReminderDismissedAt }: Settings,
  now: Date,
): boolean {
  if (!firstChangeSinceBackupAt) return false;
  return [firstChangeSinceBackupAt, backupReminderDismissedAt].every(
    (timestamp) => !timestamp || addDays(parseISO(timestamp), BACKUP_REMINDER_DAY_COUNT) < now,
  );
}
