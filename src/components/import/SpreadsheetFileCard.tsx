import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Spinner } from "@/components/Spinner";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

type SpreadsheetFileCardProps = {
  title: string;
  details: string;
  isBusy?: boolean;
  onChange?: () => void;
};

export function SpreadsheetFileCard({
  title,
  details,
  isBusy = false,
  onChange,
}: SpreadsheetFileCardProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <Card style={isStacked ? styles.column : styles.row}>
      {(!isStacked || isBusy) && (
        <View style={styles.icon}>
          {isBusy ? <Spinner /> : <Icon name="file-table-outline" size={28} color="primary" />}
        </View>
      )}
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{details}</AppText>
      </View>
      {onChange && (
        <ActionButton
          variant="text"
          label="Change"
          accessibleName="Change file, sheet or headings"
          isDisabled={isBusy}
          onPress={onChange}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
  column: { alignItems: "flex-start" },
  icon: { width: 28 },
  text: { flex: 1 },
  stackedText: { alignSelf: "stretch" },
  action: { marginHorizontal: -spacing.sm },
});
