import fc from "fast-check";
import { strToU8 } from "fflate";

import { archiveBottles, unarchiveBottles } from "@/lib/domain/archiving";
import { editBottle } from "@/lib/domain/bottles";
import { logDram, undoDram } from "@/lib/domain/drams";
import { UserFacingError } from "@/lib/domain/errors";
import { editJournalEntry } from "@/lib/domain/journal-entries";
import { replacePrimaryPhoto } from "@/lib/domain/photos";
import { addValueEntry } from "@/lib/domain/value-entries";
import { getMediaFileNames, getMediaPath } from "@/lib/media/media-paths";
import { createExtremeSample } from "@dev/sample-data/extreme-sample";
import { generateBottles } from "@dev/sample-data/generated-bottles";
import { createStandardSample } from "@dev/sample-data/standard-sample";
import {
  getCatalogContent,
  readBackupBytes,
  repackBackup,
  restoreBytes,
  WORKBOOK_BYTES,
} from "@test/support/backups";
import {
  applyChange,
  createBottleFixture,
  createBottleFixtures,
  createCatalogFixture,
  createPhotoFixture,
  createWishItemFixture,
  TEST_NOW,
} from "@test/support/fixtures";
import { createRepositoryFixture, loadStoredCatalog } from "@test/support/storage";

/** Local header, data descriptor, directory header, end record and Zip64 locator. */
const ZIP_SIGNATURES = ["PK\x03\x04", "PK\x07\x08", "PK\x01\x02", "PK\x05\x06", "PK\x06\x07"].map(
  (signature) => strToU8(signature),
);

/** Backs up `records`, restores the zip on a new installation, and compares both after a relaunch. */
async function expectRoundTrip(records, { fileContents = [], editZip = (bytes) => bytes } = {}) {
  const source = await createRepositoryFixture(records);
  const fileNames = records.bottles.flatMap(getMediaFileNames).slice(0, fileContents.length);
  fileNames.forEach((fileName, index) => {
    const path = getMediaPath(source.catalog.mediaDirectory, fileName);
    source.services.fileStore.files.set(path, new Uint8Array(fileContents[index]));
  });
  const { services, repository } = await createRepositoryFixture();

  await restoreBytes({ services, repository }, editZip(await readBackupBytes(source)));

  expect(getCatalogContent(services, await loadStoredCatalog(services))).toEqual(
    getCatalogContent(source.services, source.catalog),
  );
}

it("restores any catalog and its files byte for byte", async () => {
  const templates = generateBottles({ bottleCount: 8, photosPerBottle: 1, now: TEST_NOW });
  const textArbitrary = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constant('"},\n]}\r\n\\\u2028\ud800'),
  );
  const fileArbitrary = fc
    .array(fc.oneof(fc.uint8Array(), fc.constantFrom(WORKBOOK_BYTES, ...ZIP_SIGNATURES)))
    .map((parts) => Buffer.concat(parts));

  await fc.assert(
    fc.asyncProperty(
      fc.subarray(templates),
      textArbitrary,
      fc.array(fileArbitrary),
      (bottles, text, fileContents) =>
        expectRoundTrip(
          {
            bottles: bottles.map((bottle) => ({ ...bottle, notes: text })),
            wishlist: [createWishItemFixture({ note: text })],
          },
          { fileContents },
        ),
    ),
  );
});

it("restores whatever a sequence of the app's changes has stored", async () => {
  const bottle = createBottleFixture({ sizeMl: undefined });
  const { id } = bottle;
  const note = { date: "2026-12-24", rating: 90 };
  const changeFactories = [
    () => logDram(id, { pouredMl: 333, sizeMl: 700, note: "Smoky", date: note.date }),
    ({ drams }) => undoDram(id, drams.findLast(({ undone }) => !undone)?.id ?? "missing"),
    ({ journalEntries }) => editJournalEntry(id, journalEntries[0]?.id ?? "missing", note),
    () => addValueEntry(id, { amount: 1.755, currency: "KWD", date: note.date }),
    () => editBottle(id, { status: "finished", purchase: { currency: "JPY", price: 9000 } }),
    () => editBottle(id, { status: "open", fillPercent: 40 }),
    () => archiveBottles([id], { archiveReason: "sold", salePrice: 200, saleCurrency: "EUR" }),
    () => unarchiveBottles([id]),
    () => replacePrimaryPhoto(id, createPhotoFixture()),
  ];

  function applyUnlessRefused(catalog, createChange) {
    try {
      return applyChange(catalog, createChange(catalog.bottles[0]));
    } catch (error) {
      if (error instanceof UserFacingError) return catalog;
      throw error;
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...changeFactories)), (factories) => {
      const initialCatalog = createCatalogFixture({ bottles: [bottle] });
      const { bottles } = factories.reduce(applyUnlessRefused, initialCatalog);
      return expectRoundTrip({ bottles });
    }),
  );
});

it("restores a document that is itself an xlsx zip", async () => {
  const document = { id: "list", fileUri: "list.xlsx", kind: "other", title: "Cask list" };

  await expectRoundTrip(
    { bottles: [createBottleFixture({ documents: [document] })] },
    { fileContents: [WORKBOOK_BYTES] },
  );
});

it("restores a photo of several hash blocks that is full of zip signatures", async () => {
  const photoBytes = Buffer.alloc(2_500_000, Buffer.concat(ZIP_SIGNATURES));

  await expectRoundTrip(
    { bottles: [createBottleFixture({ photos: [createPhotoFixture()] })] },
    { fileContents: [photoBytes] },
  );
});

it("restores multi-byte text that spans read chunks", async () => {
  await expectRoundTrip({ bottles: createBottleFixtures(40, { notes: "響🥃".repeat(3000) }) });
});

it.each([
  ["standard", createStandardSample],
  ["extreme", createExtremeSample],
])("restores the %s sample", async (_name, createSample) => {
  await expectRoundTrip(createSample(TEST_NOW));
});

describe("a backup that was unpacked and zipped again", () => {
  const records = {
    bottles: generateBottles({ bottleCount: 100, photosPerBottle: 1, now: TEST_NOW }),
  };

  it("restores with compressed entries in another order", async () => {
    const reverseEntries = (entries) => Object.fromEntries(Object.entries(entries).reverse());

    await expectRoundTrip(records, { editZip: (bytes) => repackBackup(bytes, reverseEntries) });
  });

  it("restores from inside a directory, beside the files that macOS adds", async () => {
    const nestEntries = (entries) => ({
      "__MACOSX/Sauvegarde été/._manifest.json": strToU8("attributes"),
      "Sauvegarde été": { ...entries, ".DS_Store": strToU8("view options") },
    });

    await expectRoundTrip(records, { editZip: (bytes) => repackBackup(bytes, nestEntries) });
  });
});
