import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useColors } from "@/styles/theme";

/** Fills its parent with an amber radial gradient that fades out at the edges. */
export function GlowBackground(): ReactNode {
  const { primaryContainer } = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={primaryContainer} stopOpacity={1} />
          <Stop offset={1} stopColor={primaryContainer} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
