import { Zip, ZipPassThrough } from "fflate";

import { readZipDirectory } from "@/lib/backup/zip-directory";
import { createEntrySource } from "@/lib/backup/zip-entry";
import { createTimeSlicer } from "@/lib/domain/time-slicing";

/** Reads a file that is held as a list of chunks, in which one chunk can appear many times. */
function createChunkListReader(chunks) {
  return {
    sizeBytes: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    read: async (offset, length) => {
      const parts = [];
      let start = offset;
      for (const chunk of chunks) {
        parts.push(chunk.subarray(Math.max(0, start), Math.max(0, start + length)));
        start -= chunk.length;
      }
      return Buffer.concat(parts);
    },
  };
}

it("reads a Zip64 entry that starts beyond 4 GiB", async () => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const padding = new Uint8Array(1024 * 1024);
  const largeFile = { filename: "large", compression: 0, crc: 0, size: 4200 * padding.length };
  zip.add(largeFile);
  for (let count = 1; count <= 4200; count += 1) largeFile.ondata(null, padding, count === 4200);
  const lastFile = new ZipPassThrough("last");
  zip.add(lastFile);
  lastFile.push(Buffer.from("content"), true);
  zip.end();
  const reader = createChunkListReader(chunks);
  const sink = jest.fn();

  const [, lastEntry] = await readZipDirectory(reader, createTimeSlicer());
  await createEntrySource(reader, lastEntry)(sink);

  expect(sink.mock.calls).toEqual([[Buffer.from("content")]]);
});
