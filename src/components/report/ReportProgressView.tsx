import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { Spinner } from "@/components/Spinner";
import { formatInteger } from "@/lib/format/text";
import type { ReportProgress } from "@/lib/report/report-generation";
import { spacing } from "@/styles/tokens";

/** The print engine reports no progress, so the rest of the bar stands for the last printing. */
const RENDERING_PERCENT = 85;

type ReportProgressViewProps = { progress: ReportProgress; bottleCount: number };

export function ReportProgressView({ progress, bottleCount }: ReportProgressViewProps): ReactNode {
  const percent = Math.round((progress.renderedCount / bottleCount) * RENDERING_PERCENT);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Spinner />
        <AppText variant="bodyMedium" style={styles.status}>
          {progress.phase === "printing"
            ? "Laying out the pages"
            : `${formatInteger(progress.renderedCount)} of ${formatInteger(bottleCount)} added`}
        </AppText>
      </View>
      <ProgressBar label="Report progress" percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  status: { flex: 1 },
});
