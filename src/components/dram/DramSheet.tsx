import type { ReactNode } from "react";

import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FormSheet } from "@/components/form/FormSheet";
import { TextInputField } from "@/components/form/TextInputField";
import { VolumeChips } from "@/components/form/VolumeChips";
import { useSetting } from "@/hooks/use-catalog";
import { useDramActions } from "@/hooks/use-dram-actions";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFieldOptions } from "@/hooks/use-field-options";
import { useFormValue } from "@/hooks/use-form-field";
import { calculateFillAfter } from "@/lib/domain/drams";
import { createDramFormSchema, POUR_PRESETS } from "@/lib/fields/dram-form";
import { formatVolumeInput } from "@/lib/fields/field-schemas";
import { toCalendarDate } from "@/lib/format/dates";
import { parseVolumeMl } from "@/lib/format/quantity-parsing";
import { formatFillPercent, formatVolume } from "@/lib/format/units";
import type { Bottle } from "@/lib/schemas/bottle";

import { PourStepper } from "./PourStepper";

type DramSheetProps = { bottle: Bottle; sizeMl: number; onClose: () => void };

export function DramSheet({ bottle, sizeMl, onClose }: DramSheetProps): ReactNode {
  const fieldOptions = useFieldOptions();
  const { decimalMark, volumeUnit, getCurrentTime } = fieldOptions;
  const defaultPourMl = useSetting("defaultPourMl");
  const { pourDram, offerToFinish } = useDramActions(bottle.id);
  const form = useEditorForm({
    initialValues: {
      pouredMl: formatVolumeInput(defaultPourMl, fieldOptions),
      date: toCalendarDate(getCurrentTime()),
      note: "",
    },
    createSchema: createDramFormSchema,
    onSave: (input) => pourDram({ ...input, sizeMl }),
  });

  const note = useFormValue(form, "note");
  const pourText = useFormValue(form, "pouredMl");
  const pouredMl = Math.max(0, parseVolumeMl(pourText, decimalMark, volumeUnit) ?? 0);
  const fillAfter = calculateFillAfter({ fillBefore: bottle.fillPercent, pouredMl, sizeMl });
  const fillChange = [bottle.fillPercent, fillAfter].map(formatFillPercent).join(" → ");

  return (
    <FormSheet
      form={form}
      title="Log a dram"
      subtitle={`${bottle.name} · ${fillChange}`}
      submitLabel={pouredMl > 0 ? `Pour ${formatVolume(pouredMl, volumeUnit)}` : "Pour"}
      hasUnsavedInput={note !== ""}
      onClose={() => {
        onClose();
        void offerToFinish();
      }}
    >
      <PourStepper form={form} pouredMl={pouredMl} />
      <VolumeChips form={form} name="pouredMl" volumesMl={POUR_PRESETS[volumeUnit].volumesMl} />
      <CalendarDateField form={form} name="date" label="Date" />
      <TextInputField
        form={form}
        name="note"
        label="Add a note (optional)"
        kind="sentence"
        isLastField
      />
    </FormSheet>
  );
}
