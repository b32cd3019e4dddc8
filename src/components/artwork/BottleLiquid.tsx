import type { ReactNode } from "react";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { artworkColors } from "@/styles/colors";
import { FILL_ANIMATION } from "@/styles/tokens";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Only the top edge of the liquid lies inside the bottle, so the stroke draws its surface. */
const SURFACE_PROPS = { stroke: artworkColors.label, strokeOpacity: 0.8, strokeWidth: 1 };

type BottleLiquidProps = { levelY: number; fill: string };

function getLiquidPath(levelY: number): string {
  "worklet";
  return `M0 ${levelY}H60V140H0z`;
}

export function BottleLiquid({ levelY, fill }: BottleLiquidProps): ReactNode {
  return <Path d={getLiquidPath(levelY)} fill={fill} {...SURFACE_PROPS} />;
}

/** Moves to each new level. Reanimated skips the animation under Reduce Motion. */
export function AnimatedBottleLiquid({ levelY, fill }: BottleLiquidProps): ReactNode {
  const animatedLevelY = useDerivedValue(() => withTiming(levelY, FILL_ANIMATION));
  const animatedProps = useAnimatedProps(() => ({ d: getLiquidPath(animatedLevelY.get()) }));
  return <AnimatedPath animatedProps={animatedProps} fill={fill} {...SURFACE_PROPS} />;
}
