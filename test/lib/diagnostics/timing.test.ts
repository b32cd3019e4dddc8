import { recordDuration } from "@/lib/diagnostics/timing";
import { FakeMonitor } from "@dev/fakes/fake-monitor";

it.each([
  ["catalogLoad", 40, [40]],
  ["commit", 249, []],
  ["commit", 250, [250]],
])("for a %s of %d ms, records %j", async (operation, durationMs, expectedDurations) => {
  let timeMs = 0;
  const monitor = new FakeMonitor();
  monitor.setEnabled(true);

  await recordDuration({ monitor, getCurrentTime: () => new Date(timeMs) }, operation, async () => {
    timeMs += durationMs;
  });

  expect(monitor.getEntries().map(({ event }) => event.durationMs)).toEqual(expectedDurations);
});
