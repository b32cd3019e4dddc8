import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useAndroidBack } from "@/hooks/use-android-back";
import { useEnabledBiometricMethod } from "@/hooks/use-biometric-status";
import { useOwnerAuthentication } from "@/hooks/use-owner-authentication";

import { BIOMETRIC_LABELS } from "./biometric-labels";
import { NewPinPrompt } from "./NewPinPrompt";
import { PinChallenge } from "./PinChallenge";

const UNLOCK_REQUEST = { promptMessage: "Unlock Dunnage", allowsPasscode: false };

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const [isResettingPin, setIsResettingPin] = useState(false);
  const method = useEnabledBiometricMethod();
  const unlockWithBiometrics = useOwnerAuthentication(UNLOCK_REQUEST, onUnlock);
  const hasPrompted = useRef(false);

  // Back must not reach the navigator beneath.
  useAndroidBack(() => undefined);

  // The keyboard draws above the lock, and a field beneath it can take focus at any time.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) void unlockWithBiometrics();
    hasPrompted.current = true;
  });

  useEffect(() => {
    if (method) promptOnce();
  }, [method]);

  if (isResettingPin) return <NewPinPrompt title="Choose a new PIN" onSaved={onUnlock} />;
  return (
    <PinChallenge
      title="Enter your PIN"
      extraKey={
        method && {
          icon: BIOMETRIC_LABELS[method].icon,
          label: `Unlock with ${BIOMETRIC_LABELS[method].name}`,
          onPress: unlockWithBiometrics,
        }
      }
      onVerified={onUnlock}
      onResetAllowed={() => setIsResettingPin(true)}
    />
  );
}
