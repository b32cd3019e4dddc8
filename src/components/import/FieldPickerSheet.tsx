import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { useSheetController } from "@/hooks/use-sheet-controller";
import {
  FIELD_GROUPS,
  FIELD_LABELS,
  type ImportField,
} from "@/lib/spreadsheet/mapping/import-fields";
import { spacing } from "@/styles/tokens";

type FieldPickerSheetProps = {
  columnTitle: string;
  value: ImportField | undefined;
  onChange: (field: ImportField) => void;
  onClose: () => void;
};

export function FieldPickerSheet({
  columnTitle,
  value,
  onChange,
  onClose,
}: FieldPickerSheetProps): ReactNode {
  const controller = useSheetController(onClose);

  function renderChip(field: ImportField): ReactNode {
    return (
      <ChoiceChip
        key={field}
        role="radio"
        label={field === "skip" ? "Skip this column" : FIELD_LABELS[field]}
        isSelected={field === value}
        onPress={() => controller.closeSheet().then(() => onChange(field))}
      />
    );
  }

  return (
    <BottomSheet
      controller={controller}
      title={`Import “${columnTitle}” as`}
      subtitle="Name and Notes can take several columns."
    >
      <ChipRow>{renderChip("skip")}</ChipRow>
      {FIELD_GROUPS.map(({ title, fields }) => (
        <View key={title} style={styles.group}>
          <AppText variant="overline" role="heading">
            {title}
          </AppText>
          <ChipRow>{fields.map(renderChip)}</ChipRow>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
