import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconActionButton } from "@/components/IconActionButton";
import { spacing } from "@/styles/tokens";

import { navigateBack } from "./navigate-back";

export type TitleBarProps = {
  title?: string;
  /** "close" for an editor, "back" for any other screen. */
  leaveControl?: "back" | "close";
  onLeave?: () => void;
  actions?: ReactNode;
};

/** The top bar of a screen outside the tabs. */
export function TitleBar({
  title,
  leaveControl = "back",
  onLeave = navigateBack,
  actions,
}: TitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {leaveControl === "back" ? (
        <IconActionButton icon="arrow-left" label="Back" onPress={onLeave} />
      ) : (
        <IconActionButton icon="close" label="Close" onPress={onLeave} />
      )}
      <View style={styles.titleContainer}>
        {title !== undefined && (
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  titleContainer: { flex: 1, paddingHorizontal: 2 },
  title: { fontSize: 20, lineHeight: 26 },
});
