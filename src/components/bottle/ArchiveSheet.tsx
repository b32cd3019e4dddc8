import type { ReactNode } from "react";

import { ChipRow } from "@/components/ChipRow";
import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FormSheet } from "@/components/form/FormSheet";
import { MoneyFields } from "@/components/form/MoneyFields";
import { RadioChips } from "@/components/RadioChips";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFieldOptions } from "@/hooks/use-field-options";
import { useFormValue } from "@/hooks/use-form-field";
import { ARCHIVE_REASONS } from "@/lib/constants/bottle-options";
import { archiveBottles, editArchiveDetails } from "@/lib/domain/archiving";
import { createArchiveFormSchema, getArchiveFormValues } from "@/lib/fields/archive-form";
import { toCalendarDate } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";

type ArchiveSheetProps = {
  bottleIds: readonly string[];
  /** An archived bottle whose details the sheet edits instead. */
  editedBottle?: Bottle;
  defaultCurrency: string;
  onArchived?: () => void;
  onClose: () => void;
};

export function ArchiveSheet({
  bottleIds,
  editedBottle,
  defaultCurrency,
  onArchived,
  onClose,
}: ArchiveSheetProps): ReactNode {
  const commitChange = useCommitChange();
  const fieldOptions = useFieldOptions();
  const details = editedBottle ?? { archivedAt: toCalendarDate(fieldOptions.getCurrentTime()) };
  const form = useEditorForm({
    initialValues: getArchiveFormValues(details, defaultCurrency, fieldOptions),
    createSchema: createArchiveFormSchema,
    onSave: async (input) => {
      const catalog = await commitChange(
        editedBottle
          ? editArchiveDetails(editedBottle.id, input)
          : archiveBottles(bottleIds, input),
      );
      if (catalog) onArchived?.();
      return catalog;
    },
  });
  const selectedReason = useFormValue(form, "archiveReason");
  const salePrice = useFormValue(form, "salePrice");
  const isSingleBottle = bottleIds.length === 1;
  const subject = isSingleBottle ? "this bottle" : formatCount(bottleIds.length, "bottle");

  return (
    <FormSheet
      form={form}
      title={editedBottle ? "Edit archive details" : `Archive ${subject}`}
      subtitle="An archived bottle keeps its history and leaves your totals."
      submitLabel={editedBottle ? "Save" : "Archive"}
      hasUnsavedInput={editedBottle ? form.isEdited : salePrice !== ""}
      onClose={onClose}
    >
      <ChipRow>
        <RadioChips
          values={ARCHIVE_REASONS}
          selectedValue={selectedReason}
          onSelect={(archiveReason) =>
            form.setValues({ archiveReason, salePrice: archiveReason === "sold" ? salePrice : "" })
          }
        />
      </ChipRow>
      <CalendarDateField form={form} name="archivedAt" label="Date" />
      {selectedReason === "sold" && (
        <MoneyFields
          form={form}
          amountName="salePrice"
          currencyName="saleCurrency"
          label={isSingleBottle ? "Sale price" : "Sale price each"}
        />
      )}
    </FormSheet>
  );
}
