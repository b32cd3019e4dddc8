import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsExtraLargeText, useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  onPress: () => void;
  /** Decorative content in place of the chevron. Pass null for none. */
  trailing?: ReactNode;
  role?: "button" | "switch" | "radio" | "checkbox";
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  description,
  icon,
  onPress,
  trailing,
  role = "button",
  isChecked,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isExtraLargeText = useIsExtraLargeText();
  const isStacked = isLargeText && role === "switch";
  const chevron = !isLargeText && <Icon name="chevron-right" color="onSurfaceVariant" />;
  return (
    <Touchable
      role={role}
      aria-label={description ? `${title}, ${description}` : title}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.row,
        isExtraLargeText && styles.narrowPadding,
        isStacked && styles.stacked,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && !isLargeText && <Icon name={icon} color={isDestructive ? "error" : "primary"} />}
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText variant="bodyMedium" color={isDestructive ? "error" : "onSurface"}>
          {title}
        </AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowPadding: { paddingRight: spacing.xs },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  text: { flex: 1 },
  stackedText: { alignSelf: "stretch" },
  disabled: { opacity: 0.5 },
});
