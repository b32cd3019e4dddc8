import fc from "fast-check";
import { strFromU8, strToU8, zipSync } from "fflate";

import { InvalidBackupError } from "@/lib/backup/backup-errors";
import {
  createBackupBytes,
  getCatalogContent,
  overrideManifest,
  readBackupBytes,
  readManifest,
  readStorageContent,
  repackBackup,
  restoreBytes,
  WORKBOOK_BYTES,
} from "@test/support/backups";
import {
  createBottleFixture,
  createJournalEntryFixture,
  createPhotoFixture,
  createValueEntryFixture,
  createWishItemFixture,
} from "@test/support/fixtures";
import { createRepositoryFixture } from "@test/support/storage";

const PHOTO_ENTRY_NAME = "photos/label.jpg";
const photo = createPhotoFixture({ fileUri: "label.jpg" });
const bottle = createBottleFixture({ photos: [photo] });
const wishItem = createWishItemFixture();

let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes({ bottles: [bottle], wishlist: [wishItem] });
});

function createDestination() {
  return createRepositoryFixture({
    bottles: [createBottleFixture({ photos: [createPhotoFixture()] })],
  });
}

/** Expects a refusal before the confirmation, with every stored key and file unchanged. */
async function expectRefusal(bytes, reason, name = "backup.zip") {
  const destination = await createDestination();
  const expectedContent = await readStorageContent(destination.services);
  const confirmRestore = jest.fn();

  await expect(restoreBytes(destination, bytes, { name, confirmRestore })).rejects.toMatchObject({
    reason,
  });

  expect(confirmRestore).not.toHaveBeenCalled();
  expect(await readStorageContent(destination.services)).toEqual(expectedContent);
  expect(destination.services.fileStore.openHandleCount).toBe(0);
}

