import type { TimedOperation } from "@/lib/schemas/diagnostics";
import type { Services } from "@/lib/services/services";

/** A faster operation is not recorded, so an ordinary commit costs no write to the log. */
const MIN_RECORDED_DURATIONS_MS: Record<TimedOperation, number> = { catalogLoad: 0, commit: 250 };

/** Runs `task`, and records its duration if it succeeds. */
export async function recordDuration<TResult>(
  { monitor, getCurrentTime }: Pick<Services, "monitor" | "getCurrentTime">,
  operation: TimedOperation,
  task: () => Promise<TResult>,
): Promise<TResult> {
  const startTimeMs = getCurrentTime().getTime();
  const result = await task();
  const durationMs = getCurrentTime().getTime() - startTimeMs;
  if (durationMs >= MIN_RECORDED_DURATIONS_MS[operation]) {
    monitor.record({ type: "timing", operation, durationMs });
  }
  return result;
}
