import type { ReactNode } from "react";

import type { IconName } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { BackupEntry } from "@/lib/backup/backup-entries";
import type { TransferProgress } from "@/lib/backup/entry-tracker";
import { formatByteCount } from "@/lib/format/bytes";
import { capitalizeText, formatInteger } from "@/lib/format/text";

import { StatusCard } from "./StatusCard";

type TransferProgressCardProps = {
  icon: IconName;
  title: string;
  hint: string;
  progress: TransferProgress | undefined;
  onCancel: () => void;
};

function describeEntry(entry: BackupEntry): string {
  if (entry.kind === "database") return "Bottles and notes";
  const { kind, recordNumber, recordCount } = entry;
  return `${capitalizeText(kind)} ${formatInteger(recordNumber)} of ${formatInteger(recordCount)}`;
}

/** Always two lines, so that the card keeps its height while the figures change. */
function describeProgress(progress: TransferProgress | undefined): string {
  if (!progress) return "Getting ready\nChecking free space";
  const { entry, transferredBytes, totalBytes } = progress;
  return `${describeEntry(entry)}\n${formatByteCount(transferredBytes)} of ${formatByteCount(totalBytes)}`;
}

export function TransferProgressCard({
  progress,
  onCancel,
  ...cardProps
}: TransferProgressCardProps): ReactNode {
  const percent = progress?.percent ?? 0;
  useAnnouncement(cardProps.title);
  return (
    <StatusCard
      {...cardProps}
      detail={describeProgress(progress)}
      figure={`${percent}%`}
      action={{ label: "Cancel", onPress: onCancel }}
    >
      <ProgressBar percent={percent} label={cardProps.title} />
    </StatusCard>
  );
}