describe("random damage", () => {
  const createIndexArbitrary = () => fc.noBias(fc.nat(backupBytes.length - 1));

  it("refuses 500 truncations", async () => {
    await fc.assert(
      fc.asyncProperty(createIndexArbitrary(), (length) =>
        expectRefusal(backupBytes.slice(0, length), "damaged"),
      ),
      { numRuns: 500 },
    );
  });

  it("refuses each of 1,000 byte flips, or restores identical data", async () => {
    async function restoreContent(bytes) {
      const destination = await createDestination();
      const catalog = await restoreBytes(destination, bytes);
      return { ...getCatalogContent(destination.services, catalog), settings: catalog.settings };
    }
    const expectedContent = await restoreContent(backupBytes);

    await fc.assert(
      fc.asyncProperty(
        createIndexArbitrary(),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
          const bytes = backupBytes.with(index, backupBytes[index] ^ mask);

          const outcome = await restoreContent(bytes).catch((error) => error);

          if (outcome instanceof InvalidBackupError) await expectRefusal(bytes, "damaged");
          else expect(outcome).toEqual(expectedContent);
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe("a valid zip with altered entries", () => {
  it.each(["manifest.json", "database.json", PHOTO_ENTRY_NAME])(
    "is refused without %s",
    async (name) => {
      const removeEntry = ({ [name]: removedEntry, ...otherEntries }) => otherEntries;

      await expectRefusal(repackBackup(backupBytes, removeEntry), "damaged");
    },
  );

  it.each([
    ["database.json", "Springbank 15", "Springbank 18"],
    ["manifest.json", "2026-03-03", "2026-03-04"],
    ["manifest.json", '"bottles": 1', '"bottles": 2'],
    [PHOTO_ENTRY_NAME, "label", "LABEL"],
  ])("is refused when %s has %s changed to %s", async (name, oldText, newText) => {
    const editEntry = (entries) => ({
      ...entries,
      [name]: strToU8(strFromU8(entries[name]).replace(oldText, newText)),
    });

    await expectRefusal(repackBackup(backupBytes, editEntry), "damaged");
  });

  it("never extracts an entry named ../x", async () => {
    const destination = await createRepositoryFixture();
    const bytes = repackBackup(backupBytes, (entries) => ({ ...entries, "../x": strToU8("x") }));

    const { mediaDirectory } = await restoreBytes(destination, bytes);

    expect([...destination.services.fileStore.files.keys()]).toEqual([
      `documents/media/${mediaDirectory}/${photo.fileUri}`,
      `documents/media/${mediaDirectory}/${photo.thumbnailUri}`,
    ]);
  });

  it("refuses an entry that inflates past its declared size, without writing the excess", async () => {
    const bytes = repackBackup(backupBytes, (entries) => ({
      ...entries,
      [PHOTO_ENTRY_NAME]: new Uint8Array(10_000_000),
    }));
    const view = Buffer.from(bytes.buffer);
    const directoryHeaderOffset = view.lastIndexOf(PHOTO_ENTRY_NAME) - 46;
    view.writeUInt32LE(9, directoryHeaderOffset + 24);
    const destination = await createDestination();
    const write = jest.fn();
    destination.services.fileStore.openWriter = async () => ({ write, close: jest.fn() });

    await expect(restoreBytes(destination, bytes)).rejects.toThrow(
      "longer than its declared sizeBytes",
    );
    expect(write).not.toHaveBeenCalled();
  });
});

describe("invalid records under a correct checksum", () => {
  const valueEntry = createValueEntryFixture();

  it.each([
    ["a strength out of range", { strengthAbv: 146 }],
    [
      "a file name that leaves the media directory",
      { photos: [{ ...photo, fileUri: "../x.jpg" }] },
    ],
    [
      "a note that references no dram",
      { journalEntries: [createJournalEntryFixture({ dramId: "unknown" })] },
    ],
    ["two values with one id", { valueEntries: [valueEntry, valueEntry] }],
  ])("refuses a bottle with %s", async (_description, overrides) => {
    await expectRefusal(
      await createBackupBytes({ bottles: [createBottleFixture(overrides)] }),
      "damaged",
    );
  });

  it("refuses two bottles with one id", async () => {
    const bottles = [bottle, createBottleFixture({ id: bottle.id })];

    await expectRefusal(await createBackupBytes({ bottles }), "damaged");
  });

  it("refuses two wish items with one id", async () => {
    await expectRefusal(await createBackupBytes({ wishlist: [wishItem, wishItem] }), "damaged");
  });

  it("refuses two bottles that share a file", async () => {
    const source = await createRepositoryFixture({ bottles: [bottle] });
    const bottles = [bottle, createBottleFixture({ photos: [photo] })];
    await source.repository.commitChange((catalog) => ({ ...catalog, bottles }));

    await expectRefusal(await readBackupBytes(source), "damaged");
  });
});

describe("refusals other than damage", () => {
  it("recognizes a newer format, whatever else its manifest holds", async () => {
    const bytes = zipSync({ "manifest.json": strToU8('{"version":2}') });

    await expectRefusal(bytes, "newerFormat");
  });

  it("recognizes more than 10,000 bottles", async () => {
    const raiseCount = (entries) =>
      overrideManifest(entries, { counts: { ...readManifest(entries).counts, bottles: 10_001 } });

    await expectRefusal(repackBackup(backupBytes, raiseCount), "tooManyBottles");
  });

  it.each([
    ["bottles.CSV", "spreadsheet", strToU8("Name,Age\nTalisker,18\n")],
    ["bottles.xls", "spreadsheet", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
    ["bottles.xlsx", "spreadsheet", WORKBOOK_BYTES],
    ["renamed-workbook.zip", "spreadsheet", WORKBOOK_BYTES],
    ["receipt.pdf", "notBackup", strToU8("%PDF-1.7")],
    ["holiday.zip", "notBackup", zipSync({ "beach.jpg": strToU8("photo") })],
    ["empty.zip", "damaged", new Uint8Array()],
  ])("classifies %s as %s", async (name, reason, bytes) => {
    await expectRefusal(bytes, reason, name);
  });
});
