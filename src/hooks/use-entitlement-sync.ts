import { useCallback, useEffect } from "react";

import { useServices } from "@/contexts/services-context";
import { setProUnlocked } from "@/lib/billing/entitlement";

import { useAppStateChange } from "./use-app-state-change";
import { useCommitChange } from "./use-commit-change";

/** Keeps `proUnlocked` in sync with the store: at launch, on foreground and on the store's events. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const commitChange = useCommitChange();

  // A failed or empty query changes nothing. Only a "revoked" event clears `proUnlocked`.
  const queryStore = useCallback(async () => {
    if (await billing.isUnlocked().catch(() => false)) await commitChange(setProUnlocked(true));
  }, [billing, commitChange]);

  useEffect(() => {
    const removeListener = billing.addEntitlementListener((event) => {
      void commitChange(setProUnlocked(event === "granted"));
    });
    void queryStore();
    return removeListener;
  }, [billing, commitChange, queryStore]);

  useAppStateChange((appState) => {
    if (appState === "active") void queryStore();
  });
}
