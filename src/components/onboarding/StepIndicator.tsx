import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/styles/theme";

import { formatStepPosition, GUIDE_STEPS } from "./guide-steps";

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={formatStepPosition(stepIndex)} style={styles.row}>
      {GUIDE_STEPS.map(({ title }, index) => (
        <View key={title} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.bottleGlass },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
