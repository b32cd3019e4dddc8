import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { formatCount } from "@/lib/format/text";
import { createThemedStyles } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

const DOT_SIZE = 14;
const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP = { duration: 60 };

type PinDotsProps = {
  enteredCount: number;
  dotCount: number;
  /** Each increase shakes the dots. */
  rejectionCount: number;
};

export function PinDots({ enteredCount, dotCount, rejectionCount }: PinDotsProps): ReactNode {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offsetX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, SHAKE_STEP))));
  }, [rejectionCount, offsetX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${formatCount(enteredCount, "digit")} entered`}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: "row", gap: spacing.lg, marginTop: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
