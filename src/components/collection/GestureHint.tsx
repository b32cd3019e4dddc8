import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "@/components/AppText";
import { SCREEN_PADDING } from "@/styles/tokens";

/** Ends the list with the gestures that no control reveals. */
export function GestureHint({ isShelfView }: { isShelfView: boolean }): ReactNode {
  return (
    <>
      {!isShelfView && <Divider bold />}
      <AppText variant="secondary" isCentered style={styles.hint}>
        {!isShelfView && "Swipe right to log a dram, or left to edit.\n"}
        Touch and hold to select several.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING },
});
