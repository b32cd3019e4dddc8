import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useServices } from "@/contexts/services-context";
import { setProUnlocked } from "@/lib/billing/entitlement";

import { useCommitChange } from "./use-commit-change";

/** Keeps `proUnlocked` in sync with the store: at launch, on foreground and on the store's events. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const commitChange = useCommitChange();
  const storeEntitlement = useEffectEvent((isUnlocked: boolean) => {
    void commitChange(setProUnlocked(isUnlocked));
  });

  useEffect(() => {
    /** A failed or empty query changes nothing. Only a "revoked" event clears `proUnlocked`. */
    async function queryStore(): Promise<void> {
      if (await billing.isUnlocked().catch(() => false)) storeEntitlement(true);
    }

    const removeEntitlementListener = billing.addEntitlementListener((event) =>
      storeEntitlement(event === "granted"),
    );
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void queryStore();
    });
    void queryStore();

    return () => {
      removeEntitlementListener();
      appStateSubscription.remove();
    };
  }, [billing]);
}
