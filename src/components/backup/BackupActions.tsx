import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ExportFileActions } from "@/components/ExportFileActions";
import { useBackup } from "@/contexts/backup-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useCreatedBackup, useExportState } from "@/hooks/use-created-backup";
import { recordBackupExport } from "@/lib/backup/backup-status";
import type { CreatedBackup } from "@/lib/backup/create-backup";

import { ShareConfirmation } from "./ShareConfirmation";

function CreatedBackupActions({ backup }: { backup: CreatedBackup }): ReactNode {
  const { setSharedBackup } = useBackup();
  const exportState = useExportState(backup);
  const commitChange = useCommitChange();

  function recordExport(): void {
    void commitChange(recordBackupExport(backup));
  }

  if (exportState === "unconfirmed") {
    return <ShareConfirmation onConfirm={recordExport} onDeny={() => setSharedBackup(undefined)} />;
  }
  return (
    <ExportFileActions
      path={backup.path}
      mimeType="application/zip"
      onSaved={recordExport}
      onShareSheetClosed={() => setSharedBackup(backup)}
    />
  );
}

/** Starts a backup, or hands the finished one to the user. */
export function BackupActions(): ReactNode {
  const { startTransfer } = useBackup();
  const createdBackup = useCreatedBackup();

  if (createdBackup) return <CreatedBackupActions backup={createdBackup} />;
  return (
    <ActionButton label="Back up now" icon="archive-arrow-up-outline" onPress={startTransfer} />
  );
}
