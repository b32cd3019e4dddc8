import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ExportFileActions } from "@/components/ExportFileActions";
import { useBackup } from "@/contexts/backup-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useCreatedBackup } from "@/hooks/use-created-backup";
import { recordBackupExport } from "@/lib/backup/backup-status";

/** Starts a backup, or hands the finished one to the user. */
export function BackupActions(): ReactNode {
  const { startTransfer } = useBackup();
  const createdBackup = useCreatedBackup();
  const commitChange = useCommitChange();

  if (!createdBackup) {
    return (
      <ActionButton label="Back up now" icon="archive-arrow-up-outline" onPress={startTransfer} />
    );
  }
  return (
    <ExportFileActions
      path={createdBackup.path}
      mimeType="application/zip"
      onExported={() => void commitChange(recordBackupExport(createdBackup))}
    />
  );
}
