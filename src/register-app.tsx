import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

import { ServicesContext } from "@/contexts/services-context";
import type { Services } from "@/lib/services/services";

const routeContext = require.context("./app", true, /\.tsx$/);

export function registerApp(services: Services): void {
  // StartupGate hides the splash screen once the fonts and the catalog have loaded.
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
