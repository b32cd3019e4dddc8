import { createFormatters } from "@/lib/format/formatters";
import { formatLastSeenLabel, formatTargetDifference } from "@/lib/format/wish-item-text";
import { TEST_NOW } from "@test/support/fixtures";

const formatters = createFormatters({
  locale: "en-GB",
  decimalMark: ".",
  volumeUnit: "ml",
  strengthUnit: "abv",
});

it.each([
  [-25, "£25 under target"],
  [0, "On target"],
  [0.5, "£0.50 over"],
])("formats a difference of %s as %j", (amount, expectedText) => {
  expect(formatTargetDifference({ amount, currency: "GBP" }, formatters)).toBe(expectedText);
});

it.each([
  [undefined, "Last seen"],
  ["2026-12-14", "Seen 14 Dec"],
  ["2026-01-20", "Seen Jan 2026"],
])("on 9 January 2027, labels lastSeenAt %s as %j", (lastSeenAt, expectedLabel) => {
  expect(formatLastSeenLabel(lastSeenAt, TEST_NOW)).toBe(expectedLabel);
});
