import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createThemedStyles } from "@/styles/theme";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

type ChoiceChipProps = {
  label: string;
  onPress: () => void;
  /** "radio" for one of several, "checkbox" for any of several, "button" for an action. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
};

export function ChoiceChip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  trailingIcon,
  accessibleName = label,
  style,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimaryContainer" : "onSurface";
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText
        variant={isSelected ? "secondaryStrong" : "secondaryMedium"}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
