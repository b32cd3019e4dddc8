import type * as z from "zod";

import { BYTES_PER_MEGABYTE } from "@/lib/constants/limits";
import type { FileStore } from "@/lib/services/file-store";

/** Covers zip headers and file system overhead, and leaves room for the next commit. */
const FREE_SPACE_MARGIN_BYTES = 20 * BYTES_PER_MEGABYTE;

export type RefusalReason =
  "damaged" | "newerFormat" | "tooManyBottles" | "spreadsheet" | "notBackup";

/** The content of a file rules out restoring it. A failure to read or write is a plain Error. */
export class InvalidBackupError extends Error {
  override name = "InvalidBackupError";
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export class InsufficientSpaceError extends Error {
  override name = "InsufficientSpaceError";
  readonly missingBytes: number;

  constructor(requiredBytes: number, availableBytes: number) {
    super(`requiredBytes ${requiredBytes} and a margin exceed availableBytes ${availableBytes}`);
    this.missingBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES - availableBytes;
  }
}

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const availableBytes = await fileStore.getAvailableBytes();
  if (requiredBytes + FREE_SPACE_MARGIN_BYTES > availableBytes) {
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
  }
}

/** Refuses the backup as damaged unless `condition` holds. */
export function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw new InvalidBackupError("damaged", message);
}

/** Parses and validates JSON, and refuses the backup as damaged if either step fails. */
export function parseBackupJson<TValue>(text: string, schema: z.ZodType<TValue>): TValue {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new InvalidBackupError("damaged", "text must be JSON that matches its schema", { cause });
  }
}
