import { createStore, delMany, entries, set } from "idb-keyval";

import { createTemporaryPath } from "@/lib/media/temporary-files";
import type { ChunkReader, ChunkWriter, FilePath, FileStore } from "@/lib/services/file-store";
import { getChildNames, getDescendantPaths } from "@dev/fakes/path-listing";

/** Keeps each file as a Blob in IndexedDB. */
export class BrowserFileStore implements FileStore {
  private readonly store = createStore("dunnage-files", "files");
  private readonly blobs = new Map<FilePath, Blob>();

  static async open(): Promise<BrowserFileStore> {
    const fileStore = new BrowserFileStore();
    for (const [path, blob] of await entries<FilePath, Blob>(fileStore.store)) {
      fileStore.blobs.set(path, blob);
    }
    return fileStore;
  }

  resolveUri(path: FilePath): string {
    return URL.createObjectURL(this.blobs.get(path) ?? new Blob());
  }

  async getFileSize(path: FilePath): Promise<number | null> {
    return this.blobs.get(path)?.size ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async readBytes(path: FilePath): Promise<Uint8Array> {
    return new Uint8Array(await this.getBlob(path).arrayBuffer());
  }

  async readBase64(path: FilePath): Promise<string> {
    const bytes = await this.readBytes(path);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  }

  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, new Blob([bytes.slice()]));
  }

  async writeTemporaryBlob(fileName: string, blob: Blob): Promise<FilePath> {
    const context = { now: new Date(), createId: () => crypto.randomUUID() };
    const path = createTemporaryPath(fileName, context);
    await this.writeBlob(path, blob);
    return path;
  }

  async openReader(path: FilePath): Promise<ChunkReader> {
    const blob = this.getBlob(path);
    return {
      sizeBytes: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  }

  async openWriter(path: FilePath): Promise<ChunkWriter> {
    const parts: Blob[] = [];
    return {
      write: async (bytes) => void parts.push(new Blob([bytes.slice()])),
      close: () => this.writeBlob(path, new Blob(parts)),
    };
  }

  async copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void> {
    await this.writeBlob(destinationPath, this.getBlob(sourcePath));
  }

  async listDirectory(path: FilePath): Promise<string[]> {
    return getChildNames(this.blobs.keys(), path);
  }

  deleteFile(path: FilePath): Promise<void> {
    return this.deleteFiles([path]);
  }

  deleteDirectory(path: FilePath): Promise<void> {
    return this.deleteFiles(getDescendantPaths(this.blobs.keys(), path));
  }

  private async deleteFiles(paths: FilePath[]): Promise<void> {
    await delMany(paths, this.store);
    for (const path of paths) this.blobs.delete(path);
  }

  private async writeBlob(path: FilePath, blob: Blob): Promise<void> {
    await set(path, blob, this.store);
    this.blobs.set(path, blob);
  }

  private getBlob(path: FilePath): Blob {
    const blob = this.blobs.get(path);
    if (!blob) throw new Error(`file ${path} does not exist`);
    return blob;
  }
}
