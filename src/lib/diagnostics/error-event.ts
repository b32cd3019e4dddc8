import type { ErrorEvent } from "@/lib/schemas/diagnostics";

const MAX_STACK_FRAME_COUNT = 12;
const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** Captures the function name and "line:column". The file path can identify an installation. */
const STACK_FRAME_PATTERN = /^\s+at (?:([\w$.<> ]+) \()?.*:(\d+:\d+)\)?$/;

/** A message can span lines that look like stack frames, so it is cut off before parsing. */
function removeMessage({ stack = "", message }: Error): string {
  if (message === "") return stack;
  const messageSuffix = `: ${message}\n`;
  const messageIndex = stack.indexOf(messageSuffix);
  return messageIndex === -1 ? "" : stack.slice(messageIndex + messageSuffix.length);
}

function parseStackFrames(error: Error): string[] {
  return removeMessage(error)
    .split("\n")
    .flatMap((line) => {
      const [, functionName = "anonymous", position] = STACK_FRAME_PATTERN.exec(line) ?? [];
      return position ? [`${functionName}@${position}`] : [];
    })
    .slice(0, MAX_STACK_FRAME_COUNT);
}

/** Describes a thrown value by its class and code positions. Its message can hold bottle data. */
export function createErrorEvent(type: ErrorEvent["type"], error: unknown): ErrorEvent {
  if (!(error instanceof Error)) return { type, errorName: typeof error, stackFrames: [] };
  const errorName = ERROR_NAME_PATTERN.test(error.name) ? error.name : "Error";
  return { type, errorName, stackFrames: parseStackFrames(error) };
}
