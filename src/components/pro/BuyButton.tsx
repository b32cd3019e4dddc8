import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import type { ProPurchase } from "@/hooks/use-pro-purchase";
import { joinDetails } from "@/lib/format/text";

/** Buys at the store's price, or reloads the price if the store did not give one. */
export function BuyButton({ purchase }: { purchase: ProPurchase }): ReactNode {
  const { priceText, isLoadingPrice, activeRequest, reloadPrice, startRequest } = purchase;
  const isDisabled = activeRequest === "restore";

  if (priceText === undefined && !isLoadingPrice) {
    return <ActionButton label="Try again" isDisabled={isDisabled} onPress={reloadPrice} />;
  }
  return (
    <ActionButton
      label={joinDetails(["Unlock Pro", priceText])}
      isBusy={isLoadingPrice || activeRequest === "buy"}
      isDisabled={isDisabled}
      onPress={() => startRequest("buy")}
    />
  );
}
