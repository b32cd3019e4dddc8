import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { type Choice, SegmentedControl } from "@/components/SegmentedControl";
import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useSheetController } from "@/hooks/use-sheet-controller";
import type { CollectionSort } from "@/lib/domain/bottle-sorter";
import { updateSettings } from "@/lib/domain/settings";
import { preferencesSchema } from "@/lib/schemas/settings";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type Direction = CollectionSort["direction"];

type SortOption = Record<Direction, string> & {
  title: string;
  icon: IconName;
  defaultDirection: Direction;
};

const SORT_KEYS = preferencesSchema.shape.collectionSort.shape.key.options;

const SORT_OPTIONS: Record<CollectionSort["key"], SortOption> = {
  name: {
    title: "Name",
    icon: "format-letter-case",
    ascending: "A to Z",
    descending: "Z to A",
    defaultDirection: "ascending",
  },
  purchaseDate: {
    title: "Purchase date",
    icon: "calendar-outline",
    ascending: "Oldest first",
    descending: "Newest first",
    defaultDirection: "descending",
  },
  latestValue: {
    title: "Latest value",
    icon: "tag-outline",
    ascending: "Lowest first",
    descending: "Highest first",
    defaultDirection: "descending",
  },
  rating: {
    title: "Rating",
    icon: "star-outline",
    ascending: "Lowest first",
    descending: "Highest first",
    defaultDirection: "descending",
  },
  fill: {
    title: "Fill level",
    icon: "water-outline",
    ascending: "Emptiest first",
    descending: "Fullest first",
    defaultDirection: "ascending",
  },
  age: {
    title: "Age",
    icon: "timer-sand",
    ascending: "Youngest first",
    descending: "Oldest first",
    defaultDirection: "descending",
  },
};

function getDirectionChoices({ ascending, descending }: SortOption): Choice<Direction>[] {
  return [
    { value: "ascending", label: ascending },
    { value: "descending", label: descending },
  ];
}

export function SortOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const controller = useSheetController(onClose);
  const commitChange = useCommitChange();
  const sort = useSetting("collectionSort");

  function saveSort(collectionSort: CollectionSort): void {
    void commitChange(updateSettings({ collectionSort }));
  }

  return (
    <BottomSheet
      controller={controller}
      title="Sort by"
      footer={<ActionButton label="Done" onPress={controller.closeSheet} />}
    >
      <View style={styles.options}>
        {SORT_KEYS.map((key) => {
          const { title, icon, defaultDirection } = SORT_OPTIONS[key];
          return (
            <ListRow
              key={key}
              role="radio"
              title={title}
              icon={icon}
              isChecked={key === sort.key}
              trailing={key === sort.key ? <Icon name="check" color="primary" /> : null}
              onPress={() => saveSort({ key, direction: defaultDirection })}
            />
          );
        })}
      </View>
      <SegmentedControl
        label="Order"
        choices={getDirectionChoices(SORT_OPTIONS[sort.key])}
        value={sort.direction}
        onChange={(direction) => saveSort({ ...sort, direction })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SCREEN_PADDING, marginVertical: -spacing.sm },
});
