import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { strToU8, zipSync } from "fflate";

import { getPhotoFiles } from "@/lib/media/media-paths";
import { createBackupBytes, WORKBOOK_BYTES } from "@test/support/backups";
import {
  createBottleFixture,
  createBottleFixtures,
  createPhotoFixture,
} from "@test/support/fixtures";
import { pressButton, pressToastAction } from "@test/support/interactions";
import { advanceTime, renderApp } from "@test/support/render-app";
import { suspendNextCall } from "@test/support/suspended-calls";

const BACKUP_DELAY_MS = 2000;

function renderBackupScreen(bottles = createBottleFixtures(12)) {
  return renderApp({ bottles, initialUrl: "/backup" });
}

async function startDelayedBackup({ fileStore }) {
  fileStore.getAvailableBytes = () =>
    new Promise((resolve) => setTimeout(resolve, BACKUP_DELAY_MS, fileStore.availableBytes));
  await pressButton("Back up now");
}

async function shareBackup() {
  await pressButton("Back up now");
  await pressButton("Share");
}

async function pickBackup({ filePicker }, bytes?) {
  filePicker.selectedFile = {
    name: "backup.zip",
    bytes: bytes ?? (await createBackupBytes({ bottles: createBottleFixtures(10) })),
  };
  await pressButton(/^Restore from a backup/);
}

describe("backup", () => {
  it("shares a zip that is named after the date", async () => {
    const { services } = await renderBackupScreen();

    await shareBackup();

    expect(services.fileExporter.sharedFiles).toEqual([
      {
        path: expect.stringMatching(/\/Dunnage-backup-2027-01-09-1200\.zip$/),
        mimeType: "application/zip",
      },
    ]);
  });

  it("records the last backup once the file is saved", async () => {
    const { loadCatalog } = await renderBackupScreen();

    await pressButton("Back up now");
    await pressButton("Save to folder");

    expect((await loadCatalog()).settings.lastBackupAt).toMatch(/^2027-01-09/);
  });

  it.each(["cancelled", "failed"])("records no backup after a %s save", async (outcome) => {
    const { services, loadCatalog } = await renderBackupScreen();
    services.fileExporter.outcome = outcome;

    await pressButton("Back up now");
    await pressButton("Save to folder");

    expect((await loadCatalog()).settings.lastBackupAt).toBeUndefined();
  });

  it("records no backup when the share sheet closes", async () => {
    const { loadCatalog } = await renderBackupScreen();

    await shareBackup();

    expect((await loadCatalog()).settings.lastBackupAt).toBeUndefined();
  });

  it("records a shared backup once the user confirms that it arrived", async () => {
    const { loadCatalog } = await renderBackupScreen();
    await shareBackup();

    await pressButton("Yes, it arrived");

    expect((await loadCatalog()).settings.lastBackupAt).toMatch(/^2027-01-09/);
  });

  it("offers the file again, unrecorded, if it did not arrive", async () => {
    const { loadCatalog } = await renderBackupScreen();
    await shareBackup();

    await pressButton("No, try again");

    expect(screen.getByRole("button", { name: "Save to folder" })).toBeVisible();
    expect((await loadCatalog()).settings.lastBackupAt).toBeUndefined();
  });

  it("continues after its screen closes, and offers the result in a toast", async () => {
    const { services } = await renderBackupScreen();
    await startDelayedBackup(services);

    await pressButton("Back");
    await advanceTime(BACKUP_DELAY_MS);
    await pressToastAction("Open");

    expect(screen.getByText("Your backup is ready")).toBeVisible();
  });

  it("returns to the start without an error after Cancel", async () => {
    const { services } = await renderBackupScreen();
    await startDelayedBackup(services);

    await pressButton("Cancel");
    await advanceTime(BACKUP_DELAY_MS);

    expect(screen.getByRole("button", { name: "Back up now" })).toBeVisible();
    expect(screen.queryByText(/^Couldn't/)).toBeNull();
  });

  it("deletes an unsaved backup when it is made again", async () => {
    const { services } = await renderBackupScreen();
    await pressButton("Back up now");

    await pressButton("Back up again");

    expect(services.fileStore.files.size).toBe(1);
  });

  it("names the bottle whose photo is missing", async () => {
    const { services } = await renderBackupScreen([
      createBottleFixture({ photos: [createPhotoFixture()] }),
    ]);
    services.fileStore.files.clear();

    await pressButton("Back up now");

    expect(screen.getByText("Couldn't find 1 photo on this phone")).toBeVisible();
    expect(screen.getByText(/^Check Springbank 15\./)).toBeVisible();
  });
});

describe("restore", () => {
  it("asks with both counts before it replaces anything", async () => {
    const { services, loadCatalog } = await renderBackupScreen();

    await pickBackup(services);

    expect(screen.getByText("Replace 12 bottles with 10 from 3 March 2026?")).toBeVisible();
    expect((await loadCatalog()).bottles).toHaveLength(12);
  });

  it("replaces the collection after the confirmation", async () => {
    const { services, loadCatalog } = await renderBackupScreen();
    await pickBackup(services);

    await pressButton("Replace");

    expect(screen.getByText("Restored 10 bottles")).toBeVisible();
    expect((await loadCatalog()).bottles).toHaveLength(10);
  });

  it("brings the replaced collection back on Undo", async () => {
    const { services, loadCatalog } = await renderBackupScreen();
    await pickBackup(services);
    await pressButton("Replace");

    await pressButton(/^Undo the restore/);
    await pressButton("Undo restore");

    expect((await loadCatalog()).bottles).toHaveLength(12);
  });

  it("deletes the replaced collection's photos on request", async () => {
    const { services } = await renderBackupScreen([
      createBottleFixture({ photos: [createPhotoFixture()] }),
    ]);
    await pickBackup(services);
    await pressButton("Replace");

    await pressButton(/^Delete the previous collection/);
    await pressButton("Delete");

    expect(services.fileStore.files.size).toBe(0);
  });

  it("keeps the files of a photo that was still being encoded", async () => {
    const bottles = [createBottleFixture()];
    const { services, loadCatalog } = await renderApp({
      bottles,
      initialUrl: `/bottles/${bottles[0].id}`,
    });
    const resumePicker = suspendNextCall(services.photoPicker, "pickPhotos");
    await pressButton("Add photos");
    await pressButton("Take a photo");
    act(() => router.navigate("/backup"));
    await pickBackup(services, await createBackupBytes({ bottles }));
    await pressButton("Replace");

    await resumePicker();

    const catalog = await loadCatalog();
    const { path } = getPhotoFiles(catalog.mediaDirectory, catalog.bottles[0].photos[0]);
    expect(services.fileStore.files.has(path)).toBe(true);
  });

  it("warns that a second restore deletes what the first one set aside", async () => {
    const { services } = await renderBackupScreen();
    await pickBackup(services);
    await pressButton("Replace");

    await pickBackup(services);

    expect(screen.getByText(/last restore \(12 bottles\) is deleted for good/)).toBeVisible();
  });

  it.each([
    ["This backup is from a newer Dunnage", zipSync({ "manifest.json": strToU8('{"version":2}') })],
    ["This is a spreadsheet, not a backup", WORKBOOK_BYTES],
  ])("shows the refusal: %s", async (expectedTitle, bytes) => {
    const { services } = await renderBackupScreen();

    await pickBackup(services, bytes);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it("says how much space to free", async () => {
    const { services } = await renderBackupScreen();
    services.fileStore.availableBytes = 0;

    await pickBackup(services);

    expect(screen.getByText(/^Free up about 20\sMB/)).toBeVisible();
  });
});
