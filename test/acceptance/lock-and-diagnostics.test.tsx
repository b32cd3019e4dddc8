import { FakeLogFile } from "@dev/fakes/fake-log-file";
import { FakeMonitor } from "@dev/fakes/fake-monitor";
import { backgroundApp } from "@test/support/app-state";
import { createFakeServices } from "@test/support/fake-services";
import { pressControl } from "@test/support/interactions";
import { queryLockScreen, renderUnlockedApp } from "@test/support/lock";
import { launchApp, renderApp } from "@test/support/render-app";
import { reportUncaughtError } from "@test/support/uncaught-errors";

/** Opens More in a build that sends its events to `receivedEvents`. */
async function renderMonitoredApp() {
  const receivedEvents = [];
  const monitorOptions = {
    logFile: new FakeLogFile(),
    sendEntry: async ({ event }) => receivedEvents.push(event),
  };
  const services = { ...createFakeServices(), monitor: new FakeMonitor(monitorOptions) };
  const { closeApp } = await renderApp({ services, initialUrl: "/more" });

  /** Returns the events received from the crash onwards. The next launch is what sends a crash. */
  async function crashAndRelaunch() {
    const previousEventCount = receivedEvents.length;
    reportUncaughtError(new RangeError("test crash"), { isFatal: true });
    closeApp();
    await launchApp({ services: { ...services, monitor: new FakeMonitor(monitorOptions) } });
    return receivedEvents.slice(previousEventCount);
  }

  return { crashAndRelaunch };
}

it("check 9: shows the lock screen after 61 s in the background", async () => {
  await renderUnlockedApp();
  expect(queryLockScreen()).toBeNull();

  await backgroundApp(61_000);

  expect(queryLockScreen()).toBeVisible();
});

it("check 10: sends no event for a crash once Diagnostics is switched off", async () => {
  const { crashAndRelaunch } = await renderMonitoredApp();

  await pressControl("switch", /^Diagnostics/);

  expect(await crashAndRelaunch()).toEqual([]);
});

it("check 10, counterpart: sends the same crash while Diagnostics is on", async () => {
  const { crashAndRelaunch } = await renderMonitoredApp();

  expect(await crashAndRelaunch()).toContainEqual(
    expect.objectContaining({ type: "crash", errorName: "RangeError" }),
  );
});
