import { screen } from "@testing-library/react-native";

import { ROOT_KEY } from "@/lib/database/storage-format";
import { createBackupBytes, readStorageContent } from "@test/support/backups";
import { createFakeServices } from "@test/support/fake-services";
import {
  createBottleFixture,
  createBottleFixtures,
  createPhotoFixture,
} from "@test/support/fixtures";
import { pressButton } from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { storeCatalogFixture } from "@test/support/storage";
import { suspendNextCall } from "@test/support/suspended-calls";

const RECOVERY_TITLE = "Couldn't open your collection";

/** Stores one bottle with a photo, applies `damageStore`, and launches the app. */
async function launchAfterDamage(damageStore = (store) => store.setItem(ROOT_KEY, "{")) {
  const services = createFakeServices();
  await storeCatalogFixture(services, {
    bottles: [createBottleFixture({ photos: [createPhotoFixture()] })],
  });
  await damageStore(services.keyValueStore);
  const damagedContent = await readStorageContent(services);
  return { damagedContent, ...(await launchApp({ services, initialUrl: "/backup" })) };
}

it("changes nothing in storage after a failed load and a failed retry", async () => {
  const { services, damagedContent } = await launchAfterDamage();

  await pressButton("Retry");

  expect(screen.getByText("Still couldn't open your collection")).toBeVisible();
  expect(await readStorageContent(services)).toEqual(damagedContent);
});

it("opens the app when a retry succeeds", async () => {
  let rootText;
  const { services } = await launchAfterDamage(async (store) => {
    rootText = await store.getItem(ROOT_KEY);
    await store.multiRemove([ROOT_KEY]);
  });
  await services.keyValueStore.setItem(ROOT_KEY, rootText);

  await pressButton("Retry");

  expect(screen.getByRole("button", { name: "Back up now" })).toBeVisible();
});

it("asks for an update when a newer version stored the data", async () => {
  await launchAfterDamage((store) => store.setItem(ROOT_KEY, '{"formatVersion":2}'));

  expect(screen.getByText("Update Dunnage to continue")).toBeVisible();
});

it("restores a backup", async () => {
  const { services, loadCatalog } = await launchAfterDamage();
  const bytes = await createBackupBytes({ bottles: createBottleFixtures(10) });
  services.filePicker.selectedFile = { name: "backup.zip", bytes };

  await pressButton("Restore from a backup");
  await pressButton("Restore");

  expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  expect((await loadCatalog()).bottles).toHaveLength(10);
});

it("keeps the unreadable data when a new collection is started", async () => {
  const { services, damagedContent } = await launchAfterDamage();
  const getValues = ({ values }) => values.map(([, value]) => value);

  await pressButton("Start a new collection");
  await pressButton("Start with no bottles");

  const content = await readStorageContent(services);
  expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  expect(content.files).toEqual(damagedContent.files);
  expect(getValues(content)).toEqual(expect.arrayContaining(getValues(damagedContent)));
});

describe("when Android recreates the activity, which keeps JavaScript running", () => {
  it("completes a commit that is between its shard and its root", async () => {
    const bottle = createBottleFixture();
    const { services, closeApp, loadCatalog } = await renderApp({
      bottles: [bottle],
      initialUrl: `/bottles/${bottle.id}`,
    });
    await pressButton("Log dram");
    const { keyValueStore } = services;
    const multiSet = keyValueStore.multiSet.bind(keyValueStore);
    let resumeRootWrite;
    jest.spyOn(keyValueStore, "multiSet").mockImplementationOnce(async (entries) => {
      await multiSet(entries);
      resumeRootWrite = suspendNextCall(keyValueStore, "setItem");
    });
    await pressButton("Pour 30 ml");

    closeApp();
    await launchApp({ services });
    await resumeRootWrite();

    expect((await loadCatalog()).bottles[0].drams).toHaveLength(1);
  });

  it("deletes the extracted files of a restore that awaited confirmation", async () => {
    const { services, closeApp } = await renderApp({ initialUrl: "/backup" });
    const bottles = [createBottleFixture({ photos: [createPhotoFixture()] })];
    const bytes = await createBackupBytes({ bottles });
    services.filePicker.selectedFile = { name: "backup.zip", bytes };
    await pressButton(/^Restore from a backup/);

    closeApp();
    await launchApp({ services });

    expect(services.fileStore.files.size).toBe(0);
  });
});
