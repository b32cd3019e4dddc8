import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Spinner } from "@/components/Spinner";
import { Touchable } from "@/components/Touchable";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

const ICON_SIZE = 32;

export function ReadLabelCard({
  isBusy,
  onPress,
}: {
  isBusy: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.rowCard]}
    >
      <View style={styles.icon}>
        {isBusy ? (
          <Spinner color="onPrimaryContainer" />
        ) : (
          <Icon name="line-scan" size={ICON_SIZE} color="onPrimaryContainer" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color="onPrimaryContainer">
          Read label
        </AppText>
        <AppText variant="secondary" color="onPrimaryContainer">
          Fills the form from a photo, on this phone
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  rowCard: { flex: 1, flexDirection: "row", alignItems: "center", paddingLeft: spacing.lg },
  icon: { width: ICON_SIZE, height: ICON_SIZE, justifyContent: "center" },
  text: { flexShrink: 1, gap: 2 },
}));
