import { useEffect, useMemo, useRef, useState } from "react";

/** A prompt on screen. `resolve` closes it and settles the promise of its caller. */
export type PendingPrompt<TRequest> = TRequest & { resolve: (isAccepted: boolean) => void };

type PendingPromptActions<TRequest> = {
  /** Resolves to the user's answer. A prompt that is still open is cancelled first. */
  openPrompt: (request: TRequest) => Promise<boolean>;
  cancelPrompt: () => void;
};

/** Holds at most one open prompt. The actions keep their identity across renders. */
export function usePendingPrompt<TRequest>(): [
  PendingPrompt<TRequest> | undefined,
  PendingPromptActions<TRequest>,
] {
  const [pendingPrompt, setPendingPrompt] = useState<PendingPrompt<TRequest>>();
  const latestPromptRef = useRef<PendingPrompt<TRequest>>(undefined);

  const actions = useMemo(() => {
    function cancelPrompt(): void {
      latestPromptRef.current?.resolve(false);
    }

    function openPrompt(request: TRequest): Promise<boolean> {
      cancelPrompt();
      return new Promise((resolvePromise) => {
        const prompt: PendingPrompt<TRequest> = {
          ...request,
          resolve: (isAccepted) => {
            setPendingPrompt((current) => (current === prompt ? undefined : current));
            resolvePromise(isAccepted);
          },
        };
        latestPromptRef.current = prompt;
        setPendingPrompt(prompt);
      });
    }

    return { openPrompt, cancelPrompt };
  }, []);

  // A caller that awaits an answer must get one, so that it can release what it holds.
  useEffect(() => () => actions.cancelPrompt(), [actions]);

  return [pendingPrompt, actions];
}
