import type { BottleCategory } from "@/lib/constants/bottle-options";
import type { Bottle } from "@/lib/schemas/bottle";
import { artworkColors } from "@/styles/colors";

export const BOTTLE_VIEW_BOX = { width: 60, height: 140 };

const EMPTY_LEVEL_Y = 138;
const FULL_LEVEL_Y = 36;

/** The fields of a bottle that its drawing shows. */
export type DrawnBottle = Pick<
  Bottle,
  "name" | "category" | "status" | "fillPercent" | "age" | "caskType"
>;

/** `leftEdgeX` positions the highlight on the glass. */
type BottleShape = { path: string; leftEdgeX: number };

const MALT_SHAPE: BottleShape = {
  path: "M25 12h10v16c0 4 2 6 2 10 0 7 13 8 13 22v72a6 6 0 0 1-6 6H16a6 6 0 0 1-6-6V60c0-14 13-15 13-22 0-4 2-6 2-10z",
  leftEdgeX: 10,
};
const BOURBON_SHAPE: BottleShape = {
  path: "M24 12h12v28c0 8 20 10 20 30v58a10 10 0 0 1-10 10H14a10 10 0 0 1-10-10V70c0-20 20-22 20-30z",
  leftEdgeX: 4,
};
const BLEND_SHAPE: BottleShape = {
  path: "M25 12h10l2 28 11 6c2 1 3 3 3 5v83a4 4 0 0 1-4 4H13a4 4 0 0 1-4-4V51c0-2 1-4 3-5l11-6z",
  leftEdgeX: 9,
};

export const BOTTLE_SHAPES: Record<BottleCategory, BottleShape> = {
  "single malt": MALT_SHAPE,
  "blended malt": MALT_SHAPE,
  blend: BLEND_SHAPE,
  grain: BLEND_SHAPE,
  bourbon: BOURBON_SHAPE,
  rye: BOURBON_SHAPE,
  other: BOURBON_SHAPE,
};

export function getLiquidColors({ category, caskType }: DrawnBottle): readonly [string, string] {
  const isWineCask = /sherry|oloroso|\bpx\b|port|wine|madeira/i.test(caskType ?? "");
  if (isWineCask || category === "bourbon" || category === "rye") return artworkColors.darkLiquid;
  if (category === "blend" || category === "grain") return artworkColors.paleLiquid;
  return artworkColors.amberLiquid;
}

export function getLiquidLevelY(fillPercent: number): number {
  return EMPTY_LEVEL_Y - ((EMPTY_LEVEL_Y - FULL_LEVEL_Y) * fillPercent) / 100;
}

/** Returns the age, or else the first letter of the name. */
export function getLabelText({ age, name }: DrawnBottle): string {
  const [firstCharacter = ""] = name.replace(/^the\s+/i, "");
  return age ? String(age) : firstCharacter.toUpperCase();
}
