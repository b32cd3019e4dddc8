import { StyleSheet } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

import { type Colors, darkColors, lightColors } from "./colors";
import { fontFamilies } from "./typography";

const HEX_ALPHA_12_PERCENT = "1F";
const HEX_ALPHA_38_PERCENT = "61";

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: "normal" } }),
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      onTertiaryContainer: colors.tertiary,
      errorContainer: colors.tertiaryContainer,
      onErrorContainer: colors.onSurface,
      surfaceDisabled: colors.onSurface + HEX_ALPHA_12_PERCENT,
      onSurfaceDisabled: colors.onSurface + HEX_ALPHA_38_PERCENT,
      shadow: "#000000",
      scrim: "#000000",
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surfaceVariant,
        level5: colors.surfaceVariant,
      },
    },
  };
}

export const paperThemes = {
  light: createPaperTheme(MD3LightTheme, lightColors),
  dark: createPaperTheme(MD3DarkTheme, darkColors),
};

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}

/** Builds a style sheet per theme at module load, and returns a hook that selects the current one. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  defineStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
