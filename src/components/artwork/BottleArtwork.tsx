import { type ReactNode, useId } from "react";
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from "react-native-svg";

import { artworkColors } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { fontFamilies } from "@/styles/typography";

import {
  BOTTLE_SHAPES,
  BOTTLE_VIEW_BOX,
  type DrawnBottle,
  getLabelText,
  getLiquidColors,
  getLiquidLevelY,
} from "./bottle-appearance";
import { AnimatedBottleLiquid, BottleLiquid } from "./BottleLiquid";
import { GradientDefinition } from "./GradientDefinition";

const WAX_PATH =
  "M26 2h8a3 3 0 0 1 3 3v19a2 2 0 0 1-4 0 1 1 0 0 0-2 0v5a2 2 0 0 1-4 0v-4c0-2-4 0-4-3V5a3 3 0 0 1 3-3z";

type BottleArtworkProps = {
  bottle: DrawnBottle;
  height: number;
  /** Animates changes of the fill level. Leave it off in recycled list rows. */
  isAnimated?: boolean;
};

/** A decorative drawing of a bottle, with its liquid at the real fill level. */
export function BottleArtwork({ bottle, height, isAnimated }: BottleArtworkProps): ReactNode {
  const colors = useColors();
  const clipId = useId();
  const gradientId = useId();
  const { path, leftEdgeX } = BOTTLE_SHAPES[bottle.category];
  const Liquid = isAnimated ? AnimatedBottleLiquid : BottleLiquid;

  return (
    <Svg
      aria-hidden
      width={(height * BOTTLE_VIEW_BOX.width) / BOTTLE_VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${BOTTLE_VIEW_BOX.width} ${BOTTLE_VIEW_BOX.height}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
        <GradientDefinition id={gradientId} colors={getLiquidColors(bottle)} x2={0.6} y2={1} />
      </Defs>
      <Path d={path} fill={colors.bottleGlass} />
      {bottle.fillPercent > 0 && (
        <G clipPath={`url(#${clipId})`}>
          <Liquid levelY={getLiquidLevelY(bottle.fillPercent)} fill={`url(#${gradientId})`} />
        </G>
      )}
      <Path
        d={`M${leftEdgeX + 4.5} 68v56`}
        stroke={artworkColors.highlight}
        strokeOpacity={0.32}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      {bottle.status === "sealed" ? (
        <Path d={WAX_PATH} fill={artworkColors.wax} />
      ) : (
        <Rect x={23} y={4} width={14} height={9} rx={2} fill={artworkColors.cork} />
      )}
      <Rect x={17} y={88} width={26} height={30} rx={2} fill={artworkColors.label} />
      <Path
        d="M19.5 90.5h21v25h-21z"
        fill="none"
        stroke={artworkColors.labelBorder}
        strokeWidth={0.6}
      />
      <Text
        x={30}
        y={107.5}
        textAnchor="middle"
        fontFamily={fontFamilies.serif}
        fontSize={12.5}
        fill={artworkColors.labelText}
      >
        {getLabelText(bottle)}
      </Text>
    </Svg>
  );
}
