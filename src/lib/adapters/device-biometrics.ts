import type { Biometrics } from "@/lib/services/biometrics";

// TODO: implement.
export function createDeviceBiometrics(): Biometrics {
  return {};
}
