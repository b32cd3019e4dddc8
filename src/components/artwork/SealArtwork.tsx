import { type ReactNode, useId } from "react";
import Svg, { Circle, Defs, Path, Text } from "react-native-svg";

import { SEAL_PATH } from "@/lib/constants/seal-shape";
import { artworkColors } from "@/styles/colors";
import { fontFamilies } from "@/styles/typography";

import { GradientDefinition } from "./GradientDefinition";

type SealArtworkProps = { size: number; emblem?: "monogram" | "plus" };

export function SealArtwork({ size, emblem = "monogram" }: SealArtworkProps): ReactNode {
  const gradientId = useId();
  const { seal, label } = artworkColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <GradientDefinition id={gradientId} colors={seal} x1={0.2} y1={0.1} x2={0.8} y2={1} />
      </Defs>
      <Path d={SEAL_PATH} fill={`url(#${gradientId})`} />
      <Circle
        cx={50}
        cy={50}
        r={33}
        fill="none"
        stroke={label}
        strokeOpacity={0.45}
        strokeWidth={1.4}
      />
      {emblem === "plus" ? (
        <Path d="M50 35v30M35 50h30" stroke={label} strokeWidth={5} strokeLinecap="round" />
      ) : (
        <Text
          x={51}
          y={64}
          textAnchor="middle"
          fontFamily={fontFamilies.serif}
          fontSize={40}
          fill={label}
        >
          D
        </Text>
      )}
    </Svg>
  );
}
