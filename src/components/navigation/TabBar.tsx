import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { type AccessibilityProps, Platform, Pressable, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SealArtwork } from "@/components/artwork/SealArtwork";
import { Icon, type IconName } from "@/components/Icon";
import { createThemedStyles } from "@/styles/theme";
import { spacing } from "@/styles/tokens";
import { fontFamilies } from "@/styles/typography";

const SEAL_SIZE = 66;
/** How far the seal rises above the bar. */
const SEAL_OVERHANG = 14;

/** Lets the end of a tab's content scroll clear of the seal. */
export const TAB_CONTENT_BOTTOM_PADDING = SEAL_OVERHANG + spacing.lg;

/** VoiceOver announces tabs only inside a view with the "tabbar" role, which Android rejects. */
const TAB_LIST_PROPS: AccessibilityProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function renderTab(routeName: string, label: string, icon: IconName): ReactNode {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];
    return (
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => {
          navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(routeName, route?.params);
        }}
        style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
      >
        <View collapsable={false} style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
          <Icon name={icon} color={isSelected ? "onPrimaryContainer" : "onSurfaceVariant"} />
        </View>
        <AppText
          variant="caption"
          color={isSelected ? "onSurface" : "onSurfaceVariant"}
          maxFontSizeMultiplier={1.15}
          style={!isSelected && styles.unselectedLabel}
        >
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View style={styles.container}>
      <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {renderTab("index", "Collection", "bottle-wine-outline")}
        {renderTab("wishlist", "Wishlist", "bookmark-outline")}
        <View style={styles.sealSpacer} />
        {renderTab("insights", "Insights", "chart-line")}
        {renderTab("more", "More", "dots-horizontal")}
      </View>
      <Pressable
        role="button"
        aria-label="Add bottle"
        onPress={() => router.navigate("/bottles/new")}
        style={({ pressed }) => [styles.seal, pressed && styles.pressedSeal]}
      >
        <SealArtwork size={SEAL_SIZE} emblem="plus" />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The container includes the overhang, so that all of the seal receives touches.
  container: { marginTop: -SEAL_OVERHANG, paddingTop: SEAL_OVERHANG, pointerEvents: "box-none" },
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: spacing.sm },
  pressedTab: { opacity: 0.6 },
  iconPill: {
    alignItems: "center",
    justifyContent: "center",
    width: 54,
    height: 30,
    borderRadius: 15,
  },
  selectedIconPill: { backgroundColor: colors.primaryContainer },
  unselectedLabel: { fontFamily: fontFamilies.medium },
  sealSpacer: { width: "20%" },
  seal: { position: "absolute", top: 0, alignSelf: "center" },
  pressedSeal: { transform: [{ scale: 0.94 }] },
}));
