import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { useBiometricStatus } from "@/hooks/use-biometric-status";
import { useOwnerAuthentication } from "@/hooks/use-owner-authentication";

import { LockNotice } from "./LockNotice";
import { ResetInstructions } from "./ResetInstructions";

const RESET_REQUEST = { promptMessage: "Set a new Dunnage PIN", allowsPasscode: true };

/** Shown when the lock is on and its hash is lost. No PIN can match, so the phone's lock decides. */
export function UnreadablePinNotice({ onResetAllowed }: { onResetAllowed: () => void }): ReactNode {
  // Enrolled biometrics imply a passcode on both platforms.
  const hasPasscode = useBiometricStatus()?.hasPasscode ?? true;
  const authenticateOwner = useOwnerAuthentication(RESET_REQUEST, onResetAllowed);

  return (
    <LockNotice
      icon="lock-alert-outline"
      title="Your PIN can't be read"
      message={
        hasPasscode
          ? "Your collection is safe. Confirm it's you the way you unlock your phone, then choose a new PIN."
          : "This phone has no screen lock to confirm it's you. Set one in its settings and come back, or clear the app's data and restore a backup."
      }
    >
      {hasPasscode ? (
        <ActionButton label="Confirm it's me" onPress={authenticateOwner} />
      ) : (
        <ResetInstructions />
      )}
    </LockNotice>
  );
}
