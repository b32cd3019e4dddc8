import type { ReactNode } from "react";

import { NoticeBanner } from "@/components/NoticeBanner";
import { ScrollTarget } from "@/components/ScrollTarget";
import type { Restore } from "@/hooks/use-restore";
import { describeFailure } from "@/lib/backup/failure-text";

import { TransferProgressCard } from "./TransferProgressCard";

type RestoreStatusProps = {
  restore: Restore;
  /** Tells the user, after a failure, that the data is as it was. */
  unchangedText?: string;
};

function RestoreStatusContent({
  restore,
  unchangedText = "Nothing was changed.",
}: RestoreStatusProps): ReactNode {
  if (restore.error) {
    const { title, advice } = describeFailure(restore.error, "restore");
    return (
      <NoticeBanner
        kind="error"
        title={title}
        message={advice ? `${advice} ${unchangedText}` : unchangedText}
        action={{ label: "Choose another file", onPress: restore.startTransfer }}
      />
    );
  }
  if (restore.isVerified)
    return <NoticeBanner kind="success" title="The backup is in good order" />;
  return (
    <TransferProgressCard
      icon="archive-search-outline"
      title="Checking the backup"
      hint="Nothing changes until you confirm."
      progress={restore.progress}
      onCancel={restore.cancelTransfer}
    />
  );
}

/** The progress or failure of a restore. It scrolls into view when it appears. */
export function RestoreStatus(props: RestoreStatusProps): ReactNode {
  const { progress, error } = props.restore;
  if (!progress && !error) return null;
  return (
    <ScrollTarget key={error ? "failure" : "progress"}>
      <RestoreStatusContent {...props} />
    </ScrollTarget>
  );
}
