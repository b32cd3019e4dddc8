import { type ReactNode, useId } from "react";
import Svg, { Defs, Rect } from "react-native-svg";

import { artworkColors } from "@/styles/colors";

import { GradientDefinition } from "./GradientDefinition";

const BOARD_HEIGHT = 8;

/** A wooden shelf as wide as its parent. */
export function ShelfBoard(): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={BOARD_HEIGHT}>
      <Defs>
        <GradientDefinition id={gradientId} colors={artworkColors.shelf} x2={0} y2={1} />
      </Defs>
      <Rect width="100%" height={BOARD_HEIGHT} rx={2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
