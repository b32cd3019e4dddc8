import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useContext } from "react";

import { IsLockedContext } from "@/contexts/lock-context";
import { useServices } from "@/contexts/services-context";
import { getPinStatus, type PinStatus } from "@/lib/lock/pin";

/** Below one second, so that the countdown skips no number. */
const LOCKOUT_POLL_INTERVAL_MS = 500;

/** Reads the status on mount, and polls it during a lockout. Null data means an unreadable hash. */
export function usePinStatus(): UseQueryResult<PinStatus | null> {
  const services = useServices();
  const isLocked = useContext(IsLockedContext);
  return useQuery({
    queryKey: ["pinStatus"],
    queryFn: () => getPinStatus(services),
    refetchInterval: ({ state }) => (state.data?.lockoutSeconds ? LOCKOUT_POLL_INTERVAL_MS : false),
    // The lock screen can replace the PIN, so a prompt beneath it reads again once uncovered.
    enabled: !isLocked,
    gcTime: 0,
  });
}
