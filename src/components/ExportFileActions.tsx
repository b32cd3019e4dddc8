import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import type { FilePath } from "@/lib/services/file-store";
import { spacing } from "@/styles/tokens";

import { ActionButton } from "./ActionButton";

const SHARE_FAILED_MESSAGE = "Couldn't share the file. Try saving it to a folder.";
const SAVE_FAILED_MESSAGE = "Couldn't save the file there. Check the space or pick another folder.";

type ExportFileActionsProps = {
  path: FilePath;
  mimeType: string;
  /** Called once the file is in the chosen directory. */
  onSaved?: () => void;
  /** Neither platform reports whether the file was sent or the sheet was cancelled. */
  onShareSheetClosed?: () => void;
};

/** The Share and Save to folder buttons: side by side, or stacked when they do not fit. */
export function ExportFileActions({
  path,
  mimeType,
  onSaved,
  onShareSheetClosed,
}: ExportFileActionsProps): ReactNode {
  const { fileExporter } = useServices();
  const { showToast } = usePrompts();

  const shareMutation = useMutation({
    mutationFn: () => fileExporter.shareFile(path, mimeType),
    onSuccess: () => onShareSheetClosed?.(),
    onError: () => showToast({ message: SHARE_FAILED_MESSAGE, isError: true }),
  });
  const saveMutation = useMutation({
    mutationFn: () => fileExporter.saveToDirectory(path),
    onSuccess: (outcome) => {
      if (outcome === "cancelled") return;
      showToast({ message: "Saved to the folder" });
      onSaved?.();
    },
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE, isError: true }),
  });

  return (
    <View style={styles.actions}>
      <ActionButton
        label="Share"
        icon="export-variant"
        isBusy={shareMutation.isPending}
        isDisabled={saveMutation.isPending}
        onPress={shareMutation.mutate}
        style={styles.action}
      />
      <ActionButton
        variant="tonal"
        label="Save to folder"
        icon="folder-outline"
        isBusy={saveMutation.isPending}
        isDisabled={shareMutation.isPending}
        onPress={saveMutation.mutate}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
