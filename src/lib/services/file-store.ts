/**
 * A path in the app's own storage. Absolute URIs are never stored, because the iOS container moves
 * on update. The operating system may clear `cache/` at any time.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export type ChunkReader = {
  readonly sizeBytes: number;
  /** Returns up to `length` bytes from `offset`; fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type ChunkWriter = {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

/** Each method that creates a file creates its parent directories, and rejects if it exists. */
export type FileStore = {
  /** Returns a URI for image views and native modules. */
  resolveUri(path: FilePath): string;
  /** Resolves to null if there is no file at `path`. */
  getFileSize(path: FilePath): Promise<number | null>;
  getAvailableBytes(): Promise<number>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  openReader(path: FilePath): Promise<ChunkReader>;
  openWriter(path: FilePath): Promise<ChunkWriter>;
  copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Resolves to the names of the direct children; none if the directory is missing. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Does nothing if the file is missing. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes recursively. Does nothing if the directory is missing. */
  deleteDirectory(path: FilePath): Promise<void>;
};
