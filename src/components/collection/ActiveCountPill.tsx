import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { useSetting } from "@/hooks/use-catalog";
import { FREE_ACTIVE_BOTTLE_LIMIT } from "@/lib/constants/limits";
import { formatCount, formatInteger } from "@/lib/format/text";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

export function ActiveCountPill({ activeBottleCount }: { activeBottleCount: number }): ReactNode {
  const styles = useStyles();
  const isPro = useSetting("proUnlocked");
  const description = formatCount(activeBottleCount, "active bottle");
  return (
    <View
      accessible
      role="group"
      aria-label={isPro ? description : `${description}, free limit ${FREE_ACTIVE_BOTTLE_LIMIT}`}
      style={styles.pill}
    >
      <AppText variant="secondaryStrong" color="onPrimaryContainer">
        {formatInteger(activeBottleCount) + (isPro ? "" : `/${FREE_ACTIVE_BOTTLE_LIMIT}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    marginRight: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryContainer,
  },
}));
