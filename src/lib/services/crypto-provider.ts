export type CryptoProvider = {
  /** Returns a random UUID. */
  createId: () => string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** Blocks the JavaScript thread on a phone, so pass at most about 1 MiB at a time. */
  digestSha256(bytes: Uint8Array): Promise<Uint8Array>;
};
