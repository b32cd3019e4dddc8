import type { ReactNode } from "react";

import { StackScreen } from "@/components/navigation/StackScreen";
import { NoticeBanner } from "@/components/NoticeBanner";
import { useBackup } from "@/contexts/backup-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useRestore } from "@/hooks/use-restore";

import { BackupActions } from "./BackupActions";
import { BackupStatus } from "./BackupStatus";
import { RecordCountsCard } from "./RecordCountsCard";
import { ReplacedCatalogSection } from "./ReplacedCatalogSection";
import { RestoreSection } from "./RestoreSection";

export function BackupScreen(): ReactNode {
  const backup = useBackup();
  const restore = useRestore();
  const isLargeText = useIsLargeText();
  const isBusy = backup.isRunning || restore.isRunning;
  const actions = isBusy ? null : <BackupActions />;

  // At large text sizes a footer with two buttons would cover half of a small screen.
  return (
    <StackScreen title="Backup and restore" footer={!isLargeText && actions}>
      <BackupStatus />
      {isLargeText && actions}
      <RecordCountsCard />
      <RestoreSection restore={restore} isDisabled={isBusy} />
      <ReplacedCatalogSection isDisabled={isBusy} />
      <NoticeBanner
        kind="info"
        title="Only a backup moves your collection"
        message="Your phone's cloud backup leaves Dunnage out. The file is not encrypted, so keep it somewhere private."
      />
    </StackScreen>
  );
}
