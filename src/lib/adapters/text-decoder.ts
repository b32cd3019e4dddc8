import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

/**
 * Replaces Expo's TextDecoder, which reads UTF-8 only, with one that also reads the UTF-16 and
 * Windows-1252 files that Excel saves. Expo's global is a lazy accessor, and its setter replaces it.
 */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
