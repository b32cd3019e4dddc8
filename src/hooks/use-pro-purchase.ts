import { useMutation, useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/services-context";
import { setProUnlocked } from "@/lib/billing/entitlement";
import { loadProduct, sendStoreRequest, type StoreRequest } from "@/lib/billing/store-requests";
import type { RestoreOutcome } from "@/lib/services/billing";

import { useAbortController } from "./use-abort-controller";
import { useSetting } from "./use-catalog";
import { useCommitChange } from "./use-commit-change";

/** "saveFailed" is a verified purchase that could not be written to storage. */
export type StoreOutcome = RestoreOutcome | "unavailable" | "saveFailed";

export type ProPurchase = {
  priceText?: string;
  isLoadingPrice: boolean;
  activeRequest?: StoreRequest;
  /** The outcome of the last request, or of loading the price. */
  outcome?: StoreOutcome;
  reloadPrice: () => void;
  startRequest: (request: StoreRequest) => void;
};

export function useProPurchase(): ProPurchase {
  const { billing } = useServices();
  const commitChange = useCommitChange();
  const { createSignal } = useAbortController();

  const productQuery = useQuery({
    queryKey: ["proProduct"],
    queryFn: () => loadProduct(billing),
    enabled: !useSetting("proUnlocked"),
    staleTime: Infinity,
    gcTime: 0,
  });

  const mutation = useMutation({
    mutationFn: async (request: StoreRequest): Promise<StoreOutcome> => {
      const outcome = await sendStoreRequest(billing, request, createSignal());
      if (outcome !== "unlocked") return outcome;
      return (await commitChange(setProUnlocked(true))) ? "unlocked" : "saveFailed";
    },
  });

  const hasPriceFailed = mutation.isIdle && productQuery.isError && !productQuery.isFetching;
  return {
    priceText: productQuery.data?.priceText,
    isLoadingPrice: productQuery.isFetching,
    activeRequest: mutation.isPending ? mutation.variables : undefined,
    outcome: hasPriceFailed ? "unavailable" : mutation.data,
    reloadPrice: () => {
      mutation.reset();
      void productQuery.refetch();
    },
    startRequest: mutation.mutate,
  };
}
