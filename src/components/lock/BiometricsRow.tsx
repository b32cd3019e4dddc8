import type { ReactNode } from "react";

import { SwitchRow } from "@/components/SwitchRow";
import { useSetting } from "@/hooks/use-catalog";
import type { BiometricStatus } from "@/lib/services/biometrics";

import { BIOMETRIC_LABELS } from "./biometric-labels";

const AVAILABILITY_DESCRIPTIONS: Record<BiometricStatus["availability"], string> = {
  available: "Also resets a forgotten PIN",
  notEnrolled: "Set it up in your phone's settings first",
  denied: "Allow it for Dunnage in your phone's settings",
  noHardware: "This phone has no fingerprint or face sensor",
};

type BiometricsRowProps = { status: BiometricStatus; onChange: (isEnabled: boolean) => void };

export function BiometricsRow({ status, onChange }: BiometricsRowProps): ReactNode {
  const isEnabled = useSetting("biometricsEnabled");
  const { name, icon } = BIOMETRIC_LABELS[status.method];
  return (
    <SwitchRow
      icon={icon}
      title={`Unlock with ${name}`}
      description={AVAILABILITY_DESCRIPTIONS[status.availability]}
      value={isEnabled}
      isDisabled={!isEnabled && status.availability !== "available"}
      onChange={onChange}
    />
  );
}
