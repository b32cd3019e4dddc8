import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router/react-navigation";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider, type ProviderProps } from "react-native-paper";

import { Icon, type IconName } from "@/components/Icon";
import { useCatalogQuery } from "@/contexts/catalog-context";
import { darkColors, lightColors } from "@/styles/colors";
import { paperThemes } from "@/styles/theme";

/** The navigator draws only the background that shows during a transition. */
const navigationThemes = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: lightColors.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
};

/** Keeps the glyphs inside Paper's controls away from screen readers. */
const paperSettings: ProviderProps["settings"] = {
  icon: ({ name, size }) => <Icon name={name as IconName} size={size} color="onSurfaceVariant" />,
};

/** Applies the user's theme, or the system's until the settings have loaded. */
export function ColorSchemeProvider({ children }: PropsWithChildren): ReactNode {
  const { data: theme = "system" } = useCatalogQuery(({ settings }) => settings.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;

  // The keyboard, the system's sheets and Android's navigation bar follow the native color scheme.
  useEffect(() => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme), [theme]);

  return (
    <PaperProvider settings={paperSettings} theme={paperThemes[scheme]}>
      <ThemeProvider value={navigationThemes[scheme]}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
