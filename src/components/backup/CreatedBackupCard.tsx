import type { ReactNode } from "react";

import { useBackup } from "@/contexts/backup-context";
import { useServices } from "@/contexts/services-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCatalog } from "@/hooks/use-catalog";
import { isBackupCurrent, isBackupExported } from "@/lib/backup/backup-status";
import type { CreatedBackup } from "@/lib/backup/create-backup";
import { runCleanup } from "@/lib/database/media-cleanup-queue";
import { formatByteCount } from "@/lib/format/bytes";
import { formatRecentDate } from "@/lib/format/dates";
import { formatCount, joinDetails } from "@/lib/format/text";

import { StatusCard } from "./StatusCard";

const TITLE = "Your backup is ready";

function getHint(isCurrent: boolean, isExported: boolean): string {
  if (!isCurrent) return "Your latest changes aren't in it.";
  return isExported ? "Keep a copy off this phone." : "Share or save it to finish.";
}

export function CreatedBackupCard({ backup }: { backup: CreatedBackup }): ReactNode {
  const { fileStore, getCurrentTime } = useServices();
  const { startTransfer } = useBackup();
  const isCurrent = useCatalog((catalog) => isBackupCurrent(backup, catalog));
  const isExported = useCatalog((catalog) => isBackupExported(backup, catalog));
  useAnnouncement(TITLE);

  async function replaceBackup(): Promise<void> {
    // Another app may still be reading an exported file, so that one is deleted at a later launch.
    if (!isExported) await runCleanup(() => fileStore.deleteFile(backup.path));
    startTransfer();
  }

  return (
    <StatusCard
      icon={isExported ? "check" : "folder-zip-outline"}
      tone={isExported ? "success" : "primary"}
      title={TITLE}
      detail={joinDetails([
        formatRecentDate(backup.createdAt, getCurrentTime()),
        formatCount(backup.snapshot.bottles.length, "bottle"),
        formatByteCount(backup.sizeBytes),
      ])}
      hint={getHint(isCurrent, isExported)}
      action={{ label: "Back up again", onPress: () => void replaceBackup() }}
    />
  );
}
