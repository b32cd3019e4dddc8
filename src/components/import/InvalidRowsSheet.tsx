import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { SwitchRow } from "@/components/SwitchRow";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { formatInteger } from "@/lib/format/text";
import type { ImportRow } from "@/lib/spreadsheet/rows/import-row";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

import { InvalidRowItem } from "./InvalidRowItem";

/** The rows that are imported without their bad cells. */
type Acceptance = {
  rowNumbers: ReadonlySet<number>;
  onChange: (rowNumbers: ReadonlySet<number>) => void;
};

type InvalidRowsSheetProps = {
  rows: readonly ImportRow[];
  /** Without it the list is read-only, as it is after the import. */
  acceptance?: Acceptance;
  onClose: () => void;
};

function toggleRow({ rowNumbers, onChange }: Acceptance, rowNumber: number): void {
  const nextRowNumbers = new Set(rowNumbers);
  if (!nextRowNumbers.delete(rowNumber)) nextRowNumbers.add(rowNumber);
  onChange(nextRowNumbers);
}

function ListHeader({ rows, acceptance }: Omit<InvalidRowsSheetProps, "onClose">): ReactNode {
  const rowNumbers = rows.filter((row) => row.isImportable).map((row) => row.rowNumber);
  return (
    <View>
      <AppText color="onSurfaceVariant" style={styles.explanation}>
        {acceptance && rowNumbers.length > 0
          ? "These rows are left out unless you tick them. Any cell that can't be read is kept in the bottle's notes."
          : "Fix these rows in your file and import it again. Nothing will be added twice."}
      </AppText>
      {acceptance && rowNumbers.length > 1 && (
        <SwitchRow
          title={`Import all ${formatInteger(rowNumbers.length)} anyway`}
          value={rowNumbers.every((rowNumber) => acceptance.rowNumbers.has(rowNumber))}
          onChange={(isOn) => acceptance.onChange(new Set(isOn ? rowNumbers : []))}
        />
      )}
    </View>
  );
}

export function InvalidRowsSheet({ rows, acceptance, onClose }: InvalidRowsSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  return (
    <BottomSheet
      controller={controller}
      title={acceptance ? "Rows that need a look" : "Rows left out"}
      hasOwnScrollView
      footer={<ActionButton label="Done" onPress={controller.closeSheet} style={styles.done} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        ListHeaderComponent={<ListHeader rows={rows} acceptance={acceptance} />}
        renderItem={({ item: row }) => (
          <InvalidRowItem
            row={row}
            isAccepted={acceptance?.rowNumbers.has(row.rowNumber) ?? false}
            onToggle={acceptance && (() => toggleRow(acceptance, row.rowNumber))}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  explanation: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
  done: { marginTop: spacing.sm },
});
