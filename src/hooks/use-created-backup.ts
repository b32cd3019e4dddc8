import { useBackup } from "@/contexts/backup-context";
import { isBackupObsolete } from "@/lib/backup/backup-status";
import type { CreatedBackup } from "@/lib/backup/create-backup";

import { useCatalog } from "./use-catalog";

/** Returns the finished backup for as long as it is worth offering to the user. */
export function useCreatedBackup(): CreatedBackup | undefined {
  const { result } = useBackup();
  return useCatalog((catalog) =>
    result && !isBackupObsolete(result, catalog) ? result : undefined,
  );
}
