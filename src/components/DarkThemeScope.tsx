import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";

import { paperThemes } from "@/styles/theme";

/** Draws a full screen in the dark theme, whatever the user's preference. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeProvider theme={paperThemes.dark}>
      <StatusBar style="light" />
      {children}
    </ThemeProvider>
  );
}
