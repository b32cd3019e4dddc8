import type { ReactNode } from "react";

import { ListSection } from "@/components/ListSection";
import { SwitchRow } from "@/components/SwitchRow";
import { useSetting } from "@/hooks/use-catalog";
import type { BiometricStatus } from "@/lib/services/biometrics";

import { BIOMETRIC_LABELS } from "./biometric-labels";

const AVAILABILITY_FOOTNOTES: Record<BiometricStatus["availability"], string> = {
  available: "With this on, you can also choose a new PIN if you forget yours.",
  notEnrolled: "Set it up in your phone's settings first.",
  denied: "Allow it for Dunnage in your phone's settings first.",
  noHardware: "This phone has no fingerprint or face sensor.",
};

type BiometricsSectionProps = { status: BiometricStatus; onChange: (isEnabled: boolean) => void };

export function BiometricsSection({ status, onChange }: BiometricsSectionProps): ReactNode {
  const isEnabled = useSetting("biometricsEnabled");
  const { name, icon } = BIOMETRIC_LABELS[status.method];
  return (
    <ListSection footnote={AVAILABILITY_FOOTNOTES[status.availability]}>
      <SwitchRow
        icon={icon}
        title={`Unlock with ${name}`}
        value={isEnabled}
        isDisabled={!isEnabled && status.availability !== "available"}
        onChange={onChange}
      />
    </ListSection>
  );
}
