import * as z from "zod";

const errorEventSchema = z.object({
  type: z.enum(["crash", "uncaughtError", "renderError", "unhandledRejection"]),
  errorName: z.string(),
  stackFrames: z.array(z.string()),
});
export type ErrorEvent = z.infer<typeof errorEventSchema>;

const timingEventSchema = z.object({
  type: z.literal("timing"),
  operation: z.enum(["catalogLoad", "commit"]),
  durationMs: z.number(),
});
export type TimedOperation = z.infer<typeof timingEventSchema>["operation"];

export const logEntrySchema = z.object({
  /** In UTC, so that it does not reveal the time zone. */
  recordedAt: z.iso.datetime(),
  appVersion: z.string(),
  /** The operating system and its version, such as "ios 18.2". */
  platform: z.string(),
  event: z.union([errorEventSchema, timingEventSchema]),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
export type DiagnosticEvent = LogEntry["event"];
