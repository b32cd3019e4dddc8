import { DISTILLERIES } from "@/lib/constants/producers";
import { normalizeText } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

import type { BottleFormValues } from "./bottle-form";

const MAX_SUGGESTION_COUNT = 8;

export type SuggestedField = "name" | "distillery" | "region" | "location" | "seller" | "caskType";

/** `key` is `text` without case, accents and apostrophes. */
type Suggestion = { text: string; key: string };

type OriginValues = Pick<BottleFormValues, "region" | "country">;

function createSuggestion(text: string): Suggestion {
  return { text, key: normalizeText(text.trim()) };
}

/** Returns the user's entries for `field`, the most used first, each in its commonest spelling. */
export function listEarlierEntries(
  bottles: readonly Bottle[],
  field: SuggestedField,
): Suggestion[] {
  const countsByText = new Map<string, number>();
  for (const bottle of bottles) {
    const text = field === "seller" ? bottle.purchase?.seller : bottle[field];
    if (text) countsByText.set(text, (countsByText.get(text) ?? 0) + 1);
  }
  return [...countsByText]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([text]) => createSuggestion(text));
}

/** Returns the entries with a word that starts with `typedText`. The user's own come first. */
export function findSuggestions(
  earlierEntries: readonly Suggestion[],
  field: SuggestedField,
  typedText: string,
): string[] {
  const typedKey = createSuggestion(typedText).key;
  const bundledEntries =
    field === "distillery" && typedKey !== ""
      ? DISTILLERIES.map(({ name }) => createSuggestion(name))
      : [];

  const textsByKey = new Map<string, string>();
  for (const { text, key } of [...earlierEntries, ...bundledEntries]) {
    const isMatch = key.startsWith(typedKey) || key.includes(` ${typedKey}`);
    if (isMatch && !textsByKey.has(key)) textsByKey.set(key, text);
    if (textsByKey.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...textsByKey.values()];
}

/** Returns the origin of `distillery` from the user's bottles, or else from the bundled list. */
export function findOrigin(distillery: string, bottles: readonly Bottle[]): OriginValues {
  const { key } = createSuggestion(distillery);
  const sources = [
    ...bottles.filter((bottle) => bottle.distillery && normalizeText(bottle.distillery) === key),
    ...DISTILLERIES.filter(({ name }) => normalizeText(name) === key),
  ];
  return {
    region: sources.find((source) => source.region)?.region ?? "",
    country: sources.find((source) => source.country)?.country ?? "",
  };
}

/** Fills an empty region and country with the origin of the distillery. */
export function completeOrigin(
  { distillery, region, country }: OriginValues & Pick<BottleFormValues, "distillery">,
  bottles: readonly Bottle[],
): OriginValues {
  const origin = findOrigin(distillery, bottles);
  return { region: region || origin.region, country: country || origin.country };
}
