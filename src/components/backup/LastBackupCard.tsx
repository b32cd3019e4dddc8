import type { ReactNode } from "react";

import { useServices } from "@/contexts/services-context";
import { useSetting } from "@/hooks/use-catalog";
import { formatRecentDate } from "@/lib/format/dates";

import { StatusCard } from "./StatusCard";

const HINT = "One file holds your bottles, notes, photos, documents, wishlist and preferences.";

export function LastBackupCard(): ReactNode {
  const { getCurrentTime } = useServices();
  const lastBackupAt = useSetting("lastBackupAt");
  const hasChanges = useSetting("firstChangeSinceBackupAt") !== undefined;

  if (!lastBackupAt) {
    return (
      <StatusCard
        icon="archive-arrow-up-outline"
        title="No backup yet"
        detail="This phone holds the only copy."
        hint={HINT}
      />
    );
  }
  return (
    <StatusCard
      icon={hasChanges ? "archive-clock-outline" : "check"}
      tone={hasChanges ? "primary" : "success"}
      title={`Last backup ${formatRecentDate(lastBackupAt, getCurrentTime())}`}
      detail={hasChanges ? "You have made changes since." : "Nothing has changed since."}
      hint={HINT}
    />
  );
}
