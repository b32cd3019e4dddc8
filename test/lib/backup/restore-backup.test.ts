import { InsufficientSpaceError } from "@/lib/backup/backup-errors";
import { CancellationError } from "@/lib/domain/time-slicing";
import {
  createBackupBytes,
  getCatalogContent,
  readStorageContent,
  restoreBytes,
} from "@test/support/backups";
import {
  createBottleFixture,
  createBottleFixtures,
  createPhotoFixture,
  createWishItemFixture,
} from "@test/support/fixtures";
import { createRepositoryFixture, loadStoredCatalog } from "@test/support/storage";

function createRecords() {
  return {
    bottles: [createBottleFixture({ photos: [createPhotoFixture()] }), createBottleFixture()],
    wishlist: [createWishItemFixture()],
  };
}

it("restores the preferences", async () => {
  const preferences = { theme: "dark", volumeUnit: "oz", defaultCurrency: "JPY" };
  const bytes = await createBackupBytes({ settings: preferences });

  const { settings } = await restoreBytes(await createRepositoryFixture(), bytes);

  expect(settings).toMatchObject(preferences);
});

it.each([true, false])(
  "keeps the phone's Pro, lock and diagnostics settings at %s",
  async (value) => {
    const createSettings = (isOn) => ({
      proUnlocked: isOn,
      lockEnabled: isOn,
      biometricsEnabled: isOn,
      diagnosticsEnabled: isOn,
    });
    const bytes = await createBackupBytes({ settings: createSettings(!value) });
    const destination = await createRepositoryFixture({ settings: createSettings(value) });

    const { settings } = await restoreBytes(destination, bytes);

    expect(settings).toMatchObject(createSettings(value));
  },
);

it("counts the restored file as the last backup", async () => {
  const bytes = await createBackupBytes(createRecords());

  const { settings } = await restoreBytes(await createRepositoryFixture(createRecords()), bytes);

  expect(settings.lastBackupAt).toMatch(/^2026-03-03/);
  expect(settings.firstChangeSinceBackupAt).toBeUndefined();
});

it("restores 200 bottles with their extra photos on the free tier", async () => {
  const bottles = createBottleFixtures(200).map((bottle) => ({
    ...bottle,
    photos: [createPhotoFixture(), createPhotoFixture()],
  }));
  const destination = await createRepositoryFixture({ settings: { proUnlocked: false } });

  const catalog = await restoreBytes(destination, await createBackupBytes({ bottles }));

  expect(catalog.bottles).toEqual(bottles);
  expect(destination.services.fileStore.files.size).toBe(800);
});

it("accepts a backup that is dated after the phone's clock", async () => {
  const destination = await createRepositoryFixture();
  destination.services.getCurrentTime = () => new Date(2020, 0, 1);

  const catalog = await restoreBytes(destination, await createBackupBytes(createRecords()));

  expect(catalog.bottles).toHaveLength(2);
});

it("accepts a backup whose name has lost its extension", async () => {
  const bytes = await createBackupBytes(createRecords());

  const catalog = await restoreBytes(await createRepositoryFixture(), bytes, {
    name: "attachment",
  });

  expect(catalog.bottles).toHaveLength(2);
});

it("can be undone, with the replaced photos", async () => {
  const destination = await createRepositoryFixture(createRecords());
  const expectedContent = getCatalogContent(destination.services, destination.catalog);
  await restoreBytes(destination, await createBackupBytes(createRecords()));

  const catalog = await destination.repository.undoReplacement();

  expect(getCatalogContent(destination.services, catalog)).toEqual(expectedContent);
});

it("keeps the extracted files if garbage is collected before the confirmation", async () => {
  const destination = await createRepositoryFixture();
  const confirmRestore = () => destination.repository.collectGarbage().then(() => true);

  await restoreBytes(destination, await createBackupBytes(createRecords()), { confirmRestore });

  expect(destination.services.fileStore.files.size).toBe(2);
});

it.each([
  ["the confirmation is declined", { confirmRestore: async () => false }],
  ["the check is cancelled", { signal: AbortSignal.abort() }],
])("leaves nothing behind when %s", async (_description, options) => {
  const destination = await createRepositoryFixture(createRecords());
  const expectedContent = await readStorageContent(destination.services);
  const bytes = await createBackupBytes(createRecords());

  await expect(restoreBytes(destination, bytes, options)).rejects.toThrow(CancellationError);

  expect(await readStorageContent(destination.services)).toEqual(expectedContent);
});

it("checks the free space before its first write", async () => {
  const destination = await createRepositoryFixture();
  destination.services.fileStore.availableBytes = 1000;
  destination.services.writeFailures.failAfterWrites(0);

  await expect(restoreBytes(destination, await createBackupBytes(createRecords()))).rejects.toThrow(
    InsufficientSpaceError,
  );
});

it("leaves the whole old or the whole new catalog after a failure at any write", async () => {
  const oldRecords = createRecords();
  const bytes = await createBackupBytes(createRecords());
  const reference = await createRepositoryFixture(oldRecords);
  const oldContent = getCatalogContent(reference.services, reference.catalog);
  const initialWriteCount = reference.services.writeFailures.writeCount;
  const newContent = getCatalogContent(reference.services, await restoreBytes(reference, bytes));
  const writeCount = reference.services.writeFailures.writeCount - initialWriteCount;
  expect(writeCount).toBeGreaterThan(5);

  for (let successCount = 0; successCount <= writeCount; successCount += 1) {
    const { services, repository } = await createRepositoryFixture(oldRecords);
    services.writeFailures.failAfterWrites(successCount);

    const restoredCatalog = await restoreBytes({ services, repository }, bytes).catch(() => null);

    const storedContent = getCatalogContent(services, await loadStoredCatalog(services));
    expect(storedContent).toEqual(restoredCatalog ? newContent : oldContent);
  }
});
