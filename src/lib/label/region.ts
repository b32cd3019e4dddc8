import { DISTILLERIES } from "@/lib/constants/producers";

import type { Finding, LabelLine } from "./label-lines";

const REGION_PATTERNS: readonly [string, RegExp][] = [
  ["Islay", /islay(?! ?(cask|barrel))/],
  ["Speyside", /speyside/],
  ["Campbeltown", /campbeltown/],
  ["Islands", /orkney|isle ?of ?(skye|mull|arran|jura)|island ?single/],
  ["Highlands", /highland/],
  ["Lowlands", /lowland/],
  ["Kentucky", /kentucky/],
  ["Tennessee", /tennessee/],
];

/** The region of a bundled distillery comes first, because many Speyside labels say "Highland". */
export function findRegion(
  lines: readonly LabelLine[],
  distillery: Finding<string> | undefined,
): Finding<string> | undefined {
  const listedRegion = DISTILLERIES.find(({ name }) => name === distillery?.value)?.region;
  if (listedRegion) return { value: listedRegion, lines: [] };

  const findings = REGION_PATTERNS.flatMap(([value, pattern]) => {
    const line = lines.find(({ text }) => pattern.test(text));
    return line ? { value, lines: [line] } : [];
  });
  // Several regions describe the parts of a blend, or include the bottler's address.
  return findings.length === 1 ? findings[0] : undefined;
}
