import * as z from "zod";

import { type LogEntry, logEntrySchema } from "@/lib/schemas/diagnostics";

/** Errors and timings are bounded separately, so that routine timings never evict a crash. */
export const MAX_ERROR_COUNT = 30;
export const MAX_TIMING_COUNT = 20;

/** Synchronous, because the process can end right after a crash is recorded. */
export type LogFile = {
  /** Throws if the file is missing. */
  readText(): string;
  writeText(text: string): void;
  /** Does nothing if the file is missing. */
  delete(): void;
};

const storedLogSchema = z.object({
  entries: z.array(logEntrySchema),
  /** A crash that the next launch sends. */
  unsentCrash: logEntrySchema.optional(),
});
export type StoredLog = z.infer<typeof storedLogSchema>;

/** A missing or damaged file is an empty log. */
export function readLog(logFile: LogFile): StoredLog {
  try {
    return storedLogSchema.parse(JSON.parse(logFile.readText()));
  } catch {
    return { entries: [] };
  }
}

/** Replaces the file with `log`, or deletes it if `log` is null. */
export function writeLog(logFile: LogFile, log: StoredLog | null): void {
  try {
    if (log) logFile.writeText(JSON.stringify(log));
    else logFile.delete();
  } catch {
    // This runs inside the global error handler, where a second error would hide the first.
  }
}

/** Drops the oldest of `entries`, which are ordered newest first. */
export function limitEntries(entries: readonly LogEntry[]): LogEntry[] {
  const retainedEntries = new Set([
    ...entries.filter(({ event }) => event.type !== "timing").slice(0, MAX_ERROR_COUNT),
    ...entries.filter(({ event }) => event.type === "timing").slice(0, MAX_TIMING_COUNT),
  ]);
  return entries.filter((entry) => retainedEntries.has(entry));
}
