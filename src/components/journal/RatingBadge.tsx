import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createThemedStyles } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

const BADGE_SIZE = 44;

export function RatingBadge({ rating }: { rating: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={`Rated ${rating} out of 100`} style={styles.badge}>
      <AppText variant="heading" color="onPrimaryContainer">
        {rating}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: BADGE_SIZE,
    backgroundColor: colors.primaryContainer,
  },
}));
