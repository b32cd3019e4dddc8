import type { AuthenticationRequest, Biometrics, BiometricStatus } from "@/lib/services/biometrics";

/** By default, a phone with an enrolled fingerprint that it recognizes. */
export class FakeBiometrics implements Biometrics {
  status: BiometricStatus = { availability: "available", method: "fingerprint", hasPasscode: true };
  isOwnerRecognized = true;
  readonly requests: AuthenticationRequest[] = [];

  async getStatus(): Promise<BiometricStatus> {
    return { ...this.status };
  }

  async authenticateOwner(request: AuthenticationRequest): Promise<boolean> {
    this.requests.push(request);
    const { availability, hasPasscode } = this.status;
    const canPrompt = availability === "available" || (request.allowsPasscode && hasPasscode);
    return canPrompt && this.isOwnerRecognized;
  }
}
