import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GlowBackground } from "@/components/artwork/GlowBackground";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { createThemedStyles } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import { formatStepPosition, type GuideStep } from "./guide-steps";

/** Illustrations are laid out in a square of this size, which is then scaled to fit its panel. */
const CANVAS_SIZE = 340;

type GuidePageProps = { step: GuideStep; stepIndex: number };

export function GuidePage({ step, stepIndex }: GuidePageProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const panelHeight = height * (isLargeText ? 0.22 : 0.46);
  const scale = Math.min(panelHeight, width - 2 * spacing.xl) / CANVAS_SIZE;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.page, isLargeText && styles.narrowPadding]}
    >
      <View aria-hidden style={[styles.panel, { height: panelHeight }]}>
        <GlowBackground />
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <step.Illustration />
        </View>
      </View>
      <AppText variant="overline">{formatStepPosition(stepIndex)}</AppText>
      <AppText variant="headline" role="heading">
        {step.title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {step.message}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  narrowPadding: { paddingHorizontal: spacing.lg },
  panel: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xl,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  canvas: {
    alignItems: "center",
    justifyContent: "center",
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
  },
  message: { marginTop: spacing.xs, fontSize: 16, lineHeight: 23 },
}));
