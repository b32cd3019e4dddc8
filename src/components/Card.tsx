import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { ContainerColorContext } from "@/contexts/container-context";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";

type CardProps = PropsWithChildren<{
  title?: string;
  /** A text button beside the title. */
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ title, action, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {action && <ActionButton variant="text" style={styles.action} {...action} />}
        </View>
      )}
      <ContainerColorContext value="surface">{children}</ContainerColorContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
}));
