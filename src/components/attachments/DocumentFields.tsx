import type { ReactNode } from "react";

import { TextInputField } from "@/components/form/TextInputField";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFormValue } from "@/hooks/use-form-field";
import { DOCUMENT_KINDS } from "@/lib/constants/bottle-options";
import type { DocumentDetails } from "@/lib/domain/documents";
import { capitalizeText } from "@/lib/format/text";

const KIND_CHOICES = DOCUMENT_KINDS.map((kind) => ({ value: kind, label: capitalizeText(kind) }));

export function DocumentFields({ form }: { form: EditorForm<DocumentDetails> }): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Kind"
        choices={KIND_CHOICES}
        value={useFormValue(form, "kind")}
        onChange={(kind) => form.setValues({ kind })}
      />
      <TextInputField form={form} name="title" label="Title" kind="sentence" isLastField />
    </>
  );
}
