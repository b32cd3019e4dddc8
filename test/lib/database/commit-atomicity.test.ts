import { CatalogRepository } from "@/lib/database/catalog-repository";
import { addBottles, deleteBottles, moveBottles } from "@/lib/domain/bottles";
import { combineChanges } from "@/lib/domain/catalog-change";
import { logDram } from "@/lib/domain/drams";
import { deleteWishItem } from "@/lib/domain/wishlist";
import { getMediaFileNames, getMediaPath } from "@/lib/media/media-paths";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";
import {
  createBottleFixture,
  createBottleFixtures,
  createPhotoFixture,
  createWishItemFixture,
} from "@test/support/fixtures";
import { createRepositoryFixture, loadStoredCatalog } from "@test/support/storage";

const bottles = [
  createBottleFixture({ photos: [createPhotoFixture()] }),
  ...createBottleFixtures(5),
];
const bottleIds = bottles.map((bottle) => bottle.id);
const wishItem = createWishItemFixture();
const newBottle = createBottleFixture({ name: "Talisker 18" });
const replacement = {
  bottles: createBottleFixtures(3),
  wishlist: [],
  settings: {},
  mediaDirectory: "restored",
};

const operations = {
  "a dram": (repository) => repository.commitChange(logDram(bottleIds[0], { pouredMl: 30 })),
  "a bulk move": (repository) => repository.commitChange(moveBottles(bottleIds, "Cellar")),
  "a deletion": (repository) => repository.commitChange(deleteBottles(bottleIds.slice(0, 3))),
  "a wish that becomes a bottle": (repository) =>
    repository.commitChange(combineChanges(addBottles([newBottle]), deleteWishItem(wishItem.id))),
  "a replacement": (repository) => repository.replaceCatalog(replacement),
};

/** Runs `operation` until write `successCount`, then reports what the next launch finds. */
async function runUntilWrite(operation, successCount) {
  const { services, repository } = await createRepositoryFixture({ bottles, wishlist: [wishItem] });
  services.cryptoProvider.createId = () => "new-id";
  const writeCountBefore = services.writeFailures.writeCount;
  services.writeFailures.failAfterWrites(successCount);

  const [{ status }] = await Promise.allSettled([operation(repository)]);

  const catalog = await loadStoredCatalog(services);
  return {
    status,
    writeCount: services.writeFailures.writeCount - writeCountBefore,
    storedData: {
      bottles: catalog.bottles,
      wishlist: catalog.wishlist,
      missingFileNames: catalog.bottles
        .flatMap(getMediaFileNames)
        .filter(
          (name) => !services.fileStore.files.has(getMediaPath(catalog.mediaDirectory, name)),
        ),
    },
  };
}

it.each(Object.entries(operations))(
  "stores all or nothing of %s, as reported, after a failure at any write",
  async (_name, operation) => {
    const { storedData: oldData } = await runUntilWrite(operation, 0);
    const { storedData: newData, writeCount } = await runUntilWrite(operation, Infinity);
    expect(newData).not.toEqual(oldData);

    for (let successCount = 0; successCount < writeCount; successCount += 1) {
      const { status, storedData } = await runUntilWrite(operation, successCount);

      expect(storedData).toEqual(status === "fulfilled" ? newData : oldData);
      expect(storedData.missingFileNames).toEqual([]);
    }
  },
);

it.each([0, 1, 2])("starts empty when the very first commit fails at write %i", async (index) => {
  const services = createFakeStorageServices();
  const repository = new CatalogRepository(services);
  await repository.loadCatalog();
  services.writeFailures.failAfterWrites(index);

  await expect(repository.commitChange(addBottles([newBottle]))).rejects.toThrow("injected");

  expect((await loadStoredCatalog(services)).bottles).toEqual([]);
});

it("leaves a failed change out of the next commit", async () => {
  const { services, repository } = await createRepositoryFixture({ bottles: [newBottle] });
  const dram = logDram(newBottle.id, { pouredMl: 35 });
  services.writeFailures.failAfterWrites(1);
  await expect(repository.commitChange(dram)).rejects.toThrow("injected");
  services.writeFailures.stopFailing();

  await repository.commitChange(dram);

  expect((await loadStoredCatalog(services)).bottles[0].fillPercent).toBe(95);
});
