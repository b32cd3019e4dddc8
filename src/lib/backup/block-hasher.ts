import { toHex } from "@exodus/bytes/hex.js";

import { BYTES_PER_MEGABYTE } from "@/lib/constants/limits";
import type { CryptoProvider } from "@/lib/services/crypto-provider";

/** Part of the backup format. */
const BLOCK_BYTES = BYTES_PER_MEGABYTE;

/**
 * Hashes a stream in constant memory with a native SHA-256 that does not stream: it hashes each
 * fixed block, then the concatenated hexadecimal digests of the blocks.
 */
export class BlockHasher {
  private readonly cryptoProvider: CryptoProvider;
  private readonly block = new Uint8Array(BLOCK_BYTES);
  private blockLength = 0;
  private blockDigests = "";

  constructor(cryptoProvider: CryptoProvider) {
    this.cryptoProvider = cryptoProvider;
  }

  async appendBytes(bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + BLOCK_BYTES - this.blockLength);
      this.block.set(part, this.blockLength);
      this.blockLength += part.length;
      offset += part.length;
      if (this.blockLength === BLOCK_BYTES) await this.hashBlock();
    }
  }

  appendText(text: string): Promise<void> {
    return this.appendBytes(new TextEncoder().encode(text));
  }

  async calculateDigest(): Promise<string> {
    if (this.blockLength > 0) await this.hashBlock();
    return this.calculateHexDigest(new TextEncoder().encode(this.blockDigests));
  }

  private async hashBlock(): Promise<void> {
    this.blockDigests += await this.calculateHexDigest(this.block.subarray(0, this.blockLength));
    this.blockLength = 0;
  }

  private async calculateHexDigest(bytes: Uint8Array): Promise<string> {
    return toHex(await this.cryptoProvider.digestSha256(bytes));
  }
}
