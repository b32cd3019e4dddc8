import type { ReactNode } from "react";

import { useGetCatalog } from "@/contexts/catalog-context";
import { useVisiblePrompts } from "@/contexts/prompt-context";
import { useEntitlementSync } from "@/hooks/use-entitlement-sync";

import { ProSheet } from "./ProSheet";

/** Mounted once. It shows the Pro sheet on request and keeps the entitlement in sync. */
export function ProHost(): ReactNode {
  const { proRequest } = useVisiblePrompts();
  const getCatalog = useGetCatalog();
  useEntitlementSync();

  if (!proRequest) return null;
  return (
    <ProSheet
      feature={proRequest.feature}
      onClose={() => proRequest.resolve(getCatalog().settings.proUnlocked)}
    />
  );
}
