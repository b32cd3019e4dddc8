import type { YieldIfDue } from "@/lib/domain/time-slicing";
import type { CryptoProvider } from "@/lib/services/crypto-provider";

import type { BackupEntry } from "./backup-entries";
import { BlockHasher } from "./block-hasher";
import type { ChunkSource } from "./chunks";
import type { Manifest } from "./manifest";

export type TransferProgress = {
  entry: BackupEntry;
  transferredBytes: number;
  totalBytes: number;
  /** An integer from 0 to 100. */
  percent: number;
};

export type TransferOptions = {
  signal?: AbortSignal;
  /** Called whenever `percent` changes. */
  onProgress?: (progress: TransferProgress) => void;
};

type TrackerOptions = Pick<TransferOptions, "onProgress"> & {
  cryptoProvider: CryptoProvider;
  yieldIfDue: YieldIfDue;
  totalBytes: number;
};

type EntryTracker = {
  /** Returns `source` with hashing, progress reports and time slicing added. */
  trackEntry: (entry: BackupEntry, source: ChunkSource) => ChunkSource;
  /** Covers the tracked entries, in order, and the given manifest fields. Call it once. */
  calculateChecksum: (manifest: Omit<Manifest, "checksum">) => Promise<string>;
};

/** Does the work on each entry that a backup and a restore have in common. */
export function createEntryTracker(options: TrackerOptions): EntryTracker {
  const { cryptoProvider, yieldIfDue, totalBytes, onProgress } = options;
  const hasher = new BlockHasher(cryptoProvider);
  let transferredBytes = 0;
  let reportedPercent: number | undefined;

  function addProgress(entry: BackupEntry, byteCount: number): void {
    transferredBytes += byteCount;
    const percent = Math.floor((transferredBytes / totalBytes) * 100);
    if (percent !== reportedPercent) onProgress?.({ entry, transferredBytes, totalBytes, percent });
    reportedPercent = percent;
  }

  return {
    trackEntry: (entry, source) => async (sink) => {
      let entryBytes = 0;
      await source(async (chunk) => {
        await hasher.appendBytes(chunk);
        await sink(chunk);
        entryBytes += chunk.length;
        addProgress(entry, chunk.length);
        await yieldIfDue();
      });
      await hasher.appendText(`\n${entry.name}\n${entryBytes}\n`);
    },
    calculateChecksum: async ({ version, createdAt, appVersion }) => {
      await hasher.appendText(`${version}\n${createdAt}\n${appVersion}\n`);
      return hasher.calculateDigest();
    },
  };
}
