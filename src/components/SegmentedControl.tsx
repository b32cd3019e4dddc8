import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { createThemedStyles } from "@/styles/theme";
import { MIN_TOUCH_SIZE, spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export type Choice<TValue extends string> = { value: TValue; label: string };

type SegmentedControlProps<TValue extends string> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
};

/** A choice of two to four values. The segments stack at large text sizes. */
export function SegmentedControl<TValue extends string>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.row]}>
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              !isStacked && styles.rowSegment,
              index > 0 && (isStacked ? styles.topDivider : styles.leftDivider),
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant={isSelected ? "bodyStrong" : "bodyMedium"}
              color={isSelected ? "onPrimaryContainer" : "onSurface"}
              isCentered
              style={styles.label}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    overflow: "hidden",
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  row: { flexDirection: "row" },
  segment: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    borderColor: colors.outline,
  },
  rowSegment: { flex: 1 },
  topDivider: { borderTopWidth: 1 },
  leftDivider: { borderLeftWidth: 1 },
  selected: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 14 },
}));
