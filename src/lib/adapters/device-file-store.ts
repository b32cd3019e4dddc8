import { type File, FileMode, Paths } from "expo-file-system";

import type { ChunkReader, ChunkWriter, FilePath, FileStore } from "@/lib/services/file-store";

import { getDirectory, getFile, prepareDestination } from "./device-files";

function createEmptyFile(path: FilePath): File {
  const file = prepareDestination(path);
  file.create();
  return file;
}

async function openReader(path: FilePath): Promise<ChunkReader> {
  const file = getFile(path);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    read: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(path: FilePath): Promise<ChunkWriter> {
  const handle = createEmptyFile(path).open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createDeviceFileStore(): FileStore {
  return {
    openReader,
    openWriter,
    resolveUri: (path) => getFile(path).uri,
    getAvailableBytes: async () => Paths.availableDiskSpace,
    readBytes: async (path) => getFile(path).bytes(),
    readBase64: async (path) => getFile(path).base64(),
    writeBytes: async (path, bytes) => createEmptyFile(path).write(bytes),
    copyFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).copy(prepareDestination(destinationPath)),
    getFileSize: async (path) => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listDirectory: async (path) => {
      const directory = getDirectory(path);
      // info() also lists names, but measures every descendant to do so.
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    deleteFile: async (path) => {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    deleteDirectory: async (path) => {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },
  };
}
