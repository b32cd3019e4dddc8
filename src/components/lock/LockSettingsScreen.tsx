import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { StackScreen } from "@/components/navigation/StackScreen";
import { NoticeBanner } from "@/components/NoticeBanner";
import { usePrompts } from "@/contexts/prompt-context";
import { useBiometricStatus } from "@/hooks/use-biometric-status";
import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useOwnerAuthentication } from "@/hooks/use-owner-authentication";
import { updateSettings } from "@/lib/domain/settings";

import { BIOMETRIC_LABELS } from "./biometric-labels";
import { BiometricsSection } from "./BiometricsSection";
import { LockSummary } from "./LockSummary";
import { type LockChange, PinOverlay } from "./PinOverlay";

const CONFIRMATION_REQUEST = { promptMessage: "Confirm it's you", allowsPasscode: false };

export function LockSettingsScreen(): ReactNode {
  const isLockEnabled = useSetting("lockEnabled");
  const biometricStatus = useBiometricStatus();
  const commitChange = useCommitChange();
  const { showToast, requestConfirmation } = usePrompts();
  const [pendingChange, setPendingChange] = useState<LockChange>();
  const enableBiometrics = useOwnerAuthentication(CONFIRMATION_REQUEST, () =>
    commitChange(updateSettings({ biometricsEnabled: true })),
  );

  async function enableLock(): Promise<void> {
    const catalog = await commitChange(updateSettings({ lockEnabled: true }));
    if (!catalog || biometricStatus?.availability !== "available") return;
    const { name } = BIOMETRIC_LABELS[biometricStatus.method];
    const isConfirmed = await requestConfirmation({
      title: `Unlock with ${name} too?`,
      message: "It's quicker, and it lets you back in if you forget your PIN.",
      confirmLabel: `Use ${name}`,
      cancelLabel: "Not now",
    });
    if (isConfirmed) await enableBiometrics();
  }

  const changes = {
    enableLock: { title: "Set a PIN", needsNewPin: true, applyChange: enableLock },
    enableBiometrics: { title: "Lock", needsNewPin: false, applyChange: enableBiometrics },
    changePin: {
      title: "Change PIN",
      needsNewPin: true,
      applyChange: () => showToast({ message: "PIN changed" }),
    },
    disableLock: {
      title: "Remove PIN",
      needsNewPin: false,
      // useAppLock deletes the hash once this is stored.
      applyChange: () =>
        commitChange(updateSettings({ lockEnabled: false, biometricsEnabled: false })),
    },
  } satisfies Record<string, LockChange>;

  function setBiometricsEnabled(isEnabled: boolean): void {
    // Biometrics can reset the PIN, so switching them on needs the PIN.
    if (isEnabled) setPendingChange(changes.enableBiometrics);
    else void commitChange(updateSettings({ biometricsEnabled: false }));
  }

  return (
    <StackScreen
      title="Lock"
      footer={
        !isLockEnabled && (
          <ActionButton label="Set a PIN" onPress={() => setPendingChange(changes.enableLock)} />
        )
      }
    >
      <LockSummary isEnabled={isLockEnabled} />
      {isLockEnabled && biometricStatus && (
        <BiometricsSection status={biometricStatus} onChange={setBiometricsEnabled} />
      )}
      {isLockEnabled ? (
        <ListSection>
          <ListRow
            icon="form-textbox-password"
            title="Change PIN"
            onPress={() => setPendingChange(changes.changePin)}
          />
          <ListRow
            icon="lock-open-variant-outline"
            title="Remove PIN"
            isDestructive
            onPress={() => setPendingChange(changes.disableLock)}
          />
        </ListSection>
      ) : (
        <NoticeBanner
          kind="info"
          title="Keep a recent backup"
          message="If you forget your PIN and can't use your face or fingerprint, the only way back in is to clear the app's data and restore a backup."
          action={{ label: "Open Backup and restore", onPress: () => router.navigate("/backup") }}
        />
      )}
      {pendingChange && (
        <PinOverlay change={pendingChange} onClose={() => setPendingChange(undefined)} />
      )}
    </StackScreen>
  );
}
