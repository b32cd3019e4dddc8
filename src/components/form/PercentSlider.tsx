import Slider from "@react-native-community/slider";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useColors } from "@/styles/theme";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

type PercentSliderProps = PropsWithChildren<{
  label: string;
  value: number;
  onChange: (value: number) => void;
}>;

/** A slider for a whole number from 0 to 100. Its children show the value beside the label. */
export function PercentSlider({ label, value, onChange, children }: PercentSliderProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading">{label}</AppText>
        {children}
      </View>
      <Slider
        aria-label={label}
        aria-valuenow={Math.round(value)}
        minimumValue={0}
        maximumValue={100}
        step={1}
        tapToSeek
        value={value}
        onValueChange={onChange}
        minimumTrackTintColor={colors.fillIndicator}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  slider: { height: MIN_TOUCH_SIZE },
});
