import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";

type SpinnerProps = { color?: ColorRole; size?: "small" | "large" };

/** A decorative busy indicator. The text or control beside it states what is happening. */
export function Spinner({ color = "primary", size = "small" }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-hidden color={useColors()[color]} size={size} />;
}
