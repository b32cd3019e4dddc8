import type { SizeUnit } from "@/lib/format/quantity-parsing";
import { normalizeText } from "@/lib/format/text";

import { createKeywordParser, parseCategory, parseStatus } from "../cells/keyword-parsing";
import { parseCurrency } from "../cells/money-parsing";
import { type Cell, getCellText } from "../sheet";
import { HEADER_ALIASES, NAME_PREFIX_ALIASES, NAME_SUFFIX_ALIASES } from "./header-aliases";
import type { MappedField } from "./import-fields";

/** Of two columns that match one field, the lower `rank` wins. */
export type HeaderMatch = { alias: string; fields: readonly MappedField[]; rank: number };

const MAX_HEADER_LENGTH = 60;
const PERCENT_HEADER = /^(?=.*%)\W*(vol(umen?)?)?\W*$/i;
/** A price for a volume is not the price of the bottle: "Preis/l", "Cost (per dram)". */
const RATE_HEADER =
  /(price|cost|preis|kosten).*(\/|\b(per|pro|je) ) ?[\d.,]* ?([mc]?l|lit(er|re)|oz|dram|pour|shot|glass?)\b/i;
const UNIT_WORD = /^(ml|cl|l|oz|litres?|liters?|years?|yrs|jahren?|vol|abv|percent|pct|in|each)$/;
/** Needs two lower-case letters, so that "mL" stays one word. */
const CAMEL_CASE_BOUNDARY = /([a-z]{2})([A-Z])/g;
const QUALIFIER = /^(bottle|whiske?y|product|my|current|meine?|flaschen)|(name|perbottle)$/g;

const MATCHES_BY_ALIAS = new Map(
  HEADER_ALIASES.flatMap(([fields, aliases]) =>
    aliases.split(" ").map((alias) => ({ alias, fields })),
  ).map((match, rank): [string, HeaderMatch] => [match.alias, { ...match, rank }]),
);

const parseSizeUnit = createKeywordParser<SizeUnit>([
  ["ml", "ml"],
  ["cl", "cl"],
  ["l", "l litre litres liter liters"],
  ["oz", "oz"],
]);

/** Splits a header into lower-case words without accents. "#" becomes "no". */
export function getHeaderWords(header: string): string[] {
  const spacedHeader = header.normalize("NFKC").replace(CAMEL_CASE_BOUNDARY, "$1 $2");
  const text = normalizeText(spacedHeader).replaceAll("#", " no ");
  return text.match(/[a-z]+|\d+/g) ?? [];
}

export function normalizeHeader(header: string): string {
  return getHeaderWords(header).join("");
}

export function findHeaderSizeUnit(header: string): SizeUnit | undefined {
  return getHeaderWords(header)
    .map(parseSizeUnit)
    .find((unit) => unit !== null);
}

function findAlias(header: string): HeaderMatch | undefined {
  const words = getHeaderWords(header);
  const withoutUnits = words.filter((word) => !UNIT_WORD.test(word) && !parseCurrency(word));
  return (
    MATCHES_BY_ALIAS.get(words.join("")) ??
    MATCHES_BY_ALIAS.get(withoutUnits.join("")) ??
    MATCHES_BY_ALIAS.get(withoutUnits.join("").replace(QUALIFIER, "") || (words.at(-1) ?? ""))
  );
}

/** Matches the whole header, or else its part before a bracket or slash: "Distillery / Bottler". */
export function matchHeader(header: string): HeaderMatch | undefined {
  if (header === "" || header.length > MAX_HEADER_LENGTH || RATE_HEADER.test(header)) {
    return undefined;
  }
  if (PERCENT_HEADER.test(header)) return MATCHES_BY_ALIAS.get("percent");
  return findAlias(header) ?? findAlias(header.replace(/[(（[/][^]*/, ""));
}

/** Counts the different known headers in a row. "Open" or "Bourbon" could be data, so do not count. */
export function countKnownHeaders(cells: readonly Cell[]): number {
  const aliases = cells
    .map(getCellText)
    .filter((text) => matchHeader(text) && !parseStatus(text) && !parseCategory(text))
    .map(normalizeHeader);
  return new Set(aliases).size;
}

/** Returns where a column's text goes in a name that is made of several columns. */
export function getNamePosition(header: string): "prefix" | "main" | "suffix" {
  const alias = matchHeader(header)?.alias ?? "";
  if (NAME_PREFIX_ALIASES.split(" ").includes(alias)) return "prefix";
  return NAME_SUFFIX_ALIASES.split(" ").includes(alias) ? "suffix" : "main";
}
