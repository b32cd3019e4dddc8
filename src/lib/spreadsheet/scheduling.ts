import type { YieldIfDue } from "@/lib/domain/time-slicing";

/** An await costs about as much as a row does, so rows are visited in batches. */
const BATCH_SIZE = 50;

/** Two frames: one for React to commit, and one for the platform to draw. */
const BUSY_STATE_DELAY_MS = 34;

/** Lets a busy state reach the screen before a call that blocks the JavaScript thread. */
export function waitForBusyState(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, BUSY_STATE_DELAY_MS));
}

/** Visits `items` a few at a time, and lets the app render in between. */
export async function forEachBatch<TItem>(
  items: readonly TItem[],
  yieldIfDue: YieldIfDue,
  visitBatch: (batch: TItem[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    visitBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
    await yieldIfDue();
  }
}

export function forEachInSlices<TItem>(
  items: readonly TItem[],
  yieldIfDue: YieldIfDue,
  visitItem: (item: TItem) => void,
): Promise<void> {
  return forEachBatch(items, yieldIfDue, (batch) => batch.forEach(visitItem));
}
