import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/styles/theme";

const BAR_HEIGHT = 6;

type ProgressBarProps = {
  /** From 0 to 100. */
  percent: number;
  /** The accessible name. Without it the bar is decorative, and nearby text must give the value. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ percent, label, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      {percent > 0 && <View style={[styles.indicator, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.outlineVariant,
  },
  indicator: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.fillIndicator,
  },
}));
