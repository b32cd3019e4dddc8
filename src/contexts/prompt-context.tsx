import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";

import type { ProFeature } from "@/lib/domain/errors";

import { useRequiredContext } from "./use-required-context";

export type Toast = {
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
};

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** A prompt on screen. `resolve` closes it and settles the promise of its caller. */
type Pending<TRequest> = TRequest & { resolve: (isAccepted: boolean) => void };

type PromptActions = {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Opens the dialog. Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Opens the Pro sheet, worded for `feature`. Resolves to whether Pro is now unlocked. */
  requestPro: (feature?: ProFeature) => Promise<boolean>;
};

type VisiblePrompts = {
  toast?: Toast;
  confirmation?: Pending<Confirmation>;
  proRequest?: Pending<{ feature?: ProFeature }>;
};

const PromptActionsContext = createContext<PromptActions | null>(null);
const VisiblePromptsContext = createContext<VisiblePrompts | null>(null);

async function showPrompt<TRequest>(
  request: TRequest,
  setPending: (pending: Pending<TRequest> | undefined) => void,
): Promise<boolean> {
  const isAccepted = await new Promise<boolean>((resolve) => setPending({ ...request, resolve }));
  setPending(undefined);
  return isAccepted;
}

/** Holds the app's one toast, one confirmation dialog and one Pro sheet. */
export function PromptProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const [confirmation, setConfirmation] = useState<VisiblePrompts["confirmation"]>();
  const [proRequest, setProRequest] = useState<VisiblePrompts["proRequest"]>();

  const actions = useMemo<PromptActions>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(undefined),
      requestConfirmation: (request) => showPrompt(request, setConfirmation),
      requestPro: (feature) => showPrompt({ feature }, setProRequest),
    }),
    [],
  );

  return (
    <PromptActionsContext value={actions}>
      <VisiblePromptsContext value={{ toast, confirmation, proRequest }}>
        {children}
      </VisiblePromptsContext>
    </PromptActionsContext>
  );
}

export function usePrompts(): PromptActions {
  return useRequiredContext(PromptActionsContext, "PromptActionsContext");
}

export function useVisiblePrompts(): VisiblePrompts {
  return useRequiredContext(VisiblePromptsContext, "VisiblePromptsContext");
}
