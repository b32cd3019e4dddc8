import { CryptoDigestAlgorithm, digest, getRandomBytesAsync, randomUUID } from "expo-crypto";

import type { CryptoProvider } from "@/lib/services/crypto-provider";

export function createDeviceCryptoProvider(): CryptoProvider {
  return {
    createId: randomUUID,
    // The synchronous getRandomBytes can fall back to Math.random.
    getRandomBytes: getRandomBytesAsync,
    digestSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
  };
}
