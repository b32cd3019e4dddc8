import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListSection } from "@/components/ListSection";
import { useFormatters } from "@/hooks/use-formatters";
import type { LoadedImportDraft } from "@/hooks/use-import-draft";
import { getColumnSample } from "@/lib/spreadsheet/column-samples";
import { formatColumnTitle } from "@/lib/spreadsheet/import-text";
import { assignField } from "@/lib/spreadsheet/mapping/table-mapping";
import { spacing } from "@/styles/tokens";

import { ColumnRow } from "./ColumnRow";
import { FieldPickerSheet } from "./FieldPickerSheet";

export function ColumnList({ draft }: { draft: LoadedImportDraft }): ReactNode {
  const { mapping, preview, setMapping } = draft;
  const { assumedCurrency } = draft.moneyOptions;
  const formatters = useFormatters();
  const [editedIndex, setEditedIndex] = useState<number>();
  const samples = useMemo(
    () =>
      preview.mapping.fields.map((_, index) =>
        getColumnSample(preview, index, { formatters, assumedCurrency }),
      ),
    [preview, formatters, assumedCurrency],
  );

  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        Match your columns
      </AppText>
      <ListSection>
        {mapping.fields.map((field, index) => {
          const isSampleCurrent =
            preview.mapping.table === mapping.table && preview.mapping.fields[index] === field;
          const sample = isSampleCurrent ? samples[index] : undefined;
          if (sample?.kind === "empty" && !mapping.table.headers[index]) return null;
          return (
            <ColumnRow
              key={index}
              columnIndex={index}
              title={formatColumnTitle(mapping.table, index)}
              field={field}
              sample={sample}
              onEdit={setEditedIndex}
            />
          );
        })}
      </ListSection>
      {editedIndex !== undefined && (
        <FieldPickerSheet
          columnTitle={formatColumnTitle(mapping.table, editedIndex)}
          value={mapping.fields[editedIndex]}
          onChange={(field) => setMapping(assignField(mapping, editedIndex, field))}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
});
