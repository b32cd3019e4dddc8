import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

import { IsLockedContext } from "@/contexts/lock-context";

/** Takes over Android's Back button while the caller is mounted. The last one mounted wins. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const isLocked = useContext(IsLockedContext);
  const handleBack = useEffectEvent(() => {
    // Beneath the lock, the event passes on to the lock screen's handler.
    if (isLocked || !isEnabled) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, []);
}
