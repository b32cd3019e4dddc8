import type { ReactNode } from "react";

import { useBackup } from "@/contexts/backup-context";
import { useServices } from "@/contexts/services-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCatalog } from "@/hooks/use-catalog";
import { useExportState } from "@/hooks/use-created-backup";
import { isBackupCurrent } from "@/lib/backup/backup-status";
import type { CreatedBackup } from "@/lib/backup/create-backup";
import { runCleanup } from "@/lib/database/media-cleanup-queue";
import { formatByteCount } from "@/lib/format/bytes";
import { formatRecentDate } from "@/lib/format/dates";
import { formatCount, joinDetails } from "@/lib/format/text";

import { StatusCard } from "./StatusCard";

const STATE_CONTENT = {
  ready: {
    icon: "folder-zip-outline",
    tone: "primary",
    title: "Your backup is ready",
    hint: "Share or save it to finish.",
  },
  unconfirmed: {
    icon: "help",
    tone: "primary",
    title: "Backup not confirmed",
    hint: "Look for it where you sent it.",
  },
  exported: {
    icon: "check",
    tone: "success",
    title: "Your backup is saved",
    hint: "Keep a copy off this phone.",
  },
} as const;

export function CreatedBackupCard({ backup }: { backup: CreatedBackup }): ReactNode {
  const { fileStore, getCurrentTime } = useServices();
  const { startTransfer } = useBackup();
  const isCurrent = useCatalog((catalog) => isBackupCurrent(backup, catalog));
  const exportState = useExportState(backup);
  const { icon, tone, title, hint } = STATE_CONTENT[exportState];
  useAnnouncement(title);

  async function replaceBackup(): Promise<void> {
    // Another app may still be reading a shared file, so that one is deleted at a later launch.
    if (exportState === "ready") await runCleanup(() => fileStore.deleteFile(backup.path));
    startTransfer();
  }

  return (
    <StatusCard
      icon={icon}
      tone={tone}
      title={title}
      detail={joinDetails([
        formatRecentDate(backup.createdAt, getCurrentTime()),
        formatCount(backup.snapshot.bottles.length, "bottle"),
        formatByteCount(backup.sizeBytes),
      ])}
      hint={isCurrent ? hint : "Your latest changes aren't in it."}
      action={{ label: "Back up again", onPress: () => void replaceBackup() }}
    />
  );
}
