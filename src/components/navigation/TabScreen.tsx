import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { ScreenContainer } from "./ScreenContainer";
import { TAB_CONTENT_BOTTOM_PADDING } from "./TabBar";
import { TabHeader } from "./TabHeader";

type TabScreenProps = PropsWithChildren<{ title: string; actions?: ReactNode }>;

/** A scrolling tab. A tab with a virtualized list puts TabHeader in its list header instead. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  return (
    <ScreenContainer>
      <ScrollView contentContainerStyle={styles.content}>
        <TabHeader title={title}>{actions}</TabHeader>
        {children}
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: TAB_CONTENT_BOTTOM_PADDING,
  },
});
