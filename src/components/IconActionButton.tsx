import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { MIN_TOUCH_SIZE } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconActionButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  background?: ColorRole;
  size?: number;
  isDisabled?: boolean;
};

export function IconActionButton({
  icon,
  label,
  onPress,
  color,
  background,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconActionButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.38 },
});
