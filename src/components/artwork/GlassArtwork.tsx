import { type ReactNode, useId } from "react";
import Svg, { ClipPath, Defs, Path, Rect } from "react-native-svg";

import { useColors } from "@/styles/theme";

const GLASS_PATH =
  "M15 2h20c0 16 10 26 10 40 0 10-8 15-13 18 0 6 5 10 5 16a2 2 0 0 1-2 2H15a2 2 0 0 1-2-2c0-6 5-10 5-16C13 57 5 52 5 42 5 28 15 18 15 2z";
const BOWL_PATH = "M17 2h16c0 16 10 26 10 40 0 10-10 15-18 15S7 52 7 42C7 28 17 18 17 2z";
const BOWL_BOTTOM_Y = 57;
const BOWL_DEPTH = 48;
const BOWL_CAPACITY_ML = 150;

type GlassArtworkProps = { height: number; volumeMl: number };

/** A decorative tasting glass that holds `volumeMl`. */
export function GlassArtwork({ height, volumeMl }: GlassArtworkProps): ReactNode {
  const colors = useColors();
  const clipId = useId();
  // The square root approximates a bowl that widens from its base.
  const liquidDepth = BOWL_DEPTH * Math.sqrt(Math.min(1, volumeMl / BOWL_CAPACITY_ML));
  return (
    <Svg aria-hidden width={(height * 50) / 80} height={height} viewBox="0 0 50 80">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={BOWL_PATH} />
        </ClipPath>
      </Defs>
      <Path d={GLASS_PATH} fill={colors.bottleGlass} />
      <Rect
        x={0}
        y={BOWL_BOTTOM_Y - liquidDepth}
        width={50}
        height={liquidDepth}
        fill={colors.fillIndicator}
        clipPath={`url(#${clipId})`}
      />
    </Svg>
  );
}
