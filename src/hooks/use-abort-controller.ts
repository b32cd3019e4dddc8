import { useEffect, useRef } from "react";

type AbortActions = {
  /** Returns the signal for a new operation. */
  createSignal: () => AbortSignal;
  abortOperation: () => void;
};

/** Manages the signal of one operation at a time, and aborts it when the caller unmounts. */
export function useAbortController(): AbortActions {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal: () => {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortOperation: () => controllerRef.current?.abort(),
  };
}
