import { type LabelLine, sortByScore } from "./label-lines";
import {
  isRepetition,
  type NamePart,
  removeRepetitions,
  shareLine,
  sortInReadingOrder,
} from "./name-parts";
import { areInSameColumn } from "./neighbors";
import { getProminence } from "./passages";
import type { ProducerMention } from "./producer";
import { MIN_TITLE_LENGTH } from "./title-words";
import type { Title } from "./titles";
import { isDistinctiveWord, isKnownWord, splitWords } from "./words";

const MAX_BRAND_COUNT = 2;
const MIN_SECOND_BRAND_SCORE_RATIO = 0.75;
const MIN_UNLISTED_BRAND_PROMINENCE = 0.3;
const WHISKEY_TERM_PATTERN = /whis|malt|bourbon|rye|scot|cask|barrel|distil|proof|years|%/;

/** Accepts "Toki" under "Suntory", but not the brand of the next bottle on the shelf. */
function isSecondBrand(mention: ProducerMention, main: ProducerMention): boolean {
  return (
    mention.isHeading &&
    mention.editCount === 0 &&
    !mention.isAttributed &&
    mention.score >= main.score * MIN_SECOND_BRAND_SCORE_RATIO &&
    mention.value.name !== main.value.distillery?.name &&
    mention.lines.some((line) => main.lines.some((mainLine) => areInSameColumn(line, mainLine)))
  );
}

/** Returns the bundled producers that start the name. `mentions` has the most likely first. */
export function selectListedBrands(
  mentions: readonly ProducerMention[],
  lines: readonly LabelLine[],
): NamePart[] {
  const [main] = mentions;
  if (!main) return [];
  const others = mentions.filter(
    (mention) => mention.value !== main.value && !shareLine(mention, main),
  );
  // A distillery's brand replaces the distillery: Port Charlotte, not Bruichladdich.
  const ownBrand = others.find(
    ({ value, isStandalone }) => isStandalone && value.distillery?.name === main.value.name,
  );
  const parts = [ownBrand ?? main, ...others.filter((other) => isSecondBrand(other, main))].map(
    (mention) => ({ value: mention.value.name, lines: mention.lines }),
  );
  return sortInReadingOrder(removeRepetitions(parts).slice(0, MAX_BRAND_COUNT), lines);
}

/** A larger unknown word is probably the real brand, too badly read to be a title. */
function hasLargerUnreadText(title: Title, lines: readonly LabelLine[]): boolean {
  return lines
    .filter((line) => line.prominence > getProminence(title) && !title.lines.includes(line))
    .flatMap(({ text }) => splitWords(text))
    .some(
      (word) =>
        word.length >= MIN_TITLE_LENGTH &&
        isDistinctiveWord(word) &&
        !isKnownWord(word) &&
        !isRepetition(word, title.value),
    );
}

/** Returns the largest title that can name a bottle, or none if `lines` are not about whiskey. */
export function selectUnlistedBrand(
  titles: readonly Title[],
  lines: readonly LabelLine[],
): NamePart[] {
  if (!lines.some(({ text }) => WHISKEY_TERM_PATTERN.test(text))) return [];
  const candidates = titles
    .filter(({ kind }) => kind !== "style" && kind !== "number")
    .map((title) => ({ ...title, score: getProminence(title) }))
    .filter(({ score }) => score >= MIN_UNLISTED_BRAND_PROMINENCE);
  return sortByScore(candidates)
    .slice(0, 1)
    .filter((title) => title.kind !== "unknownWords" || !hasLargerUnreadText(title, lines));
}
