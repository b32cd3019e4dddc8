import type { DiagnosticEvent, LogEntry } from "@/lib/schemas/diagnostics";

/** Receives crash and performance events. No method throws. */
export type Monitor = {
  /** Whether recorded events also leave the phone. */
  readonly hasEndpoint: boolean;
  /** Until the first call of `setEnabled`, an event is only held in memory. */
  record(event: DiagnosticEvent): void;
  /** False also deletes everything that was recorded. */
  setEnabled(isEnabled: boolean): void;
  /** Returns the log, newest first. */
  getEntries(): readonly LogEntry[];
  /** Calls `listener` after each change to the log. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};
