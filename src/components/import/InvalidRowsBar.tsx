import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { NoticeBanner } from "@/components/NoticeBanner";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatCount } from "@/lib/format/text";
import type { ImportPlan } from "@/lib/spreadsheet/import-plan";
import { spacing } from "@/styles/tokens";

type InvalidRowsBarProps = { plan: ImportPlan; onReview: () => void };

export function InvalidRowsBar({ plan, onReview }: InvalidRowsBarProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (plan.invalidRows.length === 0) return null;

  const isError = plan.rejectedRows.length > 0;
  const summary = isError
    ? `${formatCount(plan.rejectedRows.length, "row needs", "rows need")} a look`
    : `${formatCount(plan.invalidRows.length, "row")} to import anyway`;
  const action = { label: "Review", onPress: onReview };
  if (isLargeText) {
    return <NoticeBanner kind={isError ? "error" : "info"} title={summary} action={action} />;
  }
  return (
    <View style={styles.bar}>
      <Icon
        name={isError ? "alert-circle-outline" : "check-circle-outline"}
        size={18}
        color={isError ? "error" : "success"}
      />
      <AppText variant="secondary" color="onSurface" style={styles.summary}>
        {summary}
      </AppText>
      <ActionButton variant="text" style={styles.action} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 6, marginVertical: -spacing.sm },
  summary: { flex: 1 },
  action: { paddingRight: 0 },
});
