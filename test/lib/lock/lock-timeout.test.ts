import { hasLockTimeoutElapsed } from "@/lib/lock/lock-timeout";
import { TEST_NOW } from "@test/support/fixtures";

it.each([
  [-1, true],
  [0, false],
  [59_999, false],
  [60_000, true],
])("after %d ms in the background, locks: %s", (durationMs, expectedResult) => {
  const now = new Date(TEST_NOW.getTime() + durationMs);

  expect(hasLockTimeoutElapsed(TEST_NOW, now)).toBe(expectedResult);
});
