import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ChipRow } from "@/components/ChipRow";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { RadioChips } from "@/components/RadioChips";
import { useBottles } from "@/hooks/use-catalog";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { groupBottles } from "@/lib/domain/bottle-groups";
import {
  type CollectionFilter,
  DEFAULT_FILTER,
  STATUS_FILTERS,
} from "@/lib/domain/collection-filter";
import { formatCount } from "@/lib/format/text";
import { spacing } from "@/styles/tokens";

import { GroupChips } from "./GroupChips";

type FilterOptionsSheetProps = {
  filter: CollectionFilter;
  visibleCount: number;
  onChange: (parts: Partial<CollectionFilter>) => void;
  onClose: () => void;
};

function FilterSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

/** Each choice applies at once, so the button can say how many bottles remain. */
export function FilterOptionsSheet({
  filter: { query, status, criteria },
  visibleCount,
  onChange,
  onClose,
}: FilterOptionsSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  const bottles = useBottles();
  const categories = useMemo(() => groupBottles(bottles, "category"), [bottles]);
  const locations = useMemo(() => groupBottles(bottles, "location"), [bottles]);

  return (
    <BottomSheet
      controller={controller}
      title="Filter bottles"
      footer={
        <ActionButton
          label={`Show ${formatCount(visibleCount, "bottle")}`}
          onPress={controller.closeSheet}
        />
      }
    >
      <FilterSection title="Status">
        <RadioChips
          values={STATUS_FILTERS}
          selectedValue={status}
          onSelect={(value) => onChange({ status: value })}
        />
      </FilterSection>
      <FilterSection title="Category">
        <GroupChips groups={categories} criteria={criteria} onChange={onChange} />
      </FilterSection>
      <FilterSection title="Location">
        <GroupChips groups={locations} criteria={criteria} onChange={onChange} />
      </FilterSection>
      <ActionButton
        variant="text"
        label="Clear filters"
        isDisabled={status === DEFAULT_FILTER.status && criteria.length === 0}
        onPress={() => onChange({ ...DEFAULT_FILTER, query })}
        style={styles.clearButton}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  clearButton: { marginVertical: -spacing.sm },
});
