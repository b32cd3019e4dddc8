import { LogMonitor } from "@/lib/diagnostics/log-monitor";
import { MAX_ERROR_COUNT, MAX_TIMING_COUNT } from "@/lib/diagnostics/stored-log";
import { FakeLogFile } from "@dev/fakes/fake-log-file";
import { TEST_NOW } from "@test/support/fixtures";

const crash = { type: "crash", errorName: "TypeError", stackFrames: ["logDram@1:2"] };
const renderError = { ...crash, type: "renderError" };
const timing = { type: "timing", operation: "commit", durationMs: 300 };

/** Returns the monitor of one launch. Pass the `logFile` of an earlier launch to restart. */
function createMonitorFixture({ logFile = new FakeLogFile(), isEnabled = undefined } = {}) {
  const sendEntry = jest.fn().mockResolvedValue(undefined);
  const monitor = new LogMonitor({
    logFile,
    sendEntry,
    appVersion: "1.0.0",
    platform: "ios 18.2",
    getCurrentTime: () => TEST_NOW,
  });
  if (isEnabled !== undefined) monitor.setEnabled(isEnabled);
  return {
    monitor,
    logFile,
    sendEntry,
    getLoggedEvents: () => monitor.getEntries().map(({ event }) => event),
    getSentEvents: () => sendEntry.mock.calls.map(([{ event }]) => event),
  };
}

describe("switched on", () => {
  it("sends an event with the time, the versions and nothing else", () => {
    const { monitor, sendEntry } = createMonitorFixture({ isEnabled: true });

    monitor.record(timing);

    expect(sendEntry).toHaveBeenCalledWith({
      recordedAt: TEST_NOW.toISOString(),
      appVersion: "1.0.0",
      platform: "ios 18.2",
      event: timing,
    });
  });

  it("sends a crash once, at the next launch", () => {
    const firstLaunch = createMonitorFixture({ isEnabled: true });
    const { logFile } = firstLaunch;
    firstLaunch.monitor.record(crash);

    const secondLaunch = createMonitorFixture({ logFile, isEnabled: true });
    const thirdLaunch = createMonitorFixture({ logFile, isEnabled: true });

    expect(firstLaunch.getSentEvents()).toEqual([]);
    expect(secondLaunch.getSentEvents()).toEqual([crash]);
    expect(thirdLaunch.getSentEvents()).toEqual([]);
  });

  it("drops a failed delivery", async () => {
    const { monitor, sendEntry, getSentEvents } = createMonitorFixture({ isEnabled: true });
    sendEntry.mockRejectedValueOnce(new Error("network request failed"));

    monitor.record(renderError);
    await new Promise(setImmediate);
    monitor.record(timing);

    expect(getSentEvents()).toEqual([renderError, timing]);
  });

  it("keeps only the newest errors", () => {
    const { monitor, getLoggedEvents } = createMonitorFixture({ isEnabled: true });
    const newerErrors = Array(MAX_ERROR_COUNT).fill(renderError);

    for (const event of [crash, ...newerErrors]) monitor.record(event);

    expect(getLoggedEvents()).toEqual(newerErrors);
  });

  it("never lets timings evict a crash", () => {
    const { monitor, getLoggedEvents } = createMonitorFixture({ isEnabled: true });

    for (const event of [crash, ...Array(100).fill(timing)]) monitor.record(event);

    expect(getLoggedEvents()).toEqual([...Array(MAX_TIMING_COUNT).fill(timing), crash]);
  });

  it("replaces a damaged log", () => {
    const { monitor, logFile, getLoggedEvents } = createMonitorFixture({ isEnabled: true });
    logFile.text = '{"entries":[{"rec';

    monitor.record(timing);

    expect(getLoggedEvents()).toEqual([timing]);
  });

  it("does not throw when the log cannot be written", () => {
    const { monitor, logFile } = createMonitorFixture({ isEnabled: true });
    jest.spyOn(logFile, "writeText").mockImplementation(() => {
      throw new Error("no space left on device");
    });

    expect(() => monitor.record(crash)).not.toThrow();
  });
});

describe("switched off", () => {
  it("neither stores nor sends", () => {
    const { monitor, logFile, getSentEvents } = createMonitorFixture({ isEnabled: false });

    monitor.record(renderError);
    monitor.setEnabled(true);

    expect(logFile.text).toBeNull();
    expect(getSentEvents()).toEqual([]);
  });

  it("deletes the log with its unsent crash", () => {
    const { monitor, logFile } = createMonitorFixture({ isEnabled: true });
    monitor.record(crash);

    monitor.setEnabled(false);

    expect(logFile.text).toBeNull();
  });
});

describe("before the settings have loaded", () => {
  it("neither stores nor sends", () => {
    const { monitor, logFile, getSentEvents } = createMonitorFixture();

    monitor.record(renderError);

    expect(logFile.text).toBeNull();
    expect(getSentEvents()).toEqual([]);
  });

  it("discards the events if the setting is off", () => {
    const { monitor, getLoggedEvents } = createMonitorFixture();
    monitor.record(renderError);

    monitor.setEnabled(false);
    monitor.setEnabled(true);

    expect(getLoggedEvents()).toEqual([]);
  });

  it("logs the events, newest first, if the setting is on", () => {
    const { monitor, getLoggedEvents } = createMonitorFixture();
    monitor.record(renderError);
    monitor.record(timing);

    monitor.setEnabled(true);

    expect(getLoggedEvents()).toEqual([timing, renderError]);
  });
});
