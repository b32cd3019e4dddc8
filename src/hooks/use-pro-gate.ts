import { useCallback } from "react";

import { useGetCatalog } from "@/contexts/catalog-context";
import { usePrompts } from "@/contexts/prompt-context";
import type { ProFeature } from "@/lib/domain/errors";

/** Returns a function that resolves to true once Pro is unlocked, offering it first if need be. */
export function useProGate(): (feature: ProFeature) => Promise<boolean> {
  const getCatalog = useGetCatalog();
  const { requestPro } = usePrompts();
  return useCallback(
    async (feature) => getCatalog().settings.proUnlocked || requestPro(feature),
    [getCatalog, requestPro],
  );
}
