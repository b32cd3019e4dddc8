import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import { AppText } from "./AppText";

export type Tone = "primary" | "tertiary" | "success" | "neutral";

export const TONE_COLORS: Record<Tone, { content: ColorRole; background: ColorRole }> = {
  primary: { content: "onPrimaryContainer", background: "primaryContainer" },
  tertiary: { content: "tertiary", background: "tertiaryContainer" },
  success: { content: "success", background: "successContainer" },
  neutral: { content: "onSurfaceVariant", background: "surfaceVariant" },
};

type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactNode {
  const colors = useColors();
  const { content, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="caption" color={content} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 52,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
