import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { TransferOptions, TransferProgress } from "@/lib/backup/entry-tracker";
import { CancellationError } from "@/lib/domain/time-slicing";

/** The state and controls of a backup or a restore. */
export type Transfer<TResult> = {
  isRunning: boolean;
  /** Undefined until the first bytes of the running transfer are copied. */
  progress?: TransferProgress;
  result?: TResult;
  /** The failure of the last run. A cancellation is not one. */
  error: Error | null;
  /** Does nothing while a transfer is running. */
  startTransfer: () => void;
  cancelTransfer: () => void;
};

type TransferCallbacks<TResult> = {
  runTransfer: (options: TransferOptions) => Promise<TResult>;
  onSuccess: (result: TResult) => void;
  onFailure?: (error: Error) => void;
};

/** Runs one transfer at a time, and cancels it when the caller unmounts. */
export function useTransfer<TResult>({
  runTransfer,
  onSuccess,
  onFailure,
}: TransferCallbacks<TResult>): Transfer<TResult> {
  const [progress, setProgress] = useState<TransferProgress>();
  const controllerRef = useRef<AbortController>(null);

  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (signal: AbortSignal) => runTransfer({ signal, onProgress: setProgress }),
    onSuccess: (result) => onSuccess(result),
    onError: (failure) => {
      if (!(failure instanceof CancellationError)) onFailure?.(failure);
    },
    onSettled: () => {
      controllerRef.current = null;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: isPending,
    progress: isPending ? progress : undefined,
    result: data,
    error: error instanceof CancellationError ? null : error,
    startTransfer: () => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setProgress(undefined);
      mutate(controllerRef.current.signal);
    },
    cancelTransfer: () => controllerRef.current?.abort(),
  };
}
