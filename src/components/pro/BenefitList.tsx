import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { spacing } from "@/styles/tokens";

const BENEFITS: readonly { icon: IconName; label: string }[] = [
  { icon: "infinity", label: "No bottle limit" },
  { icon: "chart-line", label: "Value trend and category insights" },
  { icon: "image-multiple-outline", label: "Extra photos, receipts and certificates" },
  { icon: "file-pdf-box", label: "Valuation PDF with photos" },
];

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider bold />}
          <View style={styles.row}>
            {!isLargeText && <Icon name={icon} color="primary" />}
            <AppText variant="bodyMedium" style={styles.label}>
              {label}
            </AppText>
            {isUnlocked && !isLargeText && <Icon name="check" color="success" />}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1 },
});
