import { useMutation } from "@tanstack/react-query";

import { usePublishCatalog } from "@/contexts/catalog-context";
import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import type { Catalog } from "@/lib/schemas/catalog";

type CatalogSwitch = {
  confirmation: Confirmation;
  /** A repository operation that replaces, brings back or deletes a whole catalog. */
  runOperation: () => Promise<Catalog>;
  successMessage: string;
  failureMessage: string;
};

/** Returns a function that confirms a whole-catalog operation, runs it and reports its outcome. */
export function useCatalogSwitch(): {
  requestSwitch: (catalogSwitch: CatalogSwitch) => void;
  isSwitching: boolean;
} {
  const publishCatalog = usePublishCatalog();
  const { requestConfirmation, showToast } = usePrompts();

  const { mutate, isPending } = useMutation({
    mutationFn: async ({ confirmation, runOperation, successMessage }: CatalogSwitch) => {
      if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
      publishCatalog(await runOperation());
      showToast({ message: successMessage });
    },
    onError: (_error, { failureMessage }) => showToast({ message: failureMessage, isError: true }),
  });
  return { requestSwitch: mutate, isSwitching: isPending };
}
