const LOCK_TIMEOUT_MS = 60_000;

/** A negative duration means that the clock was set back, so the real duration is unknown. */
export function hasLockTimeoutElapsed(backgroundedAt: Date, now: Date): boolean {
  const durationMs = now.getTime() - backgroundedAt.getTime();
  return durationMs < 0 || durationMs >= LOCK_TIMEOUT_MS;
}
