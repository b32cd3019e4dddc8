import type { ChunkReader, FilePath, FileStore } from "@/lib/services/file-store";

/** On Hermes, larger chunks lengthen each slice and leave more memory awaiting collection. */
const CHUNK_BYTES = 64 * 1024;

export type ChunkSink = (chunk: Uint8Array) => Promise<void>;

/** Passes its content to `sink` in order, and awaits each chunk before it produces the next. */
export type ChunkSource = (sink: ChunkSink) => Promise<void>;

type ByteRange = { offset: number; length: number; chunkBytes?: number };

export async function readRange(
  reader: ChunkReader,
  { offset, length, chunkBytes = CHUNK_BYTES }: ByteRange,
  sink: ChunkSink,
): Promise<void> {
  const endOffset = offset + length;
  let position = offset;
  while (position < endOffset) {
    const chunk = await reader.read(position, Math.min(chunkBytes, endOffset - position));
    if (chunk.length === 0) throw new Error(`file ends at ${position}, expected ${endOffset}`);
    await sink(chunk);
    position += chunk.length;
  }
}

export function createFileSource(fileStore: FileStore, path: FilePath): ChunkSource {
  return async (sink) => {
    const reader = await fileStore.openReader(path);
    await readRange(reader, { offset: 0, length: reader.sizeBytes }, sink).finally(() =>
      reader.close(),
    );
  };
}

export async function writeFile(
  fileStore: FileStore,
  path: FilePath,
  source: ChunkSource,
): Promise<void> {
  const writer = await fileStore.openWriter(path);
  await source((chunk) => writer.write(chunk)).finally(() => writer.close());
}
