import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ChoiceChip } from "@/components/ChoiceChip";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ColumnSample } from "@/lib/spreadsheet/column-samples";
import { FIELD_LABELS, type ImportField } from "@/lib/spreadsheet/mapping/import-fields";
import { spacing } from "@/styles/tokens";

type ColumnRowProps = {
  columnIndex: number;
  title: string;
  field: ImportField;
  /** Undefined while the column is being read. */
  sample: ColumnSample | undefined;
  onEdit: (columnIndex: number) => void;
};

export const ColumnRow = memo(function ColumnRow({
  columnIndex,
  title,
  field,
  sample,
  onEdit,
}: ColumnRowProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <View accessible style={!isStacked && styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText
          variant="secondary"
          color={sample?.kind === "error" ? "error" : "onSurfaceVariant"}
        >
          {sample?.text ?? "Reading…"}
        </AppText>
      </View>
      <ChoiceChip
        label={FIELD_LABELS[field]}
        accessibleName={`${title}: ${FIELD_LABELS[field]}`}
        isSelected={field !== "skip"}
        trailingIcon="menu-down"
        onPress={() => onEdit(columnIndex)}
        style={isStacked && styles.stackedChip}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
  stackedChip: { alignSelf: "flex-start" },
});
