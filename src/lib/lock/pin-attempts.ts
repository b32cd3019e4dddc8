import * as z from "zod";

import type { SecureStore } from "@/lib/services/secure-store";

import { readSecureRecord } from "./secure-record";

const ATTEMPTS_KEY = "lock.attempts";
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;

const attemptsSchema = z.object({ failureCount: z.int().min(0), lastFailureTimeMs: z.number() });
type Attempts = z.infer<typeof attemptsSchema>;

export type AttemptStatus = {
  /** The wrong PINs left before a lockout. At 0, each further wrong PIN starts another. */
  remainingAttemptCount: number;
  /** The time until a PIN is accepted again, rounded up; 0 outside a lockout. */
  lockoutSeconds: number;
};

async function readAttempts(secureStore: SecureStore): Promise<Attempts> {
  const attempts = await readSecureRecord(secureStore, ATTEMPTS_KEY, attemptsSchema);
  return attempts ?? { failureCount: 0, lastFailureTimeMs: 0 };
}

function writeAttempts(secureStore: SecureStore, failureCount: number, now: Date): Promise<void> {
  const attempts: Attempts = { failureCount, lastFailureTimeMs: now.getTime() };
  return secureStore.setItem(ATTEMPTS_KEY, JSON.stringify(attempts));
}

export async function getAttemptStatus(
  secureStore: SecureStore,
  now: Date,
): Promise<AttemptStatus> {
  const { failureCount, lastFailureTimeMs } = await readAttempts(secureStore);
  if (failureCount < MAX_FAILURE_COUNT) {
    return { remainingAttemptCount: MAX_FAILURE_COUNT - failureCount, lockoutSeconds: 0 };
  }

  let elapsedMs = now.getTime() - lastFailureTimeMs;
  if (elapsedMs < 0) {
    // The clock was set back. The lockout restarts, rather than lasting until the clock catches up.
    await writeAttempts(secureStore, failureCount, now);
    elapsedMs = 0;
  }
  const remainingMs = Math.max(0, LOCKOUT_DURATION_MS - elapsedMs);
  return { remainingAttemptCount: 0, lockoutSeconds: Math.ceil(remainingMs / 1000) };
}

export async function incrementFailureCount(secureStore: SecureStore, now: Date): Promise<void> {
  const { failureCount } = await readAttempts(secureStore);
  await writeAttempts(secureStore, failureCount + 1, now);
}

export function resetFailureCount(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(ATTEMPTS_KEY);
}
