import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useColors } from "@/styles/theme";

/** Dims the screen behind a sheet or dialog, and dismisses it when pressed. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
