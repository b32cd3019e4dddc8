/** "generic" is a phone with no sensor, or with several, because it does not say which is enrolled. */
export type BiometricMethod = "faceId" | "touchId" | "fingerprint" | "generic";

export type BiometricStatus = {
  /** "denied" means that the user refused the Face ID permission. */
  availability: "available" | "notEnrolled" | "denied" | "noHardware";
  method: BiometricMethod;
  /** Whether the phone itself has a passcode, pattern or password. */
  hasPasscode: boolean;
};

export type AuthenticationRequest = {
  promptMessage: string;
  /** Whether the phone's own passcode is accepted in place of biometrics. */
  allowsPasscode: boolean;
};

export type Biometrics = {
  getStatus(): Promise<BiometricStatus>;
  /** Shows the system prompt. Resolves to false for a cancel, a mismatch or a lockout. */
  authenticateOwner(request: AuthenticationRequest): Promise<boolean>;
};
