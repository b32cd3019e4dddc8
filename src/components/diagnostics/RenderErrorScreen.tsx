import { useNavigation } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { ActionButton } from "@/components/ActionButton";
import { GlassArtwork } from "@/components/artwork/GlassArtwork";
import { CenteredScrollView } from "@/components/CenteredScrollView";
import { EmptyStateView } from "@/components/EmptyStateView";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { useAnnouncement } from "@/hooks/use-announcement";

const TITLE = "Something went wrong";

export function RenderErrorScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const navigation = useNavigation();
  const rootRoute = useRoute();
  useAnnouncement(TITLE);

  // The error can occur before StartupGate has hidden the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  function restartAtCollection(): void {
    // The root route keeps the state of its unmounted navigator, which would reopen the failed screen.
    navigation.dispatch({ type: "RESET", payload: { routes: [{ name: rootRoute.name }] } });
    onRestart();
  }

  return (
    <ScreenContainer>
      <CenteredScrollView>
        <EmptyStateView
          illustration={<GlassArtwork height={132} volumeMl={30} />}
          title={TITLE}
          message="Dunnage couldn't show that screen. Everything you saved is safe."
        >
          <ActionButton label="Back to Collection" onPress={restartAtCollection} />
        </EmptyStateView>
      </CenteredScrollView>
    </ScreenContainer>
  );
}
