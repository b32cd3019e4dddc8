import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { useEnabledBiometricMethod } from "@/hooks/use-biometric-status";
import { useSetting } from "@/hooks/use-catalog";

import { BIOMETRIC_LABELS } from "./biometric-labels";

export function LockRow(): ReactNode {
  const isLockEnabled = useSetting("lockEnabled");
  const method = useEnabledBiometricMethod();
  const unlockMethods = method ? `PIN and ${BIOMETRIC_LABELS[method].name}` : "PIN";
  return (
    <ListRow
      icon="lock-outline"
      title="Lock"
      description={isLockEnabled ? unlockMethods : "Off"}
      onPress={() => router.navigate("/lock")}
    />
  );
}
