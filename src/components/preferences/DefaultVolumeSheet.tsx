import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import { TextInputField } from "@/components/form/TextInputField";
import { VolumeChips } from "@/components/form/VolumeChips";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormatters } from "@/hooks/use-formatters";
import { updateSettings } from "@/lib/domain/settings";
import type { DefaultVolumeSchema } from "@/lib/fields/default-volume-form";
import { type FieldOptions, formatVolumeInput } from "@/lib/fields/field-schemas";

type DefaultVolumeSheetProps = {
  title: string;
  label: string;
  volumeMl: number;
  presetsMl: readonly number[];
  createSchema: (options: FieldOptions) => DefaultVolumeSchema;
  onClose: () => void;
};

export function DefaultVolumeSheet({
  title,
  label,
  volumeMl,
  presetsMl,
  createSchema,
  onClose,
}: DefaultVolumeSheetProps): ReactNode {
  const formatters = useFormatters();
  const commitChange = useCommitChange();
  const form = useEditorForm({
    initialValues: { volume: formatVolumeInput(volumeMl, formatters) },
    createSchema,
    onSave: (preferences) => commitChange(updateSettings(preferences)),
  });

  return (
    <FormSheet form={form} title={title} submitLabel="Save" onClose={onClose}>
      <VolumeChips form={form} name="volume" volumesMl={presetsMl} />
      <TextInputField
        form={form}
        name="volume"
        label={label}
        kind="decimal"
        suffix={formatters.volumeUnit}
        isLastField
      />
    </FormSheet>
  );
}
