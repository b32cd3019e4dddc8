import { isBackupObsolete, recordBackupExport } from "@/lib/backup/backup-status";
import { applyChange, createBottleFixture, createCatalogFixture } from "@test/support/fixtures";

const snapshot = createCatalogFixture({
  settings: { firstChangeSinceBackupAt: "2026-03-01T12:00:00Z" },
});
const backup = { snapshot, createdAt: "2027-01-09T12:00:00Z" };

function addBottle(catalog) {
  return { ...catalog, bottles: [createBottleFixture()] };
}

describe("recordBackupExport", () => {
  it("marks the catalog as backed up", () => {
    const { settings } = applyChange(snapshot, recordBackupExport(backup));

    expect(settings.lastBackupAt).toBe(backup.createdAt);
    expect(settings.firstChangeSinceBackupAt).toBeUndefined();
  });

  it("still counts a change made after the snapshot", () => {
    const { settings } = applyChange(addBottle(snapshot), recordBackupExport(backup));

    expect(settings.firstChangeSinceBackupAt).toBe(backup.createdAt);
  });

  it("ignores the backup of a catalog that a restore has replaced", () => {
    const restoredCatalog = { ...snapshot, mediaDirectory: "restored" };

    expect(applyChange(restoredCatalog, recordBackupExport(backup))).toBe(restoredCatalog);
  });
});

describe("isBackupObsolete", () => {
  const catalogAfterExport = applyChange(snapshot, recordBackupExport(backup));

  it.each([
    ["an export", false, catalogAfterExport],
    ["a change", false, addBottle(snapshot)],
    ["an export and a change", true, addBottle(catalogAfterExport)],
    ["a restore", true, { ...snapshot, mediaDirectory: "restored" }],
  ])("after %s is %s", (_description, expectedResult, catalog) => {
    expect(isBackupObsolete(backup, catalog)).toBe(expectedResult);
  });
});
