import { router, usePathname } from "expo-router";
import { createContext, type PropsWithChildren, type ReactNode } from "react";

import { createBackup, type CreatedBackup } from "@/lib/backup/create-backup";
import { describeFailure } from "@/lib/backup/failure-text";

import { useCatalogRepository } from "./catalog-context";
import { type Toast, usePrompts } from "./prompt-context";
import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";
import { type Transfer, useTransfer } from "./use-transfer";

const BACKUP_PATHNAME = "/backup";

const BackupContext = createContext<Transfer<CreatedBackup> | null>(null);

/** Owns the running backup, so that it continues after its screen closes. */
export function BackupProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const repository = useCatalogRepository();
  const pathname = usePathname();
  const { showToast } = usePrompts();

  /** The backup screen shows the outcome itself. */
  function reportOutcome(toast: Toast): void {
    if (pathname === BACKUP_PATHNAME) return;
    const action = { label: "Open", onPress: () => router.navigate(BACKUP_PATHNAME) };
    showToast({ ...toast, action });
  }

  const backup = useTransfer({
    runTransfer: (options) => createBackup(services, repository, options),
    onSuccess: () => reportOutcome({ message: "Your backup is ready to save" }),
    onFailure: (error) =>
      reportOutcome({ message: describeFailure(error, "backup").title, isError: true }),
  });

  return <BackupContext value={backup}>{children}</BackupContext>;
}

export function useBackup(): Transfer<CreatedBackup> {
  return useRequiredContext(BackupContext, "BackupContext");
}
