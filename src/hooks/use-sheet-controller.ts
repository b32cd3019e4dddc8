import { useEffect, useState } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const OPEN_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: 160, easing: Easing.in(Easing.quad) };

export type SheetController = {
  /** From 0, off screen, to 1, fully open. */
  openProgress: SharedValue<number>;
  isClosing: boolean;
  /** Slides the sheet out, calls `onClose`, and then resolves. */
  closeSheet: () => Promise<void>;
};

/** Drives a BottomSheet, which opens on mount. `onClose` must unmount it. */
export function useSheetController(onClose: () => void): SheetController {
  const openProgress = useSharedValue(0);
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    openProgress.set(withTiming(1, OPEN_ANIMATION));
  }, [openProgress]);

  async function closeSheet(): Promise<void> {
    setIsClosing(true);
    await new Promise<void>((resolve) => {
      openProgress.set(withTiming(0, CLOSE_ANIMATION, () => scheduleOnRN(resolve)));
    });
    onClose();
  }

  return { openProgress, isClosing, closeSheet };
}
