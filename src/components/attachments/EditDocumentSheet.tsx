import type { ReactNode } from "react";

import { ActionButton } from "@/components/ActionButton";
import { FormSheet } from "@/components/form/FormSheet";
import { usePrompts } from "@/contexts/prompt-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { deleteDocument, editDocument } from "@/lib/domain/documents";
import { createDocumentFormSchema } from "@/lib/fields/document-form";
import type { BottleDocument } from "@/lib/schemas/bottle-records";

import { DocumentFields } from "./DocumentFields";

type EditDocumentSheetProps = { bottleId: string; document: BottleDocument; onClose: () => void };

export function EditDocumentSheet({
  bottleId,
  document: { id, kind, title },
  onClose,
}: EditDocumentSheetProps): ReactNode {
  const commitChange = useCommitChange();
  const { requestConfirmation } = usePrompts();
  const form = useEditorForm({
    initialValues: { kind, title },
    createSchema: createDocumentFormSchema,
    onSave: (details) => commitChange(editDocument(bottleId, id, details)),
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this document?",
      message: `${title} will be removed from Dunnage. This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed)
      await form.completeWithAction(() => commitChange(deleteDocument(bottleId, id)));
  }

  return (
    <FormSheet form={form} title="Edit document" submitLabel="Save document" onClose={onClose}>
      <DocumentFields form={form} />
      <ActionButton variant="destructiveText" label="Delete document" onPress={requestDeletion} />
    </FormSheet>
  );
}
