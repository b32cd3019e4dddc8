import type { IconName } from "@/components/Icon";
import type { BiometricMethod } from "@/lib/services/biometrics";

/** Each name is written as it appears inside a sentence. */
export const BIOMETRIC_LABELS: Record<BiometricMethod, { name: string; icon: IconName }> = {
  faceId: { name: "Face ID", icon: "face-recognition" },
  touchId: { name: "Touch ID", icon: "fingerprint" },
  fingerprint: { name: "fingerprint", icon: "fingerprint" },
  generic: { name: "biometrics", icon: "fingerprint" },
};
