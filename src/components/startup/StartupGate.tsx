import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import { RecoveryScreen } from "@/components/backup/RecoveryScreen";
import { OverlayHost } from "@/components/overlay/OverlayHost";
import { useCatalogQuery } from "@/contexts/catalog-context";
import { useLaunchCleanup } from "@/hooks/use-launch-cleanup";
import { FONT_ASSETS } from "@/styles/typography";

/** Renders `children` once the catalog has loaded, and the recovery screen if it cannot be. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isSuccess, isFetched, isFetching, error, refetch } = useCatalogQuery(() => null);
  const isReady = isFetched && (areFontsLoaded || fontError !== null);
  useLaunchCleanup(isSuccess);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (isSuccess) return children;
  return (
    <OverlayHost>
      <RecoveryScreen loadError={error} isRetrying={isFetching} onRetry={() => void refetch()} />
    </OverlayHost>
  );
}
