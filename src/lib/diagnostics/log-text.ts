import { format } from "date-fns/format";

import { formatInteger } from "@/lib/format/text";
import type {
  DiagnosticEvent,
  ErrorEvent,
  LogEntry,
  TimedOperation,
} from "@/lib/schemas/diagnostics";

const EVENT_TITLES: Record<ErrorEvent["type"] | TimedOperation, string> = {
  crash: "The app crashed",
  uncaughtError: "Unexpected error",
  renderError: "A screen failed to open",
  unhandledRejection: "A task failed",
  catalogLoad: "Collection loaded",
  commit: "Slow save",
};

export function getEventTitle(event: DiagnosticEvent): string {
  return EVENT_TITLES[event.type === "timing" ? event.operation : event.type];
}

/** Returns the duration of a timing, or the class of an error. */
export function getEventSummary(event: DiagnosticEvent): string {
  return event.type === "timing" ? `${formatInteger(event.durationMs)} ms` : event.errorName;
}

export function getStackFrames(event: DiagnosticEvent): readonly string[] {
  return event.type === "timing" ? [] : event.stackFrames;
}

/** Formats as "9 Jan, 18:05" in the local time zone. */
export function formatEntryTime({ recordedAt }: LogEntry): string {
  return format(new Date(recordedAt), "d MMM, HH:mm");
}

/** Returns the text of the file that the user shares. It holds every field of every entry. */
export function formatLog(entries: readonly LogEntry[]): string {
  const paragraphs = entries.map(({ recordedAt, appVersion, platform, event }) =>
    [
      `${recordedAt} Dunnage ${appVersion}, ${platform}`,
      `${getEventTitle(event)}: ${getEventSummary(event)}`,
      ...getStackFrames(event).map((frame) => `  ${frame}`),
    ].join("\n"),
  );
  return `${paragraphs.join("\n\n")}\n`;
}
