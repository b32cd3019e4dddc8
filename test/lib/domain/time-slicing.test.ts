import { CancellationError, createTimeSlicer } from "@/lib/domain/time-slicing";

beforeEach(() => jest.useFakeTimers());

it("continues without a timer while the slice lasts", () => {
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(5);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

it("waits for a timer once the slice is used up", () => {
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(16);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(1);
});

it("rejects after an abort", async () => {
  const controller = new AbortController();
  const yieldIfDue = createTimeSlicer(controller.signal);

  controller.abort();

  await expect(yieldIfDue()).rejects.toThrow(CancellationError);
});
