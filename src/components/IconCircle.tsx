import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/styles/theme";

import { type Tone, TONE_COLORS } from "./Badge";
import { Icon, type IconName } from "./Icon";

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = "primary", size = 44 }: IconCircleProps): ReactNode {
  const colors = useColors();
  const { content, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});
