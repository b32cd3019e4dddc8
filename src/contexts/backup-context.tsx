import { router, usePathname } from "expo-router";
import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";

import { createBackup, type CreatedBackup } from "@/lib/backup/create-backup";
import { describeFailure } from "@/lib/backup/failure-text";

import { useCatalogRepository } from "./catalog-context";
import { type Toast, usePrompts } from "./prompt-context";
import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";
import { type Transfer, useTransfer } from "./use-transfer";

const BACKUP_PATHNAME = "/backup";

type BackupState = Transfer<CreatedBackup> & {
  /** The last backup that went to the share sheet, unless the user said that it did not arrive. */
  sharedBackup: CreatedBackup | undefined;
  setSharedBackup: (backup: CreatedBackup | undefined) => void;
};

const BackupContext = createContext<BackupState | null>(null);

/** Owns the backup, so that it continues and can be confirmed after its screen closes. */
export function BackupProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const repository = useCatalogRepository();
  const pathname = usePathname();
  const { showToast } = usePrompts();
  const [sharedBackup, setSharedBackup] = useState<CreatedBackup>();

  /** The backup screen shows the outcome itself. */
  function reportOutcome(toast: Toast): void {
    if (pathname === BACKUP_PATHNAME) return;
    const action = { label: "Open", onPress: () => router.navigate(BACKUP_PATHNAME) };
    showToast({ ...toast, action });
  }

  const transfer = useTransfer({
    runTransfer: (options) => createBackup(services, repository, options),
    onSuccess: () => reportOutcome({ message: "Your backup is ready to save" }),
    onFailure: (error) =>
      reportOutcome({ message: describeFailure(error, "backup").title, isError: true }),
  });

  return (
    <BackupContext value={{ ...transfer, sharedBackup, setSharedBackup }}>{children}</BackupContext>
  );
}

export function useBackup(): BackupState {
  return useRequiredContext(BackupContext, "BackupContext");
}
