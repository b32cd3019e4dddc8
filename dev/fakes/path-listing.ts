import type { FilePath } from "@/lib/services/file-store";

export function getDescendantPaths(paths: Iterable<FilePath>, directoryPath: FilePath): FilePath[] {
  return [...paths].filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Lists a directory of a store that keeps only full file paths. */
export function getChildNames(paths: Iterable<FilePath>, directoryPath: FilePath): string[] {
  const childNames = getDescendantPaths(paths, directoryPath).map((path) =>
    path.slice(directoryPath.length + 1).replace(/\/.*/, ""),
  );
  return [...new Set(childNames)];
}
