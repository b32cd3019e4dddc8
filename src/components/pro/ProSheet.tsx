import { type ReactNode, useEffect, useEffectEvent } from "react";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { usePrompts } from "@/contexts/prompt-context";
import { useSetting } from "@/hooks/use-catalog";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useProPurchase } from "@/hooks/use-pro-purchase";
import { useSheetController } from "@/hooks/use-sheet-controller";
import type { ProFeature } from "@/lib/domain/errors";

import { BenefitList } from "./BenefitList";
import { BuyButton } from "./BuyButton";
import { ProHeading } from "./ProHeading";
import { RestorePurchaseSection } from "./RestorePurchaseSection";
import { StoreNotice } from "./StoreNotice";

type ProSheetProps = {
  /** The gate that opened the sheet. With one, an unlock closes the sheet to resume its action. */
  feature?: ProFeature;
  onClose: () => void;
};

export function ProSheet({ feature, onClose }: ProSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  const purchase = useProPurchase();
  const isUnlocked = useSetting("proUnlocked");
  const isLargeText = useIsLargeText();
  const { showToast } = usePrompts();

  const resumeBlockedAction = useEffectEvent(() => {
    showToast({ message: "Pro is unlocked. Thank you." });
    void controller.closeSheet();
  });

  useEffect(() => {
    if (isUnlocked && feature) resumeBlockedAction();
  }, [isUnlocked, feature]);

  const footer = isUnlocked ? (
    <ActionButton label="Done" onPress={controller.closeSheet} />
  ) : (
    <>
      <BuyButton purchase={purchase} />
      {!isLargeText && <RestorePurchaseSection purchase={purchase} />}
    </>
  );

  return (
    <BottomSheet controller={controller} title="Dunnage Pro" isTitleHidden footer={footer}>
      <ProHeading feature={feature} isUnlocked={isUnlocked} />
      <BenefitList isUnlocked={isUnlocked} />
      {!isUnlocked && purchase.outcome && <StoreNotice outcome={purchase.outcome} />}
      {!isUnlocked && isLargeText && <RestorePurchaseSection purchase={purchase} />}
    </BottomSheet>
  );
}
