import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 22, color = "onSurface" }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
