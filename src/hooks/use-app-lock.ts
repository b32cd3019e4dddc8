import { useEffect, useRef, useState } from "react";

import { useServices } from "@/contexts/services-context";
import { hasLockTimeoutElapsed } from "@/lib/lock/lock-timeout";
import { deletePin } from "@/lib/lock/pin";

import { useAppStateChange } from "./use-app-state-change";
import { useSetting } from "./use-catalog";

type AppLock = {
  isLocked: boolean;
  /** Also true outside the foreground, so that the first frame after a return shows no content. */
  isCovered: boolean;
  /** Increases with each timeout, even one that elapses while the app is locked. */
  timeoutCount: number;
  unlockApp: () => void;
};

/** Locks at launch and after the background timeout. Turning the lock on does not lock the app. */
export function useAppLock(): AppLock {
  const { screenPrivacy, secureStore, getCurrentTime } = useServices();
  const isEnabled = useSetting("lockEnabled");
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const [timeoutCount, setTimeoutCount] = useState(0);
  const backgroundedAt = useRef<Date>(null);

  useAppStateChange((appState) => {
    setIsActive(appState === "active");
    // "inactive" starts no timeout, because iOS also reports it during Face ID and a payment.
    if (appState === "background") backgroundedAt.current ??= getCurrentTime();
    if (appState !== "active" || !backgroundedAt.current) return;

    if (isEnabled && hasLockTimeoutElapsed(backgroundedAt.current, getCurrentTime())) {
      setIsLocked(true);
      setTimeoutCount((count) => count + 1);
    }
    backgroundedAt.current = null;
  });

  useEffect(() => {
    if (!isEnabled) return;
    void screenPrivacy.setEnabled(true);
    return () => void screenPrivacy.setEnabled(false);
  }, [isEnabled, screenPrivacy]);

  // At launch, this also deletes a PIN that an earlier installation left in the iOS Keychain.
  useEffect(() => {
    if (!isEnabled) void deletePin(secureStore);
  }, [isEnabled, secureStore]);

  return {
    isLocked,
    isCovered: isLocked || (isEnabled && !isActive),
    timeoutCount,
    unlockApp: () => setIsLocked(false),
  };
}
