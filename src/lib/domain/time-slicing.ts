/** Leaves the rest of a 16 ms frame for rendering and touches. */
const SLICE_DURATION_MS = 12;

export class CancellationError extends Error {
  override name = "CancellationError";

  constructor() {
    super("the task was cancelled through its signal");
  }
}

/** Lets the app render. It uses setTimeout, because React Native's setImmediate is a microtask. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields if the current slice is used up. Rejects with CancellationError after an abort. */
export type YieldIfDue = () => Promise<void>;

/** Returns the function that a long task awaits between its steps, to keep the app responsive. */
export function createTimeSlicer(signal?: AbortSignal): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new CancellationError();
  };
}
