import type { Finding, LabelLine } from "./label-lines";
import {
  isRepetition,
  type NamePart,
  removeRepetitions,
  shareLine,
  sortInReadingOrder,
} from "./name-parts";
import { areAligned, sortFromTop } from "./neighbors";
import { getProminence } from "./passages";
import { getMatchKey } from "./phrase-matching";
import { MIN_HEADING_PROMINENCE, type ProducerMention } from "./producer";
import { MIN_TITLE_LENGTH } from "./title-words";
import type { Title } from "./titles";

/** Brands and expressions together. */
const MAX_PART_COUNT = 3;
/** Allows two lines of category or age between the brand and the expression. */
const MIN_HEADING_LINE_COUNT = 3;

type ExpressionSources = {
  titles: readonly Title[];
  brands: readonly NamePart[];
  mentions: readonly ProducerMention[];
  lines: readonly LabelLine[];
  category?: Finding<unknown>;
};

/** Turns "Talisker Storm" into "Storm". */
function removeBrandWords(title: Title, brands: readonly NamePart[]): Title {
  const brandWords = brands
    .filter(
      (brand) =>
        shareLine(brand, title) || getMatchKey(title.value).includes(getMatchKey(brand.value)),
    )
    .flatMap(({ value }) => [value, ...value.split(" ")]);
  const words = title.value
    .split(" ")
    .filter((word) => !brandWords.some((brandWord) => isRepetition(word, brandWord)));
  return { ...title, value: words.join(" ") };
}

/** The heading is the line of `brand`, larger type above it, and the lines down to the category. */
function isInHeading(
  title: Title,
  brand: NamePart,
  { lines, category }: ExpressionSources,
): boolean {
  if (shareLine(title, brand)) return true;
  const column = sortFromTop(
    lines.filter((line) => brand.lines.some((brandLine) => areAligned(line, brandLine))),
  );
  const titleIndex = column.findIndex((line) => title.lines.includes(line));
  const brandIndex = column.findLastIndex((line) => brand.lines.includes(line));
  if (titleIndex < 0) return false;
  if (titleIndex < brandIndex) return getProminence(title) > getProminence(brand);
  if (getProminence(brand) < MIN_HEADING_PROMINENCE) return false;
  if (titleIndex - brandIndex <= MIN_HEADING_LINE_COUNT) return true;
  return (
    category !== undefined &&
    titleIndex < column.findIndex((line) => category.lines.includes(line)) &&
    getProminence(title) >= getProminence(category)
  );
}

/** Outside the heading, unknown words are usually a signature or a seal, and "70" is a size. */
function hasCrediblePosition(title: Title, sources: ExpressionSources): boolean {
  const { brands, lines } = sources;
  const isShortNumber = /^\d\d$/.test(title.value);
  if (title.kind === "unknownWords" || isShortNumber)
    return brands.some((brand) => isInHeading(title, brand, sources));
  if (title.kind !== "knownWords") return true;
  const mainLines = [
    ...brands.flatMap((brand) => brand.lines),
    ...lines.filter(({ prominence }) => prominence >= 1),
  ];
  return title.lines.some((line) => mainLines.some((mainLine) => areAligned(line, mainLine)));
}

/** Returns the titles that follow `brands` in the name: an expression, a vintage or a bottler. */
export function selectExpressions(sources: ExpressionSources): NamePart[] {
  const { titles, brands, mentions, lines } = sources;
  const producerNames = [
    ...brands.map(({ value }) => value),
    ...mentions
      .filter(({ editCount, isAttributed }) => editCount === 0 || isAttributed)
      .map(({ value }) => value.name),
  ];
  const candidates = titles
    .filter((title) => hasCrediblePosition(title, sources))
    .map((title) => removeBrandWords(title, brands))
    .filter(({ kind, value }) => kind === "number" || value.length >= MIN_TITLE_LENGTH)
    .filter(({ value }) => !producerNames.some((name) => isRepetition(value, name)));
  // A bottle has one proper name besides its brand, and a listed one is the safer reading.
  const properName =
    candidates.find(({ kind }) => kind === "listed") ??
    candidates.find(({ kind }) => kind === "unknownWords");
  const expressions = candidates.filter(
    (title) => title.kind !== "unknownWords" || title === properName,
  );
  return sortInReadingOrder(
    removeRepetitions(expressions).slice(0, MAX_PART_COUNT - brands.length),
    lines,
  );
}
