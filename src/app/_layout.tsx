import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { DraftRecovery } from "@/components/bottle-form/DraftRecovery";
import { DiagnosticsBoundary } from "@/components/diagnostics/DiagnosticsBoundary";
import { LockGate } from "@/components/lock/LockGate";
import { FirstRunGate } from "@/components/onboarding/FirstRunGate";
import { OverlayHost } from "@/components/overlay/OverlayHost";
import { ProHost } from "@/components/pro/ProHost";
import { RootProviders } from "@/components/startup/RootProviders";
import { StartupGate } from "@/components/startup/StartupGate";

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };

/** The gates wrap the navigator instead of being routes, so no link can bypass them. */
export default function RootLayout(): ReactNode {
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? "fade" : "default",
    // On iOS 26 a back swipe can otherwise start anywhere, even on a slider or in the photo viewer.
    fullScreenGestureEnabled: false,
  } as const;
  return (
    <RootProviders>
      <DiagnosticsBoundary>
        <StartupGate>
          <LockGate>
            <OverlayHost>
              <FirstRunGate>
                <Stack screenOptions={screenOptions} />
                <DraftRecovery />
              </FirstRunGate>
              <ProHost />
            </OverlayHost>
          </LockGate>
        </StartupGate>
      </DiagnosticsBoundary>
    </RootProviders>
  );
}
