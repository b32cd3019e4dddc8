import { createHash, randomBytes, randomUUID } from "node:crypto";

import type { RepositoryServices } from "@/lib/database/catalog-repository";

import { FakeFileStore } from "./fake-file-store";
import { FakeKeyValueStore } from "./fake-key-value-store";
import { WriteFailureInjector } from "./write-failure-injector";

export type FakeStorageServices = RepositoryServices & {
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
  /** Shared by both stores, so that it counts their writes in one sequence. */
  writeFailures: WriteFailureInjector;
};

/** Returns what a CatalogRepository needs in Node: empty stores, real hashes and a British locale. */
export function createFakeStorageServices(): FakeStorageServices {
  const writeFailures = new WriteFailureInjector();
  return {
    writeFailures,
    keyValueStore: new FakeKeyValueStore(writeFailures),
    fileStore: new FakeFileStore(writeFailures),
    cryptoProvider: {
      createId: () => randomUUID(),
      getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
      digestSha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
    },
    deviceInfo: {
      locale: "en-GB",
      decimalMark: ".",
      currencyCode: "GBP",
      regionCode: "GB",
      appVersion: "1.0.0",
    },
    getCurrentTime: () => new Date(),
  };
}
