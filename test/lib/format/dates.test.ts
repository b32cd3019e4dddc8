import { execFileSync } from "node:child_process";

import { formatShortDate } from "@/lib/format/dates";
import { TEST_NOW } from "@test/support/fixtures";

/** Evaluates `expression` in a child process, because Jest cannot change its own time zone. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require("./src/lib/format/dates.ts"); ${expression}`;
  const env = { ...process.env, TZ: timeZone };
  return execFileSync(process.execPath, ["-r", "tsx/cjs", "-p", script], { env }).toString().trim();
}

it("records 23:30 on 31 January in Los Angeles as a January timestamp", () => {
  const expression = "dates.toTimestamp(new Date(2027, 0, 31, 23, 30))";

  expect(evaluateInTimeZone("America/Los_Angeles", expression)).toBe("2027-01-31T23:30:00-08:00");
});

it.each([
  ["2027-01-31", "America/Los_Angeles"],
  ["2027-01-31", "Pacific/Auckland"],
  ["2027-01-31T23:30:00-08:00", "Pacific/Auckland"],
])("shows %s as 31 January in %s", (date, timeZone) => {
  expect(evaluateInTimeZone(timeZone, `dates.formatDate("${date}")`)).toBe("31 Jan 2027");
});

it.each([
  ["2027-01-02", "2 Jan"],
  ["2026-01-02", "2 Jan 2026"],
])("shortens %s to %s", (date, expectedText) => {
  expect(formatShortDate(date, TEST_NOW)).toBe(expectedText);
});
