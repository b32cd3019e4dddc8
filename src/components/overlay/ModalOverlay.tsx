import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-portalize";

import { useOverlayRegistration } from "@/contexts/overlay-context";
import { useAndroidBack } from "@/hooks/use-android-back";

type ModalOverlayProps = PropsWithChildren<{
  /** The accessible name. */
  label: string;
  /** Called for Android Back and for the screen reader's escape gesture. */
  onDismiss: () => void;
}>;

/**
 * Covers the app while mounted. A native Modal is never used, because it would draw above the lock
 * screen. The children see only the contexts above OverlayHost, and so no navigation context.
 */
export function ModalOverlay({ label, onDismiss, children }: ModalOverlayProps): ReactNode {
  const { isCovered } = useOverlayRegistration();
  useAndroidBack(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={styles.overlay}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: "hidden" },
});
