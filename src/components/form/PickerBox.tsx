import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/styles/tokens";

import { FIELD_HEIGHT, FIELD_PADDING, type FieldAppearance, FieldFrame } from "./FieldFrame";

type PickerBoxProps = FieldAppearance & { valueText: string; icon: IconName; onPress: () => void };

/** An outlined field that opens a picker. */
export function PickerBox({ valueText, icon, onPress, ...appearance }: PickerBoxProps): ReactNode {
  return (
    <FieldFrame {...appearance} isEmpty={valueText === ""}>
      <Touchable
        aria-label={`${appearance.label}, ${valueText || "not set"}`}
        onPress={onPress}
        style={styles.box}
      >
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name={icon} color="onSurfaceVariant" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: FIELD_HEIGHT,
    padding: FIELD_PADDING,
    paddingRight: spacing.md,
    borderRadius: radii.input,
  },
  value: { flex: 1 },
});
