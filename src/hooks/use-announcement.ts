import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { IsLockedContext } from "@/contexts/lock-context";

/** Has the screen reader speak `message` whenever it appears or changes, unless locked. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useContext(IsLockedContext);
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
