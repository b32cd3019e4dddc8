import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";

import { useCatalogRepository, usePublishCatalog } from "@/contexts/catalog-context";
import { usePrompts } from "@/contexts/prompt-context";
import { useServices } from "@/contexts/services-context";
import { recordDuration } from "@/lib/diagnostics/timing";
import type { CatalogChange } from "@/lib/domain/catalog-change";
import { getUserMessage, ProRequiredError } from "@/lib/domain/errors";
import type { Catalog } from "@/lib/schemas/catalog";

export const SAVE_FAILED_MESSAGE = "Couldn't save. Check your phone's free space and try again.";

/** Resolves to the stored snapshot, or to null if nothing was stored. It never rejects. */
export type CommitChange = (change: CatalogChange) => Promise<Catalog | null>;

/**
 * Returns the function through which screens change the catalog. A failure shows a toast. A change
 * that needs Pro opens the Pro sheet, and is applied after a purchase.
 */
export function useCommitChange(): CommitChange {
  const services = useServices();
  const repository = useCatalogRepository();
  const publishCatalog = usePublishCatalog();
  const { showToast, requestPro } = usePrompts();

  async function commitAndPublish(change: CatalogChange): Promise<Catalog> {
    const catalog = await recordDuration(services, "commit", () => repository.commitChange(change));
    publishCatalog(catalog);
    return catalog;
  }

  const { mutateAsync } = useMutation({
    mutationFn: async (change: CatalogChange) => {
      try {
        return await commitAndPublish(change);
      } catch (error) {
        if (!(error instanceof ProRequiredError)) throw error;
        return (await requestPro(error.feature)) ? commitAndPublish(change) : null;
      }
    },
    onError: (error) =>
      showToast({ message: getUserMessage(error, SAVE_FAILED_MESSAGE), isError: true }),
  });

  return useCallback((change) => mutateAsync(change).catch(() => null), [mutateAsync]);
}
