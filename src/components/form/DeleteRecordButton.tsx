import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { IconActionButton } from "@/components/IconActionButton";
import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import type { EditorForm, FormValues } from "@/hooks/use-editor-form";
import type { CatalogChange } from "@/lib/domain/catalog-change";

type DeleteRecordButtonProps<TValues extends FormValues> = {
  form: EditorForm<TValues>;
  label: string;
  /** "icon" suits a title bar, and "text" the end of a sheet. */
  variant: "icon" | "text";
  confirmation: Pick<Confirmation, "title" | "message">;
  change: CatalogChange;
};

/** Asks, commits the deletion `change`, and closes the editor. */
export function DeleteRecordButton<TValues extends FormValues>({
  form,
  label,
  variant,
  confirmation,
  change,
}: DeleteRecordButtonProps<TValues>): ReactNode {
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await form.completeWithAction(() => commitChange(change));
  }

  return variant === "icon" ? (
    <IconActionButton icon="trash-can-outline" label={label} onPress={requestDeletion} />
  ) : (
    <ActionButton variant="destructiveText" label={label} onPress={requestDeletion} />
  );
}
