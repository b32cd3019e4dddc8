import { roundToDigits } from "@/lib/format/decimal";
import { BRITISH_PROOF_PER_ABV, PROOF_PER_ABV } from "@/lib/format/units";
import { bottleDetailsSchema } from "@/lib/schemas/bottle";

import { type Finding, type LabelLine, type ScoredFinding, sortByScore } from "./label-lines";
import { findCaptionedValues, findNeighbors } from "./neighbors";

const MIN_WHISKEY_ABV = 40;

const SCORES = { alcoholPercentage: 3, barePercentage: 2, proof: 1 };

const PERCENTAGE = String.raw`(?<!\d[.,]?)[2-8]\d(?: ?[.,·:] ?\d\d?)?(?!\d)`;
const PROOF = String.raw`(?<!\d[.,]?)1?\d\d(?:[.,·] ?\d\d?)?(?!\d)`;

const PERCENTAGE_PATTERN = new RegExp(
  String.raw`${PERCENTAGE}(?= ?(?:%|°/|vol|abv|alc|a.?c.?[vn]ol))|(?<=(?:abv|alc\W*(?:by ?)?vol(?:ume)?): ?)${PERCENTAGE}|(?<=(?:abv|alc)\W{0,2})[2-7]\d[.,]\d\b`,
  "g",
);
const PERCENTAGE_LINE_PATTERN = new RegExp(String.raw`^${PERCENTAGE} ?%?$`);
const PROOF_PATTERN = new RegExp(
  String.raw`${PROOF}(?=\W*(?:u\.?s\.? ?)?pr[o0]{2}f)|(?<=pr[o0]{2}f\W*)${PROOF}(?! ?(?:%|[cm]l|[.,]\d))`,
  "g",
);
const PROOF_LINE_PATTERN = new RegExp(`^${PROOF}°?$`);

const ALCOHOL_PATTERN = /a[l1i]c|alk|v[o0][l1i]|a\.?b\.?v|strength/;
const ALCOHOL_CAPTION_PATTERN = /^(\W|alc(ohol)?|by|vol(ume)?|abv|strength)+$/;
const PROOF_CAPTION_PATTERN = /^\W*pr[o0]{2}f\W*$/;
/** A mash bill or a cask recipe also lists percentages. */
const RECIPE_PATTERN = /corn|rye|wheat|barley|malt|grain|mash|sherry|bourbon|oak|casks|recycl/;
const BRITISH_PATTERN = /scotch|scotland/;
const US_MARKET_PATTERN = /u\.?s\.? ?proof|imported ?by|quart\b|\b86(\.8)?\W*proof/;

function parseNumber(text: string): number {
  return Number.parseFloat(text.replace(/ ?[.,·:] ?/, "."));
}

function findPercentages(line: LabelLine, lines: readonly LabelLine[]): ScoredFinding<number>[] {
  return Array.from(line.text.matchAll(PERCENTAGE_PATTERN)).flatMap(({ 0: numberText, index }) => {
    const finding = { value: parseNumber(numberText), lines: [line] };
    const context = line.text.slice(Math.max(0, index - 10), index + numberText.length + 8);
    if (ALCOHOL_PATTERN.test(context)) return { ...finding, score: SCORES.alcoholPercentage };

    const [neighbor] = PERCENTAGE_LINE_PATTERN.test(line.text) ? findNeighbors(line, lines) : [];
    const caption = neighbor?.line.text ?? line.text;
    const isRecipe = RECIPE_PATTERN.test(caption) && !/whisk|single/.test(caption);
    return isRecipe || finding.value < MIN_WHISKEY_ABV
      ? []
      : { ...finding, score: SCORES.barePercentage };
  });
}

function findProofs(lines: readonly LabelLine[]): Finding<number>[] {
  const inlineProofs = lines.flatMap((line) =>
    (line.text.match(PROOF_PATTERN) ?? []).map((text) => ({
      value: parseNumber(text),
      lines: [line],
    })),
  );
  const captionedProofs = findCaptionedValues(lines, PROOF_CAPTION_PATTERN, PROOF_LINE_PATTERN).map(
    ({ caption, line }) => ({ value: parseNumber(line.text), lines: [caption, line] }),
  );
  return [...inlineProofs, ...captionedProofs];
}

/** 100 proof is 50% in the US, and 57.1% on Scotch that was not labelled for the US. */
function convertProofToAbv(proof: number, lines: readonly LabelLine[]): number {
  const labelText = lines.map(({ text }) => text).join(" ");
  const isBritish = BRITISH_PATTERN.test(labelText) && !US_MARKET_PATTERN.test(labelText);
  return isBritish
    ? roundToDigits(proof / BRITISH_PROOF_PER_ABV, 1)
    : roundToDigits(proof / PROOF_PER_ABV, 2);
}

export function findStrengthAbv(lines: readonly LabelLine[]): Finding<number> | undefined {
  const candidates = [
    ...lines.flatMap((line) => findPercentages(line, lines)),
    ...findCaptionedValues(lines, ALCOHOL_CAPTION_PATTERN, PERCENTAGE_LINE_PATTERN).map(
      ({ caption, line }) => ({
        value: parseNumber(line.text),
        lines: [caption, line],
        score: line.text.includes("%") ? SCORES.alcoholPercentage : SCORES.barePercentage,
      }),
    ),
    ...findProofs(lines).map((proof) => ({
      ...proof,
      value: convertProofToAbv(proof.value, lines),
      score: SCORES.proof,
    })),
  ];
  const { strengthAbv } = bottleDetailsSchema.shape;
  return sortByScore(candidates).find(({ value }) => strengthAbv.safeParse(value).success);
}
