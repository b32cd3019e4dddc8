import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { useServices } from "@/contexts/services-context";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, savePin } from "@/lib/lock/pin";

import { PinPrompt } from "./PinPrompt";

type NewPinPromptProps = { title: string; onSaved: () => void };

/** Asks for a PIN twice, and stores its hash. */
export function NewPinPrompt({ title, onSaved }: NewPinPromptProps): ReactNode {
  const services = useServices();
  const [chosenPin, setChosenPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function restartEntry(reason?: string): void {
    setChosenPin(undefined);
    setErrorMessage(reason);
  }

  async function choosePin(pin: string): Promise<boolean> {
    setChosenPin(pin);
    return true;
  }

  async function confirmPin(pin: string): Promise<boolean> {
    if (pin !== chosenPin) {
      restartEntry("Those PINs didn't match. Start again.");
      return false;
    }
    try {
      await savePin(services, pin);
    } catch {
      restartEntry("Couldn't save your PIN. Try again.");
      return false;
    }
    onSaved();
    return true;
  }

  if (chosenPin === undefined) {
    return (
      <PinPrompt
        title={title}
        hint={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`}
        errorMessage={errorMessage}
        onSubmit={choosePin}
      />
    );
  }
  return (
    <PinPrompt
      title="Confirm your PIN"
      hint="Enter it once more"
      pinLength={chosenPin.length}
      onSubmit={confirmPin}
    >
      <ActionButton variant="text" label="Start again" onPress={restartEntry} />
    </PinPrompt>
  );
}
