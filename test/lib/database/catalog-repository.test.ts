import fc from "fast-check";

import { ROOT_KEY } from "@/lib/database/storage-format";
import { addBottles, deleteBottles, editBottle } from "@/lib/domain/bottles";
import { logDram } from "@/lib/domain/drams";
import { updateSettings } from "@/lib/domain/settings";
import { addWishItem } from "@/lib/domain/wishlist";
import { generateBottles } from "@dev/sample-data/generated-bottles";
import {
  createBottleFixture,
  createBottleFixtures,
  createJournalEntryFixture,
  TEST_NOW,
} from "@test/support/fixtures";
import { createRepositoryFixture, loadStoredCatalog } from "@test/support/storage";

const bottle = createBottleFixture();

function indexById({ bottles, ...catalog }) {
  return { ...catalog, bottles: Object.fromEntries(bottles.map((record) => [record.id, record])) };
}

function changeBottleAt(index, createChange) {
  return (catalog, context) =>
    createChange(catalog.bottles[index % catalog.bottles.length].id)(catalog, context);
}

const textArbitrary = fc.string({ unit: "binary", minLength: 1 });
const changeArbitrary = fc.oneof(
  textArbitrary.map((name) => addBottles([createBottleFixture({ name })])),
  textArbitrary.map((name) => addWishItem({ name, currency: "EUR" })),
  fc.nat().map((index) => changeBottleAt(index, (id) => deleteBottles([id]))),
  fc.nat().map((index) => changeBottleAt(index, (id) => logDram(id, { pouredMl: 30 }))),
  fc.boolean().map((lockEnabled) => updateSettings({ lockEnabled })),
);

it("loads exactly the last snapshot after any sequence of changes", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { minLength: 1, maxLength: 7 }), async (changes) => {
      const { services, repository } = await createRepositoryFixture({
        bottles: createBottleFixtures(8),
      });

      const snapshots = await Promise.all(changes.map((change) => repository.commitChange(change)));

      expect(indexById(await loadStoredCatalog(services))).toEqual(indexById(snapshots.at(-1)));
    }),
  );
});

it("applies concurrent changes one after the other", async () => {
  const { services, repository } = await createRepositoryFixture({ bottles: [bottle] });
  const dram = logDram(bottle.id, { pouredMl: 35 });

  await Promise.all([repository.commitChange(dram), repository.commitChange(dram)]);

  expect((await loadStoredCatalog(services)).bottles[0].fillPercent).toBe(90);
});

it("removes the old revision of a changed shard", async () => {
  const { services, repository } = await createRepositoryFixture({ bottles: [bottle] });

  await repository.commitChange(logDram(bottle.id, { pouredMl: 35 }));

  expect(await services.keyValueStore.getAllKeys()).toEqual([
    ROOT_KEY,
    expect.stringMatching(/shard-\d+:2$/),
  ]);
});

it("keeps the root above the length at which iOS stops writing it atomically", async () => {
  const { services } = await createRepositoryFixture();

  expect((await services.keyValueStore.getItem(ROOT_KEY)).length).toBeGreaterThan(1024);
});

it("refuses a shard that Android could not read back", async () => {
  const { repository } = await createRepositoryFixture({ bottles: [bottle] });
  const journalEntries = Array(80).fill(createJournalEntryFixture({ text: "響".repeat(10_000) }));

  const commit = repository.commitChange(editBottle(bottle.id, { journalEntries }));

  await expect(commit).rejects.toMatchObject({ userMessage: expect.stringContaining("2 MB") });
});

it("refuses settings that the next load would reject", async () => {
  const { repository } = await createRepositoryFixture();

  await expect(repository.commitChange(updateSettings({ defaultPourMl: 0 }))).rejects.toThrow(
    "pour",
  );
});

it("keeps the old state when the database is full", async () => {
  const { services, repository } = await createRepositoryFixture({ bottles: [bottle] });
  services.keyValueStore.capacityBytes = services.keyValueStore.usedBytes;

  await expect(repository.commitChange(logDram(bottle.id, { pouredMl: 35 }))).rejects.toThrow(
    "capacityBytes",
  );

  expect((await loadStoredCatalog(services)).bottles).toEqual([bottle]);
});

describe("with 5,000 bottles and their history", () => {
  const bottles = generateBottles({ bottleCount: 5000, photosPerBottle: 2, now: TEST_NOW });
  const fixturePromise = createRepositoryFixture({ bottles });

  it("loads about 20 MB", async () => {
    const { services } = await fixturePromise;

    expect(services.keyValueStore.usedBytes).toBeGreaterThan(19_000_000);
    expect((await loadStoredCatalog(services)).bottles).toHaveLength(5000);
  });

  it("writes one shard and then the root for a dram", async () => {
    const { services, repository } = await fixturePromise;
    const writeCountBefore = services.keyValueStore.writtenKeys.length;

    await repository.commitChange(logDram(bottles[2500].id, { pouredMl: 30 }));

    expect(services.keyValueStore.writtenKeys.slice(writeCountBefore)).toEqual([
      expect.stringContaining("shard-"),
      ROOT_KEY,
    ]);
  });
});
