import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { MAX_FONT_SCALES, textStyles, type TextVariant } from "@/styles/typography";

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorRole; isCentered?: boolean };

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  secondary: "onSurfaceVariant",
  overline: "onSurfaceVariant",
};

export function AppText({
  variant = "body",
  color = DEFAULT_COLORS[variant] ?? "onSurface",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
