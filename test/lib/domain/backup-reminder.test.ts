import { subDays } from "date-fns/subDays";

import { isBackupReminderDue } from "@/lib/domain/backup-reminder";
import { toTimestamp } from "@/lib/format/dates";
import { createCatalogFixture, TEST_NOW } from "@test/support/fixtures";

function getPastTimestamp(dayCount) {
  return dayCount && toTimestamp(subDays(TEST_NOW, dayCount));
}

it.each([
  ["is not due without a change since the last backup", undefined, undefined, false],
  ["is not due when the oldest change is exactly 30 days old", 30, undefined, false],
  ["is due when the oldest change is 31 days old", 31, undefined, true],
  ["is not due for 30 days after a dismissal", 90, 30, false],
  ["is due again 31 days after a dismissal", 90, 31, true],
])("%s", (_, changeAgeDays, dismissalAgeDays, expected) => {
  const { settings } = createCatalogFixture({
    settings: {
      firstChangeSinceBackupAt: getPastTimestamp(changeAgeDays),
      backupReminderDismissedAt: getPastTimestamp(dismissalAgeDays),
    },
  });

  expect(isBackupReminderDue(settings, TEST_NOW)).toBe(expected);
});
