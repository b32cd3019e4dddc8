// The fixtures are what release 1.0.0 wrote. Never regenerate them: add a directory per version.
import { readFileSync } from "node:fs";
import path from "node:path";

import { CURRENCIES } from "@/lib/constants/currencies";
import { CatalogRepository } from "@/lib/database/catalog-repository";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";
import { getCatalogContent, restoreBytes } from "@test/support/backups";
import { createRepositoryFixture } from "@test/support/storage";

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, "../../fixtures/format-1", fileName));
}

const expected = JSON.parse(readFixture("expected.json"));

async function loadStoredDatabase() {
  const { values, files } = JSON.parse(readFixture("stored-database.json"));
  const services = createFakeStorageServices();
  await services.keyValueStore.multiSet(Object.entries(values));
  for (const [filePath, base64] of Object.entries(files)) {
    await services.fileStore.writeBytes(filePath, Buffer.from(base64, "base64"));
  }
  const repository = new CatalogRepository(services);
  const catalog = await repository.loadCatalog();
  await repository.collectGarbage();
  return { services, repository, catalog };
}

describe("the version 1 backup", () => {
  const bytes = new Uint8Array(readFixture("backup.zip"));

  it("restores every record and file", async () => {
    const destination = await createRepositoryFixture();

    const catalog = await restoreBytes(destination, bytes);

    expect(getCatalogContent(destination.services, catalog)).toEqual(expected.content);
  });

  it("restores every preference", async () => {
    const { settings } = await restoreBytes(await createRepositoryFixture(), bytes);

    expect(settings).toMatchObject(expected.preferences);
  });
});

describe("the version 1 stored database", () => {
  it("loads every record and file", async () => {
    const { services, catalog } = await loadStoredDatabase();

    expect(getCatalogContent(services, catalog)).toEqual(expected.content);
  });

  it("loads every setting", async () => {
    const { catalog } = await loadStoredDatabase();

    expect(catalog.settings).toMatchObject({
      ...expected.preferences,
      ...expected.installationSettings,
    });
  });

  it("can undo the restore that preceded it", async () => {
    const { services, repository } = await loadStoredDatabase();

    const catalog = await repository.undoReplacement();

    expect(getCatalogContent(services, catalog)).toEqual(expected.replacedContent);
  });
});

// ISO 4217 withdraws codes, and a record in an unknown currency can be neither totalled nor restored.
it("knows every currency that version 1 could store", () => {
  const storedCodes = readFixture("currency-codes.txt").toString().trim().split(/\s+/);

  expect([...CURRENCIES.keys()]).toEqual(expect.arrayContaining(storedCodes));
});
