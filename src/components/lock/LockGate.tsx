import type { PropsWithChildren, ReactNode, SyntheticEvent } from "react";
import { StyleSheet, View } from "react-native";

import { SealArtwork } from "@/components/artwork/SealArtwork";
import { DarkThemeScope } from "@/components/DarkThemeScope";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { IsLockedContext } from "@/contexts/lock-context";
import { useAppLock } from "@/hooks/use-app-lock";

import { LockScreen } from "./LockScreen";

/** On Android, a hardware keyboard can focus and click a covered button despite pointerEvents. */
const CLICK_BLOCKING_PROPS = { onClickCapture: (event: SyntheticEvent) => event.stopPropagation() };

/** Covers `children` while locked. They stay mounted, so screens, sheets and drafts are kept. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked, isCovered, timeoutCount, unlockApp } = useAppLock();
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.lockedContent]}
        {...(isLocked && CLICK_BLOCKING_PROPS)}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isCovered && (
        <View testID="lock-cover" style={StyleSheet.absoluteFill}>
          <DarkThemeScope>
            <ScreenContainer>
              {isLocked ? (
                // The key discards a PIN reset that was left unfinished.
                <LockScreen key={timeoutCount} onUnlock={unlockApp} />
              ) : (
                <View style={styles.seal}>
                  <SealArtwork size={120} />
                </View>
              )}
            </ScreenContainer>
          </DarkThemeScope>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  lockedContent: { opacity: 0, pointerEvents: "none" },
  seal: { flex: 1, alignItems: "center", justifyContent: "center" },
});
