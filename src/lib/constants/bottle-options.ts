export const BOTTLE_CATEGORIES = [
  "single malt",
  "blended malt",
  "blend",
  "bourbon",
  "rye",
  "grain",
  "other",
] as const;
export type BottleCategory = (typeof BOTTLE_CATEGORIES)[number];

export const SEAL_STATUSES = ["sealed", "open", "finished"] as const;
export type SealStatus = (typeof SEAL_STATUSES)[number];

export const ARCHIVE_REASONS = ["sold", "gifted", "traded", "broken", "other"] as const;
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

export const DOCUMENT_KINDS = ["receipt", "certificate", "other"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
