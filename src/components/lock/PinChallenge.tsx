import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { useServices } from "@/contexts/services-context";
import { usePinStatus } from "@/hooks/use-pin-status";
import { formatCount } from "@/lib/format/text";
import { verifyPin } from "@/lib/lock/pin";

import { ForgottenPinNotice } from "./ForgottenPinNotice";
import { LockNotice } from "./LockNotice";
import type { ExtraKey } from "./PinKeypad";
import { PinPrompt } from "./PinPrompt";
import { UnreadablePinNotice } from "./UnreadablePinNotice";

const CHECK_FAILED_MESSAGE = "Couldn't check your PIN. Free some space and try again.";

type PinChallengeProps = {
  title: string;
  extraKey?: ExtraKey;
  onVerified: () => void;
  /** Called when the owner has authenticated without the PIN, in order to choose a new one. */
  onResetAllowed: () => void;
};

/** Asks for the stored PIN, and handles a lockout, a forgotten PIN and an unreadable hash. */
export function PinChallenge({
  title,
  extraKey,
  onVerified,
  onResetAllowed,
}: PinChallengeProps): ReactNode {
  const services = useServices();
  const { data: status, isPending, isError, refetch } = usePinStatus();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  async function submitPin(pin: string): Promise<boolean> {
    try {
      if (await verifyPin(services, pin)) {
        onVerified();
        return true;
      }
      const attemptCount = (await refetch()).data?.remainingAttemptCount;
      setErrorMessage(
        attemptCount
          ? `Wrong PIN. ${formatCount(attemptCount, "try", "tries")} before a short wait.`
          : undefined,
      );
    } catch {
      setErrorMessage(CHECK_FAILED_MESSAGE);
    }
    return false;
  }

  const forgottenPinButton = (
    <ActionButton variant="text" label="Forgot your PIN?" onPress={() => setIsPinForgotten(true)} />
  );

  if (isPinForgotten) {
    return (
      <ForgottenPinNotice onResetAllowed={onResetAllowed} onBack={() => setIsPinForgotten(false)} />
    );
  }
  if (isPending) return null;
  if (isError) {
    return (
      <LockNotice
        icon="lock-alert-outline"
        title="Couldn't check your PIN"
        message="Your phone's secure storage didn't answer. Your collection is safe. If this keeps happening, restart the phone."
      >
        <ActionButton label="Try again" onPress={refetch} />
        {forgottenPinButton}
      </LockNotice>
    );
  }
  if (status === null) return <UnreadablePinNotice onResetAllowed={onResetAllowed} />;

  const isLockedOut = status.lockoutSeconds > 0;
  const countdown = `Try again in ${formatCount(status.lockoutSeconds, "second")}`;
  return (
    <PinPrompt
      title={isLockedOut ? "Too many wrong PINs" : title}
      hint={isLockedOut ? countdown : undefined}
      errorMessage={errorMessage}
      pinLength={status.pinLength}
      isDisabled={isLockedOut}
      extraKey={extraKey}
      onSubmit={submitPin}
    >
      {forgottenPinButton}
    </PinPrompt>
  );
}
