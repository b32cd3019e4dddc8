import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { BottomSheet } from "./BottomSheet";

/** An action or, with `isChecked` set, one choice of several. */
export type MenuItem = Omit<ListRowProps, "role" | "trailing">;

type MenuSheetProps = {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  onClose: () => void;
};

/** A sheet of actions or choices. It closes first, and then calls the pressed item. */
export function MenuSheet({ title, subtitle, items, onClose }: MenuSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  return (
    <BottomSheet controller={controller} title={title} subtitle={subtitle}>
      <View style={styles.items}>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            role={item.isChecked === undefined ? "button" : "radio"}
            trailing={item.isChecked ? <Icon name="check" color="primary" /> : null}
            onPress={() => controller.closeSheet().then(item.onPress)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -SCREEN_PADDING, marginTop: -spacing.sm },
});
