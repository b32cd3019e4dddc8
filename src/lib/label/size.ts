import { parseVolumeMl } from "@/lib/format/quantity-parsing";

import type { Finding, LabelLine } from "./label-lines";
import { findCaptionedValues } from "./neighbors";

/** Spirits are sold in fixed sizes, so any other volume is a misreading, a serving or a cask. */
const STANDARD_SIZES_ML = new Set([
  50, 100, 180, 200, 250, 350, 360, 375, 500, 550, 600, 660, 700, 710, 720, 750, 757, 760, 900,
  1000, 1125, 1130, 1140, 1500, 1750, 1800, 2000, 3000, 4500,
]);

/** The estimated sign ℮ is read as a final "e". */
const VOLUME_PATTERN =
  /(?<!\d|per ?)\d+(?:[.,] ?\d+)? ?(?:[cm]l|lit(?:re|er)|ltr|l(?=e?(?![a-z])))/g;
const UNIT_LINE_PATTERN = /^([cm]l|lit(re|er)s?)\W*e?$/;
const NUMBER_LINE_PATTERN = /^\d+([.,]\d+)?$/;

/** The sizes of bottlings from before metric labels, in Britain and the US. */
const CUSTOMARY_SIZES_ML: readonly [RegExp, number][] = [
  [/\b26 ?2[/⁄]3 ?fl|\b4[/⁄]5 ?(quart|qt)/, 757],
  [/\b13 ?1[/⁄]3 ?fl|\b4[/⁄]5 ?(pint|pt)/, 379],
];

function findCustomarySizes(line: LabelLine): Finding<number>[] {
  return CUSTOMARY_SIZES_ML.filter(([pattern]) => pattern.test(line.text)).map(([, value]) => ({
    value,
    lines: [line],
  }));
}

function findVolumes(text: string, lines: LabelLine[]): Finding<number>[] {
  return (text.match(VOLUME_PATTERN) ?? []).flatMap((volumeText) => {
    const value = parseVolumeMl(volumeText.replaceAll(" ", ""), ".", "ml");
    return value !== null && STANDARD_SIZES_ML.has(value) ? { value, lines } : [];
  });
}

export function findSizeMl(lines: readonly LabelLine[]): Finding<number> | undefined {
  const splitVolumes = findCaptionedValues(lines, UNIT_LINE_PATTERN, NUMBER_LINE_PATTERN).flatMap(
    ({ caption, line }) => findVolumes(line.text + caption.text, [line, caption]),
  );
  return (
    lines.flatMap((line) => findVolumes(line.text, [line]))[0] ??
    splitVolumes[0] ??
    lines.flatMap(findCustomarySizes)[0]
  );
}
