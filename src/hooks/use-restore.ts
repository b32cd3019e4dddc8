import { useState } from "react";

import {
  useCatalogQuery,
  useCatalogRepository,
  usePublishCatalog,
} from "@/contexts/catalog-context";
import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { type Transfer, useTransfer } from "@/contexts/use-transfer";
import type { Manifest } from "@/lib/backup/manifest";
import { pickBackupFile, restoreBackup } from "@/lib/backup/restore-backup";
import { createRestoreQuestion } from "@/lib/backup/restore-question";
import { formatCount } from "@/lib/format/text";
import type { Catalog } from "@/lib/schemas/catalog";

/** `isVerified` is true from the confirmation onwards, when cancelTransfer no longer applies. */
export type Restore = Transfer<Catalog> & { isVerified: boolean };

/** Picks, verifies, confirms and restores a backup. It also works after a failed load. */
export function useRestore(): Restore {
  const services = useServices();
  const repository = useCatalogRepository();
  const publishCatalog = usePublishCatalog();
  const { data: currentCatalog } = useCatalogQuery((catalog) => catalog);
  const { requestConfirmation, showToast } = usePrompts();
  const [isVerified, setIsVerified] = useState(false);

  function confirmRestore(manifest: Manifest): Promise<boolean> {
    setIsVerified(true);
    const now = services.getCurrentTime();
    return requestConfirmation(createRestoreQuestion(manifest, currentCatalog, now));
  }

  const transfer = useTransfer({
    runTransfer: async (options) => {
      setIsVerified(false);
      const file = await pickBackupFile(services);
      return restoreBackup(services, repository, { ...options, file, confirmRestore });
    },
    onSuccess: (catalog) => {
      publishCatalog(catalog);
      showToast({ message: `Restored ${formatCount(catalog.bottles.length, "bottle")}` });
    },
  });
  return { ...transfer, isVerified };
}
