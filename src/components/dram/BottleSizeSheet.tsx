import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import { TextInputField } from "@/components/form/TextInputField";
import { VolumeChips } from "@/components/form/VolumeChips";
import { useSetting } from "@/hooks/use-catalog";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormatters } from "@/hooks/use-formatters";
import { COMMON_BOTTLE_SIZES_ML, createBottleSizeFormSchema } from "@/lib/fields/dram-form";
import { formatVolumeInput } from "@/lib/fields/field-schemas";

type BottleSizeSheetProps = { onSubmit: (sizeMl: number) => void; onClose: () => void };

export function BottleSizeSheet({ onSubmit, onClose }: BottleSizeSheetProps): ReactNode {
  const formatters = useFormatters();
  const defaultSizeMl = useSetting("defaultBottleSizeMl");
  const form = useEditorForm({
    initialValues: { sizeMl: formatVolumeInput(defaultSizeMl, formatters) },
    createSchema: createBottleSizeFormSchema,
    onSave: async ({ sizeMl }) => {
      onSubmit(sizeMl);
      // Nothing is stored yet: the size is committed together with the dram.
      return null;
    },
  });

  return (
    <FormSheet
      form={form}
      title="What size is this bottle?"
      subtitle="The size tells us how much each dram takes."
      submitLabel="Continue"
      hasUnsavedInput={false}
      onClose={onClose}
    >
      <VolumeChips form={form} name="sizeMl" volumesMl={COMMON_BOTTLE_SIZES_ML} />
      <TextInputField
        form={form}
        name="sizeMl"
        label="Size"
        kind="decimal"
        suffix={formatters.volumeUnit}
        isLastField
      />
    </FormSheet>
  );
}
