import type { ReactNode } from "react";

import { DeleteRecordButton } from "@/components/form/DeleteRecordButton";
import { FormSheet } from "@/components/form/FormSheet";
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

  const form = useEditorForm({
    initialValues: { kind, title },
    createSchema: createDocumentFormSchema,
    onSave: (details) => commitChange(editDocument(bottleId, id, details)),
  });

  return (
    <FormSheet form={form} title="Edit document" submitLabel="Save document" onClose={onClose}>
      <DocumentFields form={form} />
      <DeleteRecordButton
        form={form}
        variant="text"
        label="Delete document"
        confirmation={{
          title: "Delete this document?",
          message: `${title} will be removed from Dunnage. This can't be undone.`,
        }}
        change={deleteDocument(bottleId, id)}
      />
    </FormSheet>
  );
}
