import { useBackup } from "@/contexts/backup-context";
import { isBackupExported, isBackupObsolete } from "@/lib/backup/backup-status";
import type { CreatedBackup } from "@/lib/backup/create-backup";

import { useCatalog } from "./use-catalog";

/** Returns the finished backup for as long as it is worth offering to the user. */
export function useCreatedBackup(): CreatedBackup | undefined {
  const { result } = useBackup();
  return useCatalog((catalog) =>
    result && !isBackupObsolete(result, catalog) ? result : undefined,
  );
}

/** Only "exported" counts as a backup. "unconfirmed" went to the share sheet, with no answer yet. */
export function useExportState(backup: CreatedBackup): "ready" | "unconfirmed" | "exported" {
  const { sharedBackup } = useBackup();
  const isExported = useCatalog((catalog) => isBackupExported(backup, catalog));
  if (isExported) return "exported";
  return backup === sharedBackup ? "unconfirmed" : "ready";
}
