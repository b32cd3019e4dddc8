import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import { useServices } from "@/contexts/services-context";
import { useCatalog } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import type { DocumentDraft } from "@/hooks/use-document-draft";
import { useEditorForm } from "@/hooks/use-editor-form";
import { addDocument } from "@/lib/domain/documents";
import { createDocumentFormSchema } from "@/lib/fields/document-form";
import { storeDocument } from "@/lib/media/document-files";

import { DocumentFields } from "./DocumentFields";

type AddDocumentSheetProps = { bottleId: string; draft: DocumentDraft; onClose: () => void };

export function AddDocumentSheet({ bottleId, draft, onClose }: AddDocumentSheetProps): ReactNode {
  const services = useServices();
  const commitChange = useCommitChange();
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const form = useEditorForm({
    initialValues: { kind: "receipt", title: draft.suggestedTitle },
    createSchema: createDocumentFormSchema,
    onSave: async (details) => {
      const document = await storeDocument(services, mediaDirectory, draft, details);
      return commitChange(addDocument(bottleId, document));
    },
  });

  return (
    <FormSheet
      form={form}
      title="New document"
      subtitle="Dunnage keeps its own copy, and backs it up with the bottle."
      submitLabel="Save document"
      hasUnsavedInput
      onClose={onClose}
    >
      <DocumentFields form={form} />
    </FormSheet>
  );
}
