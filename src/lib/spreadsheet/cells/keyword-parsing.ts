import type { ArchiveReason, BottleCategory, SealStatus } from "@/lib/constants/bottle-options";
import { normalizeText } from "@/lib/format/text";

/** "owned" says only that the bottle is still in the collection. */
export type StatusKeyword = SealStatus | ArchiveReason | "owned";

/** Reduces `text` to lower-case letters and digits, without accents. */
export function normalizeKeyword(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, "");
}

/** Returns a parser for `entries`, each a value and its space-separated normalized spellings. */
export function createKeywordParser<TValue>(
  entries: readonly (readonly [TValue, string])[],
): (text: string) => TValue | null {
  const valuesBySpelling = new Map(
    entries.flatMap(([value, spellings]) =>
      spellings.split(" ").map((spelling) => [spelling, value] as const),
    ),
  );
  return (text) => valuesBySpelling.get(normalizeKeyword(text)) ?? null;
}

const ARCHIVE_SPELLINGS: readonly [ArchiveReason, string][] = [
  ["sold", "sold auctioned verkauft versteigert"],
  ["gifted", "gifted givenaway gaveaway donated verschenkt"],
  ["traded", "traded swapped getauscht"],
  ["broken", "broken zerbrochen kaputt"],
  ["other", "archived archiviert"],
];

export const parseArchiveReason = createKeywordParser<ArchiveReason>([
  ...ARCHIVE_SPELLINGS,
  ["other", "other sonstiges"],
]);

export const parseStatus = createKeywordParser<StatusKeyword>([
  ["sealed", "sealed closed c unopened notopen notopened new mint bunker bunkered backup"],
  ["sealed", "versiegelt geschlossen verschlossen ungeoffnet ungeoeffnet zu neu ovp"],
  ["open", "open opened o unsealed cracked drinking inuse started"],
  ["open", "offen geoffnet geoeffnet angebrochen anbruch auf"],
  ["finished", "finished empty emptied killed dead drank drunk consumed gone done"],
  ["finished", "leer geleert ausgetrunken getrunken"],
  ["owned", "owned own have instock incollection available active full vorhanden voll"],
  ...ARCHIVE_SPELLINGS,
]);

const parseBooleanKeyword = createKeywordParser([
  [true, "yes y true x 1 ja j wahr"],
  [false, "no n false 0 nein falsch"],
]);

export function parseBoolean(text: string): boolean | null {
  return /^[✓✔☑✅]/.test(text) || parseBooleanKeyword(text);
}

/** The first match wins, so "Single malt, bourbon cask" is a single malt. */
const CATEGORY_PATTERNS: readonly [BottleCategory, RegExp][] = [
  ["blended malt", /(blended|vatted|pure)[\W_]*(scotch )?malt/],
  ["single malt", /single[\W_]*(cask |\w+land |islay )?malt|^sms?w?$/],
  ["rye", /\brye\b|roggen/],
  ["bourbon", /bourbon|^ksbw?$/],
  ["grain", /grain/],
  ["blend", /blend|verschnitt/],
  ["single malt", /^malt( ?whiske?y)?\W*$/],
  ["other", /^(other|sonstige[rs]?|andere[rs]?)\W*$/],
];

export function parseCategory(text: string): BottleCategory | null {
  const normalizedText = normalizeText(text);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0] ?? null;
}
