import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { useSetting } from "@/hooks/use-catalog";
import { useFormatters } from "@/hooks/use-formatters";
import { formatRemainingVolume } from "@/lib/format/bottle-text";
import { formatFillPercent } from "@/lib/format/units";
import type { Bottle } from "@/lib/schemas/bottle";
import { createThemedStyles } from "@/styles/theme";
import { FILL_ANIMATION, radii } from "@/styles/tokens";

export function FillGauge({ bottle }: { bottle: Bottle }): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const defaultPourMl = useSetting("defaultPourMl");
  const { fillPercent } = bottle;
  const fillText = formatFillPercent(fillPercent);
  const remainingText = formatRemainingVolume(bottle, defaultPourMl, formatters);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fillPercent}%` as const, FILL_ANIMATION),
  }));

  return (
    <View
      accessible
      role="group"
      aria-label={`Fill level ${fillText}, ${remainingText}`}
      style={styles.gauge}
    >
      <AppText variant="headline">{fillText}</AppText>
      <View style={styles.track}>
        <Animated.View style={[styles.indicator, widthStyle]}>
          <ProgressBar percent={100} />
        </Animated.View>
      </View>
      <AppText variant="secondary">{remainingText}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gauge: { gap: 6 },
  indicator: { overflow: "hidden" },
  track: { borderRadius: radii.badge, backgroundColor: colors.outlineVariant },
}));
