import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useEnabledBiometricMethod } from "@/hooks/use-biometric-status";
import { useOwnerAuthentication } from "@/hooks/use-owner-authentication";

import { BIOMETRIC_LABELS } from "./biometric-labels";
import { LockNotice } from "./LockNotice";
import { ResetInstructions } from "./ResetInstructions";

/** Someone who holds the unlocked phone may know its passcode, so only biometrics count. */
const RESET_REQUEST = { promptMessage: "Reset your Dunnage PIN", allowsPasscode: false };

type ForgottenPinNoticeProps = { onResetAllowed: () => void; onBack: () => void };

export function ForgottenPinNotice({ onResetAllowed, onBack }: ForgottenPinNoticeProps): ReactNode {
  const method = useEnabledBiometricMethod();
  const authenticateOwner = useOwnerAuthentication(RESET_REQUEST, onResetAllowed);
  const labels = method && BIOMETRIC_LABELS[method];
  useAndroidBack(onBack);

  return (
    <LockNotice
      icon="lock-reset"
      title="Forgot your PIN?"
      message={
        labels
          ? "Confirm it's you, then choose a new PIN. Your collection stays as it is."
          : "Dunnage has no account, so nobody can reset it for you. The only way back in is to clear the app's data and restore a backup."
      }
    >
      {labels ? (
        <ActionButton icon={labels.icon} label={`Use ${labels.name}`} onPress={authenticateOwner} />
      ) : (
        <ResetInstructions />
      )}
      <ActionButton variant="text" label="Try my PIN again" onPress={onBack} />
    </LockNotice>
  );
}
