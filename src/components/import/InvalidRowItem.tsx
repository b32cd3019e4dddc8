import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ChoiceChip } from "@/components/ChoiceChip";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatCellError, formatExcerpt } from "@/lib/spreadsheet/import-text";
import type { ImportRow } from "@/lib/spreadsheet/rows/import-row";
import { createThemedStyles } from "@/styles/theme";
import { SCREEN_PADDING, spacing } from "@/styles/tokens";

type InvalidRowItemProps = { row: ImportRow; isAccepted: boolean; onToggle?: () => void };

export function InvalidRowItem({ row, isAccepted, onToggle }: InvalidRowItemProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.item, !isStacked && styles.row]}>
      <View accessible style={[styles.text, !isStacked && styles.rowText]}>
        <AppText variant="overline">Row {row.rowNumber}</AppText>
        <AppText variant="bodyStrong">{formatExcerpt(row.details.name) || "No name"}</AppText>
        {row.errors.map((error, index) => (
          <AppText
            key={index}
            variant="secondary"
            color={isAccepted ? "onSurfaceVariant" : "error"}
          >
            {formatCellError(error)}
          </AppText>
        ))}
      </View>
      {onToggle && row.isImportable && (
        <ChoiceChip
          role="checkbox"
          label="Import"
          accessibleName={`Import row ${row.rowNumber} anyway`}
          isSelected={isAccepted}
          trailingIcon={isAccepted ? "checkbox-marked" : "checkbox-blank-outline"}
          onPress={onToggle}
          style={isStacked && styles.stackedChip}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    gap: spacing.md,
    marginHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  row: { flexDirection: "row", alignItems: "center" },
  text: { gap: 2 },
  rowText: { flex: 1 },
  stackedChip: { alignSelf: "flex-start" },
}));
