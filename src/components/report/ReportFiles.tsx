import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ExportFileActions } from "@/components/ExportFileActions";
import { IconCircle } from "@/components/IconCircle";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { FilePath } from "@/lib/services/file-store";
import { PDF_MIME_TYPE } from "@/lib/services/pdf-printer";
import { spacing } from "@/styles/tokens";

export function ReportFiles({ paths }: { paths: readonly FilePath[] }): ReactNode {
  const isLargeText = useIsLargeText();
  useAnnouncement("Your report is ready");

  return paths.map((path, index) => (
    <View key={path} style={styles.file}>
      <View style={styles.row}>
        {!isLargeText && <IconCircle icon="file-pdf-box" tone="tertiary" />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" role="heading">
            {paths.length > 1 ? `Part ${index + 1} of ${paths.length}` : "Collection valuation"}
          </AppText>
          {!isLargeText && <AppText variant="secondary">{path.split("/").at(-1)}</AppText>}
        </View>
      </View>
      <ExportFileActions path={path} mimeType={PDF_MIME_TYPE} />
    </View>
  ));
}

const styles = StyleSheet.create({
  file: { gap: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
