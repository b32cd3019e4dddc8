import { assertIntact } from "./backup-errors";

/** Reads an unsigned little-endian integer. A field outside `bytes` means that the zip is damaged. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  assertIntact(offset + byteCount <= bytes.length, "zip field must be inside its record");
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index -= 1) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}
