export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FREE_ACTIVE_BOTTLE_LIMIT = 15;
export const FREE_PHOTO_LIMIT = 1;

export const MAX_BOTTLE_COUNT = 10_000;
export const MAX_PHOTOS_PER_BOTTLE = 20;
export const MAX_DOCUMENTS_PER_BOTTLE = 20;
export const MAX_DOCUMENT_BYTES = 25 * BYTES_PER_MEGABYTE;

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

/** Keeps the sum of MAX_BOTTLE_COUNT amounts, in hundredths, below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT = 9_000_000_000;
