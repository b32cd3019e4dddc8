import { buf as calculateCrc32 } from "crc-32";
import { clamp } from "date-fns/clamp";
import { Zip, type ZipInputFile } from "fflate";

import type { ChunkSink, ChunkSource } from "./chunks";

/** fflate throws for a date outside this range, which a phone with a reset clock can report. */
const ZIP_DATE_RANGE = { start: new Date(1980, 0, 2), end: new Date(2099, 11, 30) };

/** Streams a zip of uncompressed entries to a sink. Await each call before the next. */
export class ZipWriter {
  private readonly sink: ChunkSink;
  private readonly modifiedAt: Date;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) this.pendingChunks.push(chunk);
  });

  constructor(sink: ChunkSink, modifiedAt: Date) {
    this.sink = sink;
    this.modifiedAt = clamp(modifiedAt, ZIP_DATE_RANGE);
  }

  async addEntry(filename: string, source: ChunkSource): Promise<void> {
    // This replaces fflate's ZipPassThrough, whose CRC-32 is several times slower on Hermes.
    const file: ZipInputFile = {
      filename,
      mtime: this.modifiedAt,
      compression: 0,
      size: 0,
      crc: 0,
    };
    this.zip.add(file);
    await source((chunk) => {
      file.size += chunk.length;
      file.crc = calculateCrc32(chunk, file.crc);
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      return this.flushChunks();
    });
    file.ondata?.(null, new Uint8Array(), true);
    await this.flushChunks();
  }

  writeDirectory(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.sink(chunk);
  }
}
