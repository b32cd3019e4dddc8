import type { ChangeContext } from "@/lib/domain/catalog-change";
import type { FilePath, FileStore } from "@/lib/services/file-store";

const TEMPORARY_ROOT_PATH = "cache/temporary";

/** Long enough for another app to finish reading a shared file, or for a draft to be recovered. */
const TEMPORARY_FILE_TTL_MS = 60 * 60 * 1000;

/** Returns an unused path that ends in `fileName`. Its directory name starts with the time. */
export function createTemporaryPath(fileName: string, { now, createId }: ChangeContext): FilePath {
  return `${TEMPORARY_ROOT_PATH}/${now.getTime()}-${createId()}/${fileName}`;
}

export async function deleteExpiredTemporaryFiles(fileStore: FileStore, now: Date): Promise<void> {
  for (const directoryName of await fileStore.listDirectory(TEMPORARY_ROOT_PATH)) {
    const ageMs = now.getTime() - Number.parseInt(directoryName, 10);
    if (Math.abs(ageMs) > TEMPORARY_FILE_TTL_MS) {
      await fileStore.deleteDirectory(`${TEMPORARY_ROOT_PATH}/${directoryName}`);
    }
  }
}
