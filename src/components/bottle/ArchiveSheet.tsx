import type { ReactNode } from "react";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FormSheet } from "@/components/form/FormSheet";
import { MoneyFields } from "@/components/form/MoneyFields";
import { useServices } from "@/contexts/services-context";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormValue } from "@/hooks/use-form-field";
import { ARCHIVE_REASONS } from "@/lib/constants/bottle-options";
import { archiveBottles } from "@/lib/domain/archiving";
import { createArchiveFormSchema } from "@/lib/fields/archive-form";
import { toCalendarDate } from "@/lib/format/dates";
import { capitalizeText, formatCount } from "@/lib/format/text";

type ArchiveSheetProps = {
  bottleIds: readonly string[];
  defaultCurrency: string;
  onArchived?: () => void;
  onClose: () => void;
};

export function ArchiveSheet({
  bottleIds,
  defaultCurrency,
  onArchived,
  onClose,
}: ArchiveSheetProps): ReactNode {
  const commitChange = useCommitChange();
  const { getCurrentTime } = useServices();
  const form = useEditorForm({
    initialValues: {
      archiveReason: "",
      archivedAt: toCalendarDate(getCurrentTime()),
      salePrice: "",
      saleCurrency: defaultCurrency,
    },
    createSchema: createArchiveFormSchema,
    onSave: async (input) => {
      const catalog = await commitChange(archiveBottles(bottleIds, input));
      if (catalog) onArchived?.();
      return catalog;
    },
  });
  const selectedReason = useFormValue(form, "archiveReason");
  const salePrice = useFormValue(form, "salePrice");
  const isSingleBottle = bottleIds.length === 1;

  return (
    <FormSheet
      form={form}
      title={`Archive ${isSingleBottle ? "this bottle" : formatCount(bottleIds.length, "bottle")}`}
      subtitle="An archived bottle keeps its history and leaves your totals."
      submitLabel="Archive"
      hasUnsavedInput={salePrice !== ""}
      onClose={onClose}
    >
      <ChipRow>
        {ARCHIVE_REASONS.map((reason) => (
          <ChoiceChip
            key={reason}
            role="radio"
            label={capitalizeText(reason)}
            isSelected={reason === selectedReason}
            onPress={() =>
              form.setValues({
                archiveReason: reason,
                salePrice: reason === "sold" ? salePrice : "",
              })
            }
          />
        ))}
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
