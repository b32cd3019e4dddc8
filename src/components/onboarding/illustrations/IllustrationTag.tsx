import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

type IllustrationTagProps = { label: string; isChecked?: boolean };

/** A caption that is part of a drawing, so it ignores the system text size. */
export function IllustrationTag({ label, isChecked = false }: IllustrationTagProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {isChecked && <Icon name="check-circle" size={16} color="success" />}
      <AppText variant="secondaryMedium" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
