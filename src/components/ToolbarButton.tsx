import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/styles/colors";
import { radii, spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** Like the tab bar's labels, these are capped to keep their columns. */
const MAX_LABEL_SCALE = 1.6;

type ToolbarButtonProps = {
  icon: IconName;
  label: string;
  color?: ColorRole;
  isDisabled: boolean;
  onPress: () => void;
};

/** An icon above its label. The buttons of one row share its width equally. */
export function ToolbarButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color ?? "primary"} />
      <AppText
        variant="secondaryMedium"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.45 },
});
