/** Chromium drops a tap during a fling, and a row ignores one until it has closed. */
export const SWIPE_SETTLE_MS = 1000;
