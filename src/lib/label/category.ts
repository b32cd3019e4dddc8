import type { BottleCategory } from "@/lib/constants/bottle-options";

import type { Finding } from "./label-lines";
import type { Passage } from "./passages";

/** In order of precedence. Bourbon and rye need their context, because both also name casks. */
const CATEGORY_PATTERNS: readonly [BottleCategory, RegExp][] = [
  ["blended malt", /(blended|vatted) ?malt/],
  ["blend", /blended ?(scotch|irish|japanese|canadian)? ?whisk/],
  ["single malt", /ngle ?(cask|islay|highland|speyside|lowland|island|campbeltown)? ?mal/],
  ["grain", /(single|blended) ?grain|grain ?whiske?y/],
  ["bourbon", /straight ?bourbon|bourbon ?whisk|^bourbon$/],
  ["rye", /straight ?rye|rye ?(malt)? ?whisk|^rye$/],
];

export function findCategory(passages: readonly Passage[]): Finding<BottleCategory> | undefined {
  for (const [value, pattern] of CATEGORY_PATTERNS) {
    const passage = passages.find(({ text }) => pattern.test(text));
    if (passage) return { value, lines: passage.lines };
  }
  return undefined;
}
