import * as z from "zod";

import type { CryptoProvider } from "@/lib/services/crypto-provider";
import type { SecureStore } from "@/lib/services/secure-store";
import type { Services } from "@/lib/services/services";

import {
  type AttemptStatus,
  getAttemptStatus,
  incrementFailureCount,
  resetFailureCount,
} from "./pin-attempts";
import { readSecureRecord } from "./secure-record";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const PIN_KEY = "lock.pin";

const SALT_BYTE_COUNT = 16;

const pinSchema = z.string().regex(/^\d+$/).min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH);

const pinRecordSchema = z.object({
  pinLength: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
  salt: z.base64(),
  hash: z.hash("sha256", { enc: "base64" }),
});

type PinServices = Pick<Services, "secureStore" | "cryptoProvider" | "getCurrentTime">;

export type PinStatus = AttemptStatus & { pinLength: number };

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

async function hashPin(cryptoProvider: CryptoProvider, pin: string, salt: string): Promise<string> {
  return encodeBase64(await cryptoProvider.digestSha256(new TextEncoder().encode(salt + pin)));
}

/** Replaces the stored PIN hash, and ends any lockout. */
export async function savePin(services: PinServices, pin: string): Promise<void> {
  if (!pinSchema.safeParse(pin).success) {
    throw new Error(`pin must consist of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  }
  const { secureStore, cryptoProvider } = services;
  const salt = encodeBase64(await cryptoProvider.getRandomBytes(SALT_BYTE_COUNT));
  const hash = await hashPin(cryptoProvider, pin, salt);
  // The hash is written last, so a rejection always means that the previous PIN still applies.
  await resetFailureCount(secureStore);
  await secureStore.setItem(PIN_KEY, JSON.stringify({ pinLength: pin.length, salt, hash }));
}

export async function deletePin(secureStore: SecureStore): Promise<void> {
  await secureStore.deleteItem(PIN_KEY);
  await resetFailureCount(secureStore);
}

/** Resolves to null if the PIN hash is missing or unreadable. */
export async function getPinStatus(services: PinServices): Promise<PinStatus | null> {
  const { secureStore, getCurrentTime } = services;
  const record = await readSecureRecord(secureStore, PIN_KEY, pinRecordSchema);
  if (!record) return null;
  const attemptStatus = await getAttemptStatus(secureStore, getCurrentTime());
  return { ...attemptStatus, pinLength: record.pinLength };
}

/** Resolves to whether `pin` is accepted. During a lockout, no PIN is. */
export async function verifyPin(services: PinServices, pin: string): Promise<boolean> {
  const { secureStore, cryptoProvider, getCurrentTime } = services;
  const record = await readSecureRecord(secureStore, PIN_KEY, pinRecordSchema);
  const { lockoutSeconds } = await getAttemptStatus(secureStore, getCurrentTime());
  if (!record || lockoutSeconds > 0) return false;

  // The attempt is stored first, so neither closing the app nor a failed write gives a free guess.
  await incrementFailureCount(secureStore, getCurrentTime());
  const isMatch = (await hashPin(cryptoProvider, pin, record.salt)) === record.hash;
  if (isMatch) await resetFailureCount(secureStore);
  return isMatch;
}
