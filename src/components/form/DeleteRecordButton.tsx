import type { ReactNode } from "react";

import { IconActionButton } from "@/components/IconActionButton";
import { type Confirmation, usePrompts } from "@/contexts/prompt-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import type { EditorForm, FormValues } from "@/hooks/use-editor-form";
import type { CatalogChange } from "@/lib/domain/catalog-change";

type DeleteRecordButtonProps<TValues extends FormValues> = {
  form: EditorForm<TValues>;
  label: string;
  confirmation: Confirmation;
  change: CatalogChange;
};

/** A title bar button that asks, commits the deletion `change`, and closes the editor. */
export function DeleteRecordButton<TValues extends FormValues>({
  form,
  label,
  confirmation,
  change,
}: DeleteRecordButtonProps<TValues>): ReactNode {
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();

  async function requestDeletion(): Promise<void> {
    if (!(await requestConfirmation(confirmation))) return;
    await form.completeWithAction(() => commitChange(change));
  }

  return <IconActionButton icon="trash-can-outline" label={label} onPress={requestDeletion} />;
}
