import type { ReactNode } from "react";

import { NoticeBanner } from "@/components/NoticeBanner";
import { ScrollTarget } from "@/components/ScrollTarget";
import { useBackup } from "@/contexts/backup-context";
import { useCreatedBackup } from "@/hooks/use-created-backup";
import { describeFailure } from "@/lib/backup/failure-text";

import { CreatedBackupCard } from "./CreatedBackupCard";
import { LastBackupCard } from "./LastBackupCard";
import { MissingFilesNotice } from "./MissingFilesNotice";
import { TransferProgressCard } from "./TransferProgressCard";

/** The running backup, the finished one, or else the date of the last one. */
export function BackupStatus(): ReactNode {
  const { isRunning, progress, error, cancelTransfer } = useBackup();
  const createdBackup = useCreatedBackup();

  if (isRunning) {
    return (
      <ScrollTarget>
        <TransferProgressCard
          icon="archive-arrow-up-outline"
          title="Backing up"
          hint="You can keep using the app."
          progress={progress}
          onCancel={cancelTransfer}
        />
      </ScrollTarget>
    );
  }
  if (createdBackup) {
    return (
      <>
        <CreatedBackupCard backup={createdBackup} />
        <MissingFilesNotice missingEntries={createdBackup.missingEntries} />
      </>
    );
  }
  const failure = error && describeFailure(error, "backup");
  return (
    <>
      <LastBackupCard />
      {failure && <NoticeBanner kind="error" title={failure.title} message={failure.advice} />}
    </>
  );
}
