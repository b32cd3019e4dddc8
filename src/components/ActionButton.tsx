import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

type ButtonVariant =
  "filled" | "tonal" | "destructive" | "text" | "destructiveText" | "inverseText";

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorRole; background?: ColorRole }> = {
  filled: { content: "onPrimary", background: "primary" },
  tonal: { content: "onPrimaryContainer", background: "primaryContainer" },
  destructive: { content: "onError", background: "error" },
  text: { content: "primary" },
  destructiveText: { content: "error" },
  inverseText: { content: "inversePrimary" },
};

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibleName?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A pill button. Unlike Paper's Button, its label wraps at large text sizes. */
export function ActionButton({
  label,
  onPress,
  variant = "filled",
  icon,
  accessibleName = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { content, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.pill, { backgroundColor: colors[background] }],
        isLargeText && styles.narrowPadding,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  pill: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 20 },
  narrowPadding: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
