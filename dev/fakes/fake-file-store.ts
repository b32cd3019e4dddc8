import type { ChunkReader, ChunkWriter, FilePath, FileStore } from "@/lib/services/file-store";

import { getChildNames, getDescendantPaths } from "./path-listing";
import { WriteFailureInjector } from "./write-failure-injector";

/** A file store in memory, for Node. */
export class FakeFileStore implements FileStore {
  readonly files = new Map<FilePath, Uint8Array>();
  availableBytes = 64 * 1024 ** 3;
  /** The readers and writers that have not been closed. */
  openHandleCount = 0;

  private readonly writeFailures: WriteFailureInjector;

  constructor(writeFailures = new WriteFailureInjector()) {
    this.writeFailures = writeFailures;
  }

  resolveUri(path: FilePath): string {
    return `file:///${path}`;
  }

  async getFileSize(path: FilePath): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  async readBytes(path: FilePath): Promise<Uint8Array> {
    return this.getFile(path).slice();
  }

  async readBase64(path: FilePath): Promise<string> {
    return Buffer.from(this.getFile(path)).toString("base64");
  }

  async writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    if (this.files.has(path)) throw new Error(`file ${path} already exists`);
    this.writeFailures.registerWrite(path);
    this.files.set(path, new Uint8Array(bytes));
  }

  async openReader(path: FilePath): Promise<ChunkReader> {
    const bytes = this.getFile(path);
    this.openHandleCount += 1;
    return {
      sizeBytes: bytes.length,
      read: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => {
        this.openHandleCount -= 1;
      },
    };
  }

  async openWriter(path: FilePath): Promise<ChunkWriter> {
    await this.writeBytes(path, new Uint8Array());
    const chunks: Uint8Array[] = [];
    this.openHandleCount += 1;
    return {
      write: async (bytes) => {
        this.writeFailures.registerWrite(path);
        chunks.push(new Uint8Array(bytes));
      },
      close: async () => {
        this.openHandleCount -= 1;
        if (this.files.has(path)) this.files.set(path, new Uint8Array(Buffer.concat(chunks)));
      },
    };
  }

  async copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void> {
    await this.writeBytes(destinationPath, this.getFile(sourcePath));
  }

  async listDirectory(path: FilePath): Promise<string[]> {
    return getChildNames(this.files.keys(), path);
  }

  async deleteFile(path: FilePath): Promise<void> {
    this.writeFailures.registerWrite(path);
    this.files.delete(path);
  }

  async deleteDirectory(path: FilePath): Promise<void> {
    for (const filePath of getDescendantPaths(this.files.keys(), path)) {
      await this.deleteFile(filePath);
    }
  }

  private getFile(path: FilePath): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`file ${path} does not exist`);
    return bytes;
  }
}
