import type { ReactNode } from "react";

import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormatters } from "@/hooks/use-formatters";
import { POUR_PRESETS } from "@/lib/fields/dram-form";
import { formatVolumeInput } from "@/lib/fields/field-schemas";
import {
  COMMON_BOTTLE_SIZES_ML,
  createBottleSizeFormSchema,
  createPourFormSchema,
} from "@/lib/fields/volume-form";

import { FormSheet } from "./FormSheet";
import { TextInputField } from "./TextInputField";
import { VolumeChips } from "./VolumeChips";

type VolumeSheetProps = {
  kind: "pour" | "bottleSize";
  title: string;
  subtitle?: string;
  submitLabel: string;
  initialVolumeMl: number;
  hasUnsavedInput?: boolean;
  /** Resolves to null to keep the sheet open. */
  onSave: (volumeMl: number) => Promise<object | null>;
  onClose: () => void;
};

/** Asks for one volume in the user's unit. */
export function VolumeSheet({
  kind,
  initialVolumeMl,
  onSave,
  ...sheetProps
}: VolumeSheetProps): ReactNode {
  const formatters = useFormatters();
  const { volumeUnit } = formatters;
  const isPour = kind === "pour";
  const presetsMl = isPour ? POUR_PRESETS[volumeUnit].volumesMl : COMMON_BOTTLE_SIZES_ML;
  const form = useEditorForm({
    initialValues: { volumeMl: formatVolumeInput(initialVolumeMl, formatters) },
    createSchema: isPour ? createPourFormSchema : createBottleSizeFormSchema,
    onSave: ({ volumeMl }) => onSave(volumeMl),
  });

  return (
    <FormSheet form={form} {...sheetProps}>
      <VolumeChips form={form} name="volumeMl" volumesMl={presetsMl} />
      <TextInputField
        form={form}
        name="volumeMl"
        label={isPour ? "Pour" : "Size"}
        kind="decimal"
        suffix={volumeUnit}
        isLastField
      />
    </FormSheet>
  );
}
