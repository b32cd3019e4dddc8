import {
  FLAVOR_WORDS,
  type TastingField,
  TYPICAL_FLAVOR_WORDS,
} from "@/lib/constants/flavor-words";
import { capitalizeText } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

const PHRASE_SEPARATOR = /[,;:!?\n]|\.(?!\d)|\s(?:and|with|then|&)\s/i;
/** A longer phrase is prose rather than the name of one flavor. */
const MAX_PHRASE_WORD_COUNT = 3;
const MAX_PHRASE_LENGTH = 30;
const MAX_SUGGESTION_COUNT = 12;

/** `resultText` is what the field holds once the suggestion is accepted. */
type FlavorSuggestion = { word: string; resultText: string };

/** Returns the short phrases of `text` and the bundled words in its prose, in lower case. */
function extractFlavorWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(PHRASE_SEPARATOR)
    .flatMap((phrase) => {
      const words = phrase.split(" ").filter(Boolean);
      const isProse = words.length > MAX_PHRASE_WORD_COUNT || phrase.length > MAX_PHRASE_LENGTH;
      return isProse ? words.filter((word) => FLAVOR_WORDS.has(word)) : words.join(" ");
    })
    .filter(Boolean);
}

/** Counts the comma-separated segments as typed, so that each distinct one is parsed only once. */
function countSegments(bottles: readonly Bottle[], field: TastingField): Map<string, number> {
  const segmentCounts = new Map<string, number>();
  for (const { journalEntries } of bottles) {
    for (const entry of journalEntries) {
      for (const segment of entry[field]?.split(",") ?? []) {
        segmentCounts.set(segment, (segmentCounts.get(segment) ?? 0) + 1);
      }
    }
  }
  return segmentCounts;
}

/** Returns the words that the user has written in `field`, most used first, then the bundled ones. */
export function rankFlavorWords(bottles: readonly Bottle[], field: TastingField): string[] {
  const useCounts = new Map<string, number>();
  for (const [segment, segmentCount] of countSegments(bottles, field)) {
    for (const word of extractFlavorWords(segment)) {
      useCounts.set(word, (useCounts.get(word) ?? 0) + segmentCount);
    }
  }
  const usedWords = [...useCounts].sort((left, right) => right[1] - left[1]).map(([word]) => word);
  return [...new Set([...usedWords, ...TYPICAL_FLAVOR_WORDS[field], ...FLAVOR_WORDS])];
}

function appendWord(text: string, word: string): string {
  const precedingText = text.trimEnd();
  if (precedingText === "") return capitalizeText(word);
  if (/[.!?]$/.test(precedingText)) return `${precedingText} ${capitalizeText(word)}`;
  const hasSeparator = /([,;:&]|\b(and|with|then|of))$/i.test(precedingText);
  return `${precedingText}${hasSeparator ? "" : ","} ${word}`;
}

/** Suggests completions of a half-typed last word, or else words that `text` does not have yet. */
export function suggestFlavorWords(
  rankedWords: readonly string[],
  text: string,
): FlavorSuggestion[] {
  const presentWords = new Set(extractFlavorWords(text));
  const candidates = rankedWords.filter((word) => !presentWords.has(word));

  const lastPhrase = text.split(PHRASE_SEPARATOR).at(-1)?.trimStart() ?? "";
  const prefix = lastPhrase.toLowerCase();
  const isIncomplete = prefix !== "" && !rankedWords.includes(prefix.trimEnd());
  const completions = isIncomplete ? candidates.filter((word) => word.startsWith(prefix)) : [];

  const isCompleting = completions.length > 0;
  const precedingText = isCompleting ? text.slice(0, -lastPhrase.length) : text;
  return (isCompleting ? completions : candidates)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((word) => ({ word, resultText: appendWord(precedingText, word) }));
}
