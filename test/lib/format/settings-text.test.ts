import { formatLastBackup } from "@/lib/format/settings-text";
import { TEST_NOW } from "@test/support/fixtures";

it.each([
  [undefined, "No backup yet"],
  ["2027-01-09T00:05:00+13:00", "Last backup today"],
  ["2027-01-08T23:55:00-08:00", "Last backup yesterday"],
  ["2026-12-28T12:00:00Z", "Last backup 12 days ago"],
  ["2025-03-01T12:00:00Z", "Last backup 1 Mar 2025"],
  ["2027-02-01T12:00:00Z", "Last backup 1 Feb 2027"],
])("on 9 January 2027, formats lastBackupAt %s as %j", (lastBackupAt, expectedText) => {
  expect(formatLastBackup(lastBackupAt, TEST_NOW)).toBe(expectedText);
});
