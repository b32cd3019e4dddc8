import { useEffect, useState } from "react";

export type AsyncTask<TResult> = (signal: AbortSignal) => Promise<TResult>;

type Outcome<TResult> = { task: AsyncTask<TResult>; result?: TResult; hasFailed: boolean };

export type AsyncResult<TResult> = {
  /** While `isPending`, this is the result of the previous task. */
  result: TResult | undefined;
  isPending: boolean;
  hasFailed: boolean;
};

/**
 * Runs `task`, and aborts it when a new one replaces it. It serves computations whose inputs are too
 * large for a query key, which TanStack Query serializes on every render.
 */
export function useAsyncResult<TResult>(task: AsyncTask<TResult>): AsyncResult<TResult> {
  const [outcome, setOutcome] = useState<Outcome<TResult>>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    task(signal).then(
      (result) => !signal.aborted && setOutcome({ task, result, hasFailed: false }),
      () => !signal.aborted && setOutcome({ task, hasFailed: true }),
    );
    return () => controller.abort();
  }, [task]);

  const isPending = outcome?.task !== task;
  return { result: outcome?.result, isPending, hasFailed: !isPending && outcome.hasFailed };
}
