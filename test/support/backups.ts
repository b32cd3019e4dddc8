import { createHash } from "node:crypto";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { createBackup } from "@/lib/backup/create-backup";
import { restoreBackup } from "@/lib/backup/restore-backup";
import { getMediaFileNames, getMediaPath } from "@/lib/media/media-paths";

import type { CatalogOverrides } from "./fixtures";
import { createRepositoryFixture } from "./storage";

export const WORKBOOK_BYTES = zipSync(
  {
    "[Content_Types].xml": strToU8("<Types/>"),
    "xl/workbook.xml": strToU8("<workbook/>"),
  },
  { mtime: "2026-03-01" },
);

export async function readBackupBytes({ services, repository }) {
  const { path } = await createBackup(services, repository);
  return services.fileStore.readBytes(path);
}

/** Returns the backup of a catalog fixture, as made on another phone on 3 March 2026. */
export async function createBackupBytes(overrides: CatalogOverrides) {
  const installation = await createRepositoryFixture(overrides);
  installation.services.getCurrentTime = () => new Date(2026, 2, 3, 12);
  return readBackupBytes(installation);
}

/** Restores `bytes` as a picked file. By default the user confirms. */
export function restoreBytes(
  { services, repository },
  bytes,
  { name = "backup.zip", ...options } = {},
) {
  const file = { path: "cache/picked/backup", name, sizeBytes: bytes.length };
  services.fileStore.files.set(file.path, bytes);
  return restoreBackup(services, repository, {
    file,
    confirmRestore: async () => true,
    ...options,
  });
}

/** Returns every stored key and file, to compare before and after an operation. */
export async function readStorageContent({ keyValueStore, fileStore }) {
  return {
    values: await keyValueStore.multiGet(await keyValueStore.getAllKeys()),
    files: [...fileStore.files].map(([path, bytes]) => [path, calculateSha256(bytes)]),
  };
}

/** Returns the records and the digest of each media file, independent of order and directory. */
export function getCatalogContent({ fileStore }, { bottles, wishlist, mediaDirectory }) {
  const files = bottles.flatMap(getMediaFileNames).map((fileName) => {
    const bytes = fileStore.files.get(getMediaPath(mediaDirectory, fileName));
    return [fileName, bytes && calculateSha256(bytes)];
  });
  return {
    bottles: Object.fromEntries(bottles.map((bottle) => [bottle.id, bottle])),
    wishlist,
    files: Object.fromEntries(files),
  };
}

/** Unpacks a backup, lets `editEntries` change its entries, and zips them again with compression. */
export function repackBackup(bytes, editEntries = (entries) => entries) {
  return zipSync(editEntries(unzipSync(bytes)));
}

export function readManifest(entries) {
  return JSON.parse(strFromU8(entries["manifest.json"]));
}

export function overrideManifest(entries, fields) {
  const manifest = { ...readManifest(entries), ...fields };
  return { ...entries, "manifest.json": strToU8(JSON.stringify(manifest)) };
}

export function calculateSha256(data) {
  return createHash("sha256").update(data).digest("hex");
}
