import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { StatusBadge } from "@/components/bottle/StatusBadge";
import { ProgressBar } from "@/components/ProgressBar";
import { formatFillPercent } from "@/lib/format/units";
import type { Bottle } from "@/lib/schemas/bottle";
import { spacing } from "@/styles/tokens";

/** The status badge, fill bar and percentage of a row. The bar wraps below a very large badge. */
export function FillLine({ bottle }: { bottle: Bottle }): ReactNode {
  return (
    <View style={[styles.line, styles.wrappingLine]}>
      <StatusBadge bottle={bottle} />
      <View style={[styles.line, styles.level]}>
        <ProgressBar percent={bottle.fillPercent} style={styles.bar} />
        <AppText variant="secondary" style={styles.percent}>
          {formatFillPercent(bottle.fillPercent)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  wrappingLine: { flexWrap: "wrap", marginTop: 7 },
  level: { flexGrow: 1 },
  bar: { flexGrow: 1, minWidth: 64 },
  percent: { minWidth: 36, textAlign: "right" },
});
