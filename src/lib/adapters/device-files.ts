import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { createTemporaryPath } from "@/lib/media/temporary-files";
import type { FilePath } from "@/lib/services/file-store";

function getPathSegments(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split("/");
  return [rootName === "documents" ? Paths.document : Paths.cache, ...segments];
}

export function getFile(path: FilePath): File {
  return new File(...getPathSegments(path));
}

export function getDirectory(path: FilePath): Directory {
  return new Directory(...getPathSegments(path));
}

/** Creates the parent directories of `path` and returns its file, which is not created. */
export function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createDeviceTemporaryPath(fileName: string): FilePath {
  return createTemporaryPath(fileName, { now: new Date(), createId: randomUUID });
}

/** Moves the output of a native module into temporary storage. */
export async function moveToTemporaryStorage(uri: string, fileName: string): Promise<FilePath> {
  const path = createDeviceTemporaryPath(fileName);
  await new File(uri).move(prepareDestination(path));
  return path;
}
