import { addDays } from "date-fns/addDays";

import { deleteBottles, editBottle } from "@/lib/domain/bottles";
import { getMediaDirectoryPath, getMediaPath } from "@/lib/media/media-paths";
import { createTemporaryPath, deleteExpiredTemporaryFiles } from "@/lib/media/temporary-files";
import { FakeFileStore } from "@dev/fakes/fake-file-store";
import { createBottleFixture, createPhotoFixture, TEST_NOW } from "@test/support/fixtures";
import { createRepositoryFixture } from "@test/support/storage";

const photo = createPhotoFixture();
const bottle = createBottleFixture({ photos: [photo] });
const photoFileNames = [photo.fileUri, photo.thumbnailUri];

async function createMediaFixture() {
  const fixture = await createRepositoryFixture({ bottles: [bottle] });
  const directoryPath = getMediaDirectoryPath(fixture.catalog.mediaDirectory);
  return {
    ...fixture,
    listFileNames: () => fixture.services.fileStore.listDirectory(directoryPath),
  };
}

it("deletes the files of a deleted bottle", async () => {
  const { repository, listFileNames } = await createMediaFixture();

  await repository.commitChange(deleteBottles([bottle.id]));

  expect(await listFileNames()).toEqual([]);
});

it("keeps the files of an edited bottle", async () => {
  const { repository, listFileNames } = await createMediaFixture();

  await repository.commitChange(editBottle(bottle.id, { name: "Renamed" }));

  expect(await listFileNames()).toEqual(photoFileNames);
});

it("defers a deletion until the media is no longer retained", async () => {
  const { repository, listFileNames } = await createMediaFixture();

  await repository.retainMediaDuring(async () => {
    await repository.commitChange(deleteBottles([bottle.id]));
    expect(await listFileNames()).toEqual(photoFileNames);
  });

  expect(await listFileNames()).toEqual([]);
});

it("collects no file while the media is retained", async () => {
  const { repository, listFileNames } = await createMediaFixture();

  await repository.retainMediaDuring(async () => {
    await repository.commitChange(deleteBottles([bottle.id]));
    await repository.collectGarbage();

    expect(await listFileNames()).toEqual(photoFileNames);
  });
});

it("collects only the files that no record references", async () => {
  const { services, repository, catalog, listFileNames } = await createMediaFixture();
  await services.fileStore.writeBytes(
    getMediaPath(catalog.mediaDirectory, "orphan.jpg"),
    new Uint8Array(1),
  );

  await repository.collectGarbage();

  expect(await listFileNames()).toEqual(photoFileNames);
});

it.each([
  [29, true],
  [30, false],
])(
  "%i days after scanning a large directory, an unreferenced file remains: %s",
  async (dayCount, expected) => {
    const bottles = Array.from({ length: 101 }, () =>
      createBottleFixture({ photos: [createPhotoFixture()] }),
    );
    const { services, repository, catalog } = await createRepositoryFixture({ bottles });
    await repository.collectGarbage();
    const path = getMediaPath(catalog.mediaDirectory, "orphan.jpg");
    await services.fileStore.writeBytes(path, new Uint8Array(1));
    services.getCurrentTime = () => addDays(TEST_NOW, dayCount);

    await repository.collectGarbage();

    expect(services.fileStore.files.has(path)).toBe(expected);
  },
);

it("collects the shard of an interrupted commit", async () => {
  const { services, repository } = await createMediaFixture();
  const expectedKeys = await services.keyValueStore.getAllKeys();
  services.writeFailures.failAfterWrites(1);
  await expect(repository.commitChange(editBottle(bottle.id, { age: 12 }))).rejects.toThrow(
    "injected",
  );
  services.writeFailures.stopFailing();

  await repository.collectGarbage();

  expect(await services.keyValueStore.getAllKeys()).toEqual(expectedKeys);
});

it.each([
  [59, 1],
  [61, 0],
])("after %i minutes, leaves %i temporary files", async (ageMinutes, expectedCount) => {
  const fileStore = new FakeFileStore();
  const path = createTemporaryPath("backup.zip", { now: TEST_NOW, createId: () => "id" });
  await fileStore.writeBytes(path, new Uint8Array(1));

  await deleteExpiredTemporaryFiles(fileStore, new Date(TEST_NOW.getTime() + ageMinutes * 60_000));

  expect(fileStore.files.size).toBe(expectedCount);
});
