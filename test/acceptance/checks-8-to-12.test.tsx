import { screen } from "@testing-library/react-native";

import { FakeLogFile } from "@dev/fakes/fake-log-file";
import { FakeMonitor } from "@dev/fakes/fake-monitor";
import { backgroundApp } from "@test/support/app-state";
import { createBackupBytes } from "@test/support/backups";
import { getFieldText, photographLabel, renderAddBottle } from "@test/support/bottle-form";
import { createFakeServices } from "@test/support/fake-services";
import { createBottleFixtures, createPhotoFixture } from "@test/support/fixtures";
import { pressButton, pressControl } from "@test/support/interactions";
import { queryLockScreen, renderUnlockedApp } from "@test/support/lock";
import { launchApp, renderApp } from "@test/support/render-app";
import { reportUncaughtError } from "@test/support/uncaught-errors";

it("check 8: refuses a corrupted backup and keeps the bottle count", async () => {
  const bytes = await createBackupBytes({ bottles: createBottleFixtures(10) });
  bytes[Math.floor(bytes.length / 2)] ^= 1;
  const { services, loadCatalog } = await renderApp({
    bottles: createBottleFixtures(12),
    initialUrl: "/backup",
  });
  services.filePicker.selectedFile = { name: "backup.zip", bytes };

  await pressButton(/^Restore from a backup/);

  expect(screen.getByText("This backup is damaged and was not used")).toBeVisible();
  expect(screen.getByText("Your 12 bottles are untouched.")).toBeVisible();
  expect((await loadCatalog()).bottles).toHaveLength(12);
});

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

it("check 11: proposes the name, age, strength, size and cask number of a clear label", async () => {
  await renderAddBottle();

  await photographLabel();

  const proposals = ["Name", "Age", "Strength", "Size", "Cask number"].map(getFieldText);
  expect(proposals).toEqual(["Caol Ila 14", "14", "57.4", "700", "3107"]);
});

it("saves a bottle from its label in 5 taps from the Collection, without typing", async () => {
  const { loadCatalog } = await renderApp();

  for (const name of ["Add bottle", "Read label", "Take a photo", "Use 8 details", "Save bottle"]) {
    await pressButton(name);
  }

  expect((await loadCatalog()).bottles).toMatchObject([
    {
      name: "Caol Ila 14",
      age: 14,
      strengthAbv: 57.4,
      sizeMl: 700,
      caskNumber: "3107",
      distillery: "Caol Ila",
      region: "Islay",
      country: "Scotland",
      category: "single malt",
      photos: [{ isPrimary: true }],
    },
  ]);
});

it("check 12: opens a PDF with 3 photo entries in the share sheet", async () => {
  const bottles = createBottleFixtures(3).map((bottle) => ({
    ...bottle,
    photos: [createPhotoFixture({ isPrimary: true })],
  }));
  const settings = { proUnlocked: true };
  const { services } = await renderApp({ bottles, settings, initialUrl: "/report" });

  await pressButton("Continue with 3 bottles");
  await pressButton("Create PDF");

  expect(services.pdfPrinter.jobs[0].html.match(/<img [^>]*data:image\/jpeg/g)).toHaveLength(3);
  expect(services.fileExporter.sharedFiles).toEqual([
    { path: "cache/printed/1/dunnage-valuation-2027-01-09.pdf", mimeType: "application/pdf" },
  ]);
});
