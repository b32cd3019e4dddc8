import fc from "fast-check";

import { CatalogRepository } from "@/lib/database/catalog-repository";
import { addBottles, deleteBottles } from "@/lib/domain/bottles";
import { storePhoto } from "@/lib/media/photo-storage";
import { getCatalogContent, readBackupBytes, restoreBytes } from "@test/support/backups";
import { createBottleFixture, createPhotoFixture } from "@test/support/fixtures";
import { createRepositoryFixture, loadStoredCatalog } from "@test/support/storage";

const PICKED_PHOTO = { path: "cache/photo.jpg", thumbnailPath: "cache/photo.jpg" };

/** Each resolves to the snapshot that the screens show afterwards. */
const OPERATIONS = {
  async addBottle({ services, repository, catalog }) {
    const photo = await storePhoto(services, catalog.mediaDirectory, PICKED_PHOTO);
    return repository.commitChange(addBottles([createBottleFixture({ photos: [photo] })]));
  },
  deleteBottle: ({ repository, catalog }) =>
    repository.commitChange(deleteBottles([catalog.bottles[0]?.id])),
  restoreBackup: (app) => restoreBytes(app, app.backupBytes),
  undoRestore: ({ repository }) => repository.undoReplacement(),
  discardReplacedCatalog: ({ repository }) => repository.discardReplacedCatalog(),
  async restartApp(app) {
    app.repository = new CatalogRepository(app.services);
    const catalog = await app.repository.loadCatalog();
    await app.repository.collectGarbage();
    return catalog;
  },
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  successfulWriteCount: fc.oneof(fc.constant(Infinity), fc.nat(10)),
});

async function createApp() {
  const app = await createRepositoryFixture({
    bottles: [createBottleFixture({ photos: [createPhotoFixture()] })],
  });
  await app.services.fileStore.writeBytes(PICKED_PHOTO.path, new Uint8Array(1));
  return { ...app, backupBytes: await readBackupBytes(app) };
}

it("stores the shown catalog with all its files, after any operations and failed writes", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 14 }), async (steps) => {
      const app = await createApp();
      const { services } = app;

      for (const { operationName, successfulWriteCount } of steps) {
        services.writeFailures.failAfterWrites(successfulWriteCount);
        app.catalog = await OPERATIONS[operationName](app).catch(() => app.catalog);

        const storedContent = getCatalogContent(services, await loadStoredCatalog(services));
        expect(storedContent).toEqual(getCatalogContent(services, app.catalog));
        expect(Object.values(storedContent.files)).not.toContain(undefined);
      }
    }),
    { numRuns: 25 },
  );
});
