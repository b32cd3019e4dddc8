import Slider from "@react-native-community/slider";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getAdjustableProps } from "@/components/adjustable-props";
import { AppText } from "@/components/AppText";
import { useColors } from "@/styles/theme";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

const SCREEN_READER_STEP = 5;

type PercentSliderProps = PropsWithChildren<{
  label: string;
  value: number;
  onChange: (value: number) => void;
}>;

/** A slider for a whole number from 0 to 100. Its children show the value beside the label. */
export function PercentSlider({ label, value, onChange, children }: PercentSliderProps): ReactNode {
  const colors = useColors();

  function adjustValue(direction: number): void {
    onChange(Math.max(0, Math.min(100, Math.round(value) + direction * SCREEN_READER_STEP)));
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading">{label}</AppText>
        {children}
      </View>
      {/* The native slider ignores aria props, so this view is the accessible control. */}
      <View
        {...getAdjustableProps(adjustValue)}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value)}
      >
        <View aria-hidden>
          <Slider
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
      </View>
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
