import type * as z from "zod";

import type { SecureStore } from "@/lib/services/secure-store";

/** Resolves to null if the item is missing or malformed. Rejects if the store itself fails. */
export async function readSecureRecord<TRecord>(
  secureStore: SecureStore,
  key: string,
  schema: z.ZodType<TRecord>,
): Promise<TRecord | null> {
  const text = await secureStore.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
