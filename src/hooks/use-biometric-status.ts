import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/services-context";
import type { BiometricMethod, BiometricStatus } from "@/lib/services/biometrics";

import { useAppStateChange } from "./use-app-state-change";
import { useSetting } from "./use-catalog";

/** Returns undefined while unknown. It reads again when the user returns from the system settings. */
export function useBiometricStatus(): BiometricStatus | undefined {
  const { biometrics } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["biometricStatus"],
    queryFn: () => biometrics.getStatus(),
  });
  useAppStateChange((appState) => {
    if (appState === "active") void refetch();
  });
  return data;
}

/** Returns the method that may replace the PIN: one that is both enrolled and switched on. */
export function useEnabledBiometricMethod(): BiometricMethod | undefined {
  const isEnabled = useSetting("biometricsEnabled");
  const status = useBiometricStatus();
  return isEnabled && status?.availability === "available" ? status.method : undefined;
}
