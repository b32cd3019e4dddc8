import { type ReactNode, useState } from "react";

import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { TitleBar } from "@/components/navigation/TitleBar";
import { ModalOverlay } from "@/components/overlay/ModalOverlay";
import { useSetting } from "@/hooks/use-catalog";

import { NewPinPrompt } from "./NewPinPrompt";
import { PinChallenge } from "./PinChallenge";

/** A change to the lock. While the lock is on, each one needs the current PIN first. */
export type LockChange = { title: string; needsNewPin: boolean; applyChange: () => unknown };

type PinOverlayProps = { change: LockChange; onClose: () => void };

export function PinOverlay({ change, onClose }: PinOverlayProps): ReactNode {
  const isLockEnabled = useSetting("lockEnabled");
  const [isChoosingPin, setIsChoosingPin] = useState(!isLockEnabled);

  function completeChange(): void {
    onClose();
    change.applyChange();
  }

  return (
    <ModalOverlay label={change.title} onDismiss={onClose}>
      <ScreenContainer>
        <TitleBar title={change.title} leaveControl="close" onLeave={onClose} />
        {isChoosingPin ? (
          <NewPinPrompt
            title={isLockEnabled ? "Choose a new PIN" : "Choose a PIN"}
            onSaved={completeChange}
          />
        ) : (
          <PinChallenge
            title="Enter your current PIN"
            onVerified={change.needsNewPin ? () => setIsChoosingPin(true) : completeChange}
            onResetAllowed={() => setIsChoosingPin(true)}
          />
        )}
      </ScreenContainer>
    </ModalOverlay>
  );
}
