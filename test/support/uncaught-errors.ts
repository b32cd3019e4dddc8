/** Stands in for React Native's handler, which ends the process after a fatal error. */
export const defaultErrorHandler = jest.fn();

beforeEach(() => {
  defaultErrorHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

/** Reports `error` as the runtime does when nothing catches it. */
export function reportUncaughtError(error: Error, { isFatal }: { isFatal: boolean }) {
  ErrorUtils.getGlobalHandler()(error, isFatal);
}
