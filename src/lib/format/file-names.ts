import { normalizeText } from "./text";

/** An extension holds a letter, so "Invoice 12.03.2024" has none. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{1,10}$/i;
const MAX_BASE_NAME_LENGTH = 60;

/** `extension` is lower case and has no dot. */
export function splitFileName(fileName: string): { baseName: string; extension?: string } {
  return {
    baseName: fileName.replace(EXTENSION_PATTERN, ""),
    extension: EXTENSION_PATTERN.exec(fileName)?.[0].slice(1).toLowerCase(),
  };
}

/** Converts a title into a base name that is valid in any file system and URI. It can be empty. */
export function toSafeBaseName(title: string): string {
  const words = normalizeText(title).match(/[a-z\d]+/g) ?? [];
  return words.join("-").slice(0, MAX_BASE_NAME_LENGTH);
}
