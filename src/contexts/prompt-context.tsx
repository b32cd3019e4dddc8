import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";

import type { ProFeature } from "@/lib/domain/errors";

import { type PendingPrompt, usePendingPrompt } from "./use-pending-prompt";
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

type PromptActions = {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Opens the dialog. Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  cancelConfirmation: () => void;
  /** Opens the Pro sheet, worded for `feature`. Resolves to whether Pro is now unlocked. */
  requestPro: (feature?: ProFeature) => Promise<boolean>;
};

type VisiblePrompts = {
  toast?: Toast;
  confirmation?: PendingPrompt<Confirmation>;
  proRequest?: PendingPrompt<{ feature?: ProFeature }>;
};

const PromptActionsContext = createContext<PromptActions | null>(null);
const VisiblePromptsContext = createContext<VisiblePrompts | null>(null);

/** Holds the app's one toast, one confirmation dialog and one Pro sheet. */
export function PromptProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const [confirmation, confirmationActions] = usePendingPrompt<Confirmation>();
  const [proRequest, proActions] = usePendingPrompt<{ feature?: ProFeature }>();

  const actions = useMemo<PromptActions>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(undefined),
      requestConfirmation: confirmationActions.openPrompt,
      cancelConfirmation: confirmationActions.cancelPrompt,
      requestPro: (feature) => proActions.openPrompt({ feature }),
    }),
    [confirmationActions, proActions],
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
