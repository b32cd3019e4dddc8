/** An expected failure. `message` is for developers; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export type ProFeature = "bottleLimit" | "photos" | "documents" | "insights" | "report";

/** The change is valid, but only with Pro. The UI opens the Pro sheet and then retries. */
export class ProRequiredError extends Error {
  override name = "ProRequiredError";
  readonly feature: ProFeature;

  constructor(feature: ProFeature) {
    super(`feature ${feature} requires proUnlocked`);
    this.feature = feature;
  }
}

/** Returns the on-screen text for `error`, or `defaultMessage` if the failure was unexpected. */
export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : defaultMessage;
}
