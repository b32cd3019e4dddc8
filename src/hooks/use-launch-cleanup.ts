import { useEffect } from "react";

import { useCatalogRepository } from "@/contexts/catalog-context";
import { useServices } from "@/contexts/services-context";
import { runCleanup } from "@/lib/database/media-cleanup-queue";
import { deleteExpiredTemporaryFiles } from "@/lib/media/temporary-files";

/** Deletes the leftovers of earlier launches, once the catalog has loaded in full. */
export function useLaunchCleanup(isCatalogLoaded: boolean): void {
  const repository = useCatalogRepository();
  const { fileStore, getCurrentTime } = useServices();

  useEffect(() => {
    if (!isCatalogLoaded) return;
    void repository.collectGarbage();
    void runCleanup(() => deleteExpiredTemporaryFiles(fileStore, getCurrentTime()));
  }, [isCatalogLoaded, repository, fileStore, getCurrentTime]);
}
