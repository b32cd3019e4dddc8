import { strFromU8, unzipSync } from "fflate";

import { InsufficientSpaceError } from "@/lib/backup/backup-errors";
import { createBackup } from "@/lib/backup/create-backup";
import { CancellationError } from "@/lib/domain/time-slicing";
import { toTimestamp } from "@/lib/format/dates";
import { getMediaPath } from "@/lib/media/media-paths";
import { preferencesSchema } from "@/lib/schemas/settings";
import {
  calculateSha256,
  getCatalogContent,
  readBackupBytes,
  readManifest,
  readStorageContent,
  restoreBytes,
} from "@test/support/backups";
import {
  createBottleFixture,
  createPhotoFixture,
  createValueEntryFixture,
  createWishItemFixture,
  TEST_NOW,
} from "@test/support/fixtures";
import { createRepositoryFixture } from "@test/support/storage";

const MEBIBYTE = 1024 * 1024;

const photo = createPhotoFixture({ fileUri: "label.jpg", thumbnailUri: "label-thumbnail.jpg" });
const bottle = createBottleFixture({
  photos: [photo],
  documents: [{ id: "receipt", fileUri: "receipt.pdf", kind: "receipt", title: "Receipt" }],
  valueEntries: [createValueEntryFixture(), createValueEntryFixture()],
});

async function createInstallation({ photoBytes = 100 } = {}) {
  const installation = await createRepositoryFixture({
    bottles: [bottle],
    wishlist: [createWishItemFixture()],
    settings: {
      proUnlocked: true,
      lockEnabled: true,
      firstChangeSinceBackupAt: "2026-03-01T12:00:00Z",
    },
  });
  const photoPath = getMediaPath(installation.catalog.mediaDirectory, photo.fileUri);
  installation.services.fileStore.files.set(photoPath, new Uint8Array(photoBytes).fill(7));
  return { ...installation, photoPath };
}

describe("content", () => {
  it("holds the database, the media and the manifest", async () => {
    const entries = unzipSync(await readBackupBytes(await createInstallation()));

    expect(Object.keys(entries)).toEqual([
      "database.json",
      "photos/label.jpg",
      "photos/label-thumbnail.jpg",
      "documents/receipt.pdf",
      "manifest.json",
    ]);
  });

  it("describes the backup in the manifest", async () => {
    const entries = unzipSync(await readBackupBytes(await createInstallation()));

    expect(readManifest(entries)).toEqual({
      version: 1,
      createdAt: toTimestamp(TEST_NOW),
      appVersion: "1.0.0",
      counts: {
        bottles: 1,
        drams: 0,
        journalEntries: 0,
        valueEntries: 2,
        photos: 1,
        documents: 1,
        wishItems: 1,
      },
      checksum: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  it("writes the database as plain JSON with no setting besides the preferences", async () => {
    const installation = await createInstallation();
    const { bottles, wishlist, settings } = installation.catalog;

    const entries = unzipSync(await readBackupBytes(installation));

    expect(JSON.parse(strFromU8(entries["database.json"]))).toEqual({
      bottles,
      wishlist,
      preferences: preferencesSchema.parse(settings),
    });
  });

  it("calculates the checksum as docs/backup-format.md describes", async () => {
    const entries = unzipSync(
      await readBackupBytes(await createInstallation({ photoBytes: 1.5 * MEBIBYTE })),
    );
    const { version, createdAt, appVersion, checksum } = readManifest(entries);

    const stream = Buffer.concat([
      ...Object.entries(entries)
        .slice(0, -1)
        .flatMap(([name, bytes]) => [bytes, Buffer.from(`\n${name}\n${bytes.length}\n`)]),
      Buffer.from(`${version}\n${createdAt}\n${appVersion}\n`),
    ]);
    const blocks = [stream.subarray(0, MEBIBYTE), stream.subarray(MEBIBYTE)];

    expect(checksum).toBe(calculateSha256(blocks.map(calculateSha256).join("")));
  });

  it("reports a missing photo file and backs up the rest", async () => {
    const { services, repository, catalog, photoPath } = await createInstallation();
    services.fileStore.files.delete(photoPath);
    const destination = await createRepositoryFixture();

    const { path, missingEntries } = await createBackup(services, repository);
    const restoredCatalog = await restoreBytes(
      destination,
      await services.fileStore.readBytes(path),
    );

    expect(missingEntries).toMatchObject([{ fileName: "label.jpg", bottle }]);
    expect(getCatalogContent(destination.services, restoredCatalog)).toEqual(
      getCatalogContent(services, catalog),
    );
  });

  it("keeps a bottle that is deleted during the backup", async () => {
    const source = await createInstallation();
    const expectedContent = getCatalogContent(source.services, source.catalog);
    const destination = await createRepositoryFixture();
    source.services.fileStore.getAvailableBytes = async () => {
      await source.repository.commitChange((catalog) => ({ ...catalog, bottles: [] }));
      return Infinity;
    };

    const restoredCatalog = await restoreBytes(destination, await readBackupBytes(source));

    expect(source.services.fileStore.files.has(source.photoPath)).toBe(false);
    expect(getCatalogContent(destination.services, restoredCatalog)).toEqual(expectedContent);
  });

  it("succeeds when the clock is before the first date that a zip can hold", async () => {
    const installation = await createInstallation();
    installation.services.getCurrentTime = () => new Date(1970, 5, 1);

    const entries = unzipSync(await readBackupBytes(installation));

    expect(readManifest(entries).createdAt).toMatch(/^1970-06-01/);
  });
});

describe("streaming", () => {
  it("writes a large photo in chunks of at most 64 KiB", async () => {
    const { services, repository } = await createInstallation({ photoBytes: 8 * MEBIBYTE });
    const chunkLengths = [];
    services.fileStore.openWriter = async () => ({
      write: async (chunk) => void chunkLengths.push(chunk.length),
      close: async () => undefined,
    });

    await createBackup(services, repository);

    expect(Math.max(...chunkLengths)).toBe(64 * 1024);
  });

  it("reports progress up to 100%", async () => {
    const { services, repository } = await createInstallation({ photoBytes: 4 * 64 * 1024 });
    const percents = [];

    await createBackup(services, repository, {
      onProgress: ({ percent }) => percents.push(percent),
    });

    expect(percents).toEqual([0, 25, 50, 75, 99, 100]);
  });

  it("leaves no file after a cancellation", async () => {
    const { services, repository } = await createInstallation();
    const expectedContent = await readStorageContent(services);
    const controller = new AbortController();

    const backup = createBackup(services, repository, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(backup).rejects.toThrow(CancellationError);
    expect(await readStorageContent(services)).toEqual(expectedContent);
  });

  it("checks the free space before its first write", async () => {
    const { services, repository } = await createInstallation({ photoBytes: 8 * MEBIBYTE });
    services.fileStore.availableBytes = 25 * MEBIBYTE;
    services.writeFailures.failAfterWrites(0);

    await expect(createBackup(services, repository)).rejects.toThrow(InsufficientSpaceError);
  });

  it("rejects and closes its files after a failure at any write", async () => {
    const { services, repository } = await createInstallation();
    const initialWriteCount = services.writeFailures.writeCount;
    await createBackup(services, repository);
    const writeCount = services.writeFailures.writeCount - initialWriteCount;
    expect(writeCount).toBeGreaterThan(10);

    for (let successCount = 0; successCount < writeCount; successCount += 1) {
      services.writeFailures.failAfterWrites(successCount);

      await expect(createBackup(services, repository)).rejects.toThrow("injected failure");
      expect(services.fileStore.openHandleCount).toBe(0);
    }
  });
});
