import type {
  CatalogReplacement,
  CatalogRepository,
  RepositoryServices,
} from "@/lib/database/catalog-repository";
import { runCleanup } from "@/lib/database/media-cleanup-queue";
import { CancellationError } from "@/lib/domain/time-slicing";
import { getMediaDirectoryPath } from "@/lib/media/media-paths";
import type { Catalog } from "@/lib/schemas/catalog";
import type { PickedFile } from "@/lib/services/file-picker";
import type { Services } from "@/lib/services/services";

import { InsufficientSpaceError } from "./backup-errors";
import type { TransferOptions } from "./entry-tracker";
import { extractBackup } from "./extract-backup";
import type { Manifest } from "./manifest";

type RestoreOptions = TransferOptions & {
  file: PickedFile;
  /** Called once the whole backup is verified. Resolves to whether to switch to it. */
  confirmRestore: (manifest: Manifest) => Promise<boolean>;
};

/** Rejects with CancellationError if the user picks nothing. */
export async function pickBackupFile({
  filePicker,
  fileStore,
}: Pick<Services, "filePicker" | "fileStore">): Promise<PickedFile> {
  const availableBytes = await fileStore.getAvailableBytes();
  // A restore holds two copies at once: the picked zip and its extracted content.
  const result = await filePicker.pickFile(availableBytes / 2);
  switch (result.status) {
    case "picked":
      return result.file;
    case "tooLarge":
      throw new InsufficientSpaceError(result.sizeBytes * 2, availableBytes);
    case "cancelled":
      throw new CancellationError();
  }
}

/**
 * Verifies `file`, asks for confirmation and replaces the catalog in one commit. Any rejection,
 * including CancellationError, leaves the catalog as it was. It always deletes the picked copy.
 */
export function restoreBackup(
  services: RepositoryServices,
  repository: CatalogRepository,
  { file, confirmRestore, ...transferOptions }: RestoreOptions,
): Promise<Catalog> {
  const { fileStore, cryptoProvider } = services;
  const mediaDirectory = cryptoProvider.createId();

  async function prepareReplacement(): Promise<CatalogReplacement> {
    const reader = await fileStore.openReader(file.path);
    const { manifest, database } = await extractBackup(services, reader, {
      ...transferOptions,
      fileName: file.name,
      mediaDirectory,
    }).finally(() => reader.close());
    if (!(await confirmRestore(manifest))) throw new CancellationError();

    const { bottles, wishlist, preferences } = database;
    const backupStatus = { lastBackupAt: manifest.createdAt, firstChangeSinceBackupAt: undefined };
    return { bottles, wishlist, mediaDirectory, settings: { ...preferences, ...backupStatus } };
  }

  return repository.retainMediaDuring(async () => {
    let replacement: CatalogReplacement;
    try {
      replacement = await prepareReplacement();
    } catch (error) {
      await runCleanup(() => fileStore.deleteDirectory(getMediaDirectoryPath(mediaDirectory)));
      throw error;
    } finally {
      await runCleanup(() => fileStore.deleteFile(file.path));
    }
    // A rejected write can still have reached the disk, so after a failed commit the extracted
    // media is left to the garbage collection of the next launch.
    return repository.replaceCatalog(replacement);
  });
}
