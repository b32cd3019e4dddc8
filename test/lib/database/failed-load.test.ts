import { CatalogRepository } from "@/lib/database/catalog-repository";
import { NewerFormatError, ROOT_KEY } from "@/lib/database/storage-format";
import { updateSettings } from "@/lib/domain/settings";
import { createBottleFixture, createPhotoFixture } from "@test/support/fixtures";
import { createRepositoryFixture, loadStoredCatalog } from "@test/support/storage";

const bottle = createBottleFixture({ photos: [createPhotoFixture()] });
const replacement = {
  bottles: [{ ...bottle, photos: [] }],
  wishlist: [],
  settings: {},
  mediaDirectory: "restored",
};

const CORRUPTIONS = {
  "a missing shard": (store, shardKey) => store.multiRemove([shardKey]),
  "a truncated shard": (store, shardKey) => store.setItem(shardKey, '[{"id":'),
  "an emptied shard": (store, shardKey) => store.setItem(shardKey, "[]"),
  "a truncated root": (store) => store.setItem(ROOT_KEY, "{"),
  "a missing root": (store) => store.multiRemove([ROOT_KEY]),
  "a deleted database beside photos": (store, shardKey) => store.multiRemove([ROOT_KEY, shardKey]),
};

async function createFailedRepository(corruptStore) {
  const { services } = await createRepositoryFixture({
    bottles: [bottle],
    settings: { lockEnabled: true },
  });
  const shardKey = services.keyValueStore.writtenKeys.find((key) => key.includes("shard-"));
  await corruptStore(services.keyValueStore, shardKey);
  const writeCountBefore = services.writeFailures.writeCount;
  const repository = new CatalogRepository(services);
  await expect(repository.loadCatalog()).rejects.toThrow();
  return { services, repository, shardKey, writeCountBefore };
}

describe.each(Object.entries(CORRUPTIONS))("after %s", (_name, corruptStore) => {
  it("neither writes nor deletes anything", async () => {
    const { services, repository, writeCountBefore } = await createFailedRepository(corruptStore);

    await repository.collectGarbage();
    await expect(repository.commitChange(updateSettings({ theme: "dark" }))).rejects.toThrow(
      "loadCatalog",
    );

    expect(services.writeFailures.writeCount).toBe(writeCountBefore);
  });

  it("accepts a replacement", async () => {
    const { services, repository } = await createFailedRepository(corruptStore);

    await repository.replaceCatalog(replacement);

    expect((await loadStoredCatalog(services)).bottles).toEqual(replacement.bottles);
  });

  it("keeps the old photos beside a replacement", async () => {
    const { services, repository } = await createFailedRepository(corruptStore);

    await repository.replaceCatalog(replacement);
    await repository.collectGarbage();

    expect(services.fileStore.files.size).toBe(2);
  });
});

it("keeps the old shards beside a replacement", async () => {
  const { services, repository, shardKey } = await createFailedRepository(
    CORRUPTIONS["a truncated root"],
  );

  await repository.replaceCatalog(replacement);

  expect(JSON.parse(await services.keyValueStore.getItem(shardKey))).toEqual([bottle]);
});

it("keeps the lock setting of a readable root through a replacement", async () => {
  const { repository } = await createFailedRepository(CORRUPTIONS["a missing shard"]);

  expect((await repository.replaceCatalog(replacement)).settings.lockEnabled).toBe(true);
});

it("deletes the unreadable data when the user discards it", async () => {
  const { services, repository, shardKey } = await createFailedRepository(
    CORRUPTIONS["a truncated root"],
  );
  await repository.replaceCatalog(replacement);

  await repository.discardReplacedCatalog();

  expect(await services.keyValueStore.getItem(shardKey)).toBeNull();
  expect(services.fileStore.files.size).toBe(0);
});

it("refuses a commit after a failed reload", async () => {
  const { services, repository } = await createRepositoryFixture({ bottles: [bottle] });
  await services.keyValueStore.setItem(ROOT_KEY, "{");
  await expect(repository.loadCatalog()).rejects.toThrow();

  const commit = repository.commitChange(updateSettings({ theme: "dark" }));

  await expect(commit).rejects.toThrow("loadCatalog");
});

it("reports a newer format as such", async () => {
  const { services } = await createRepositoryFixture();
  await services.keyValueStore.setItem(ROOT_KEY, '{"formatVersion":2}');

  await expect(loadStoredCatalog(services)).rejects.toThrow(NewerFormatError);
});
