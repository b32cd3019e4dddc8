import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconActionButton } from "@/components/IconActionButton";
import { type MenuItem, MenuSheet } from "@/components/overlay/MenuSheet";
import { ToolbarButton } from "@/components/ToolbarButton";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { BottleSelection } from "@/hooks/use-bottle-selection";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatInteger } from "@/lib/format/text";
import { createThemedStyles } from "@/styles/theme";
import { spacing } from "@/styles/tokens";

export type BulkAction = MenuItem & { icon: IconName };

type SelectionBarProps = { selection: BottleSelection; actions: readonly BulkAction[] };

/** The toolbar of selection mode. At large text sizes its actions move into a sheet. */
export function SelectionBar({ selection, actions }: SelectionBarProps): ReactNode {
  const { selectedBottles, isAllSelected, toggleAll, endSelection } = selection;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = `${formatInteger(selectedBottles.length)} selected`;
  const toggleAllLabel = isAllSelected ? "Deselect all" : "Select all";
  const items = actions.map((action) => ({ ...action, isDisabled: selectedBottles.length === 0 }));
  useAndroidBack(endSelection);
  useAnnouncement(title);

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <IconActionButton icon="close" label="Stop selecting" onPress={endSelection} />
        <AppText variant="heading" maxFontSizeMultiplier={2} style={styles.title}>
          {title}
        </AppText>
        {isLargeText ? (
          <IconActionButton
            icon="dots-horizontal"
            label="Actions"
            color="onPrimary"
            background="primary"
            onPress={() => setIsMenuOpen(true)}
          />
        ) : (
          <ActionButton variant="text" label={toggleAllLabel} onPress={toggleAll} />
        )}
      </View>
      {!isLargeText && (
        <View style={styles.row}>
          {items.map((item) => (
            <ToolbarButton
              key={item.title}
              {...item}
              label={item.title}
              color={item.isDestructive ? "error" : "onPrimaryContainer"}
            />
          ))}
        </View>
      )}
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={[{ title: toggleAllLabel, onPress: toggleAll }, ...items]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The bottom padding clears the tab bar's seal.
  bar: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.primaryContainer,
  },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
}));
