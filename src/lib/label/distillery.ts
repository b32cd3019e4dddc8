import { type Finding, type ScoredFinding, sortByScore } from "./label-lines";
import { getProminence, type Passage } from "./passages";
import type { ProducerMention } from "./producer";
import { formatTitle, isDistinctiveWord, isPronounceable, splitWords } from "./words";

const MIN_NAME_LENGTH = 4;
const MAX_WORD_COUNT = 3;

const ATTRIBUTION_PATTERNS = [
  /^(?:.*(?:\b(?:at|by|from) |ed(?:at|by) ?))?(?:the )?([a-zà-ž'’ ]{4,30}?) ?distill(?:ery|ing)/i,
  /^distill(?:ed ?(?:(?:and|&) ?bottled ?)?(?:at|by)|ery:):? ?(?:the )?(.{3,30}?)(?: ?distillery|$)/i,
];
const UNDISCLOSED_PATTERN =
  /secret|undisclosed|unnamed|famous|oldest|family|\b(our|this|their|its)\b/i;

function findUnlistedDistilleries(passage: Passage): ScoredFinding<string>[] {
  if (!passage.text.includes("distill") || passage.text.includes(".com")) return [];
  const text = passage.lines.map(({ source }) => source.text.trim()).join(" ");
  return ATTRIBUTION_PATTERNS.flatMap((pattern) => {
    const name = pattern.exec(text)?.[1] ?? "";
    const words = splitWords(name);
    // A name that starts in lower case has lost its first letters.
    const isName =
      /^[^a-z]/.test(name) &&
      words.join("").length >= MIN_NAME_LENGTH &&
      words.length <= MAX_WORD_COUNT &&
      words.every((word) => isDistinctiveWord(word) && isPronounceable(word));
    if (!isName || UNDISCLOSED_PATTERN.test(name)) return [];
    return {
      value: formatTitle(words),
      lines: passage.lines,
      score: getProminence(passage) - passage.lines.length,
    };
  });
}

/** "Brackla" and "Old Pulteney" name their distilleries. "Eagle Rare" does not. */
function namesDistillery({ value: { name, distillery } }: ProducerMention): boolean {
  return (
    distillery !== undefined && (distillery.name.includes(name) || name.includes(distillery.name))
  );
}

function findListedDistilleries(mentions: readonly ProducerMention[]): Finding<string>[] {
  const likelyDistilleries = mentions
    .filter(({ isAttributed, isHeading }, index) => index === 0 || isAttributed || isHeading)
    .flatMap(({ value }) => value.distillery ?? []);
  return likelyDistilleries.flatMap((distillery) =>
    mentions
      .filter((mention) => mention.value.distillery === distillery && namesDistillery(mention))
      .map(({ lines }) => ({ value: distillery.name, lines })),
  );
}

/** Returns a distillery that the label itself names. */
export function findDistillery(
  passages: readonly Passage[],
  mentions: readonly ProducerMention[],
): Finding<string> | undefined {
  return (
    findListedDistilleries(mentions)[0] ??
    sortByScore(passages.flatMap(findUnlistedDistilleries))[0]
  );
}
