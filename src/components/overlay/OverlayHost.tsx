import { type PropsWithChildren, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Host, Portal } from "react-native-portalize";

import { OverlayStackContext } from "@/contexts/overlay-context";

import { ConfirmationDialog } from "./ConfirmationDialog";
import { ToastView } from "./ToastView";

/**
 * Draws sheets and dialogs above `children`, and the toast above those. Closing a portal remounts
 * the later ones of its Host, so the toast, which can expire at any time, has a Host of its own.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  const overlayStack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  const hasOverlay = overlayIds.length > 0;

  return (
    <OverlayStackContext value={overlayStack}>
      <Host>
        <Host>
          <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
            {children}
          </View>
          <ConfirmationDialog />
        </Host>
        <Portal>
          <ToastView position={hasOverlay ? "top" : "bottom"} />
        </Portal>
      </Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
