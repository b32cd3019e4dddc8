import type { ReactNode } from "react";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { CalendarDateField } from "@/components/form/CalendarDateField";
import { DeleteRecordButton } from "@/components/form/DeleteRecordButton";
import { FormSheet } from "@/components/form/FormSheet";
import { MoneyFields } from "@/components/form/MoneyFields";
import { TextInputField } from "@/components/form/TextInputField";
import { useServices } from "@/contexts/services-context";
import { useSetting } from "@/hooks/use-catalog";
import { useCommitChange } from "@/hooks/use-commit-change";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useFormatters } from "@/hooks/use-formatters";
import { getBottleCurrency, getPricePaid } from "@/lib/domain/valuation";
import { addValueEntry, deleteValueEntry, editValueEntry } from "@/lib/domain/value-entries";
import { formatNumberInput } from "@/lib/fields/field-schemas";
import { createValueFormSchema } from "@/lib/fields/value-form";
import { formatDate, getCalendarDate, toCalendarDate } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";
import type { ValueEntry } from "@/lib/schemas/bottle-records";

type ValueSheetProps = {
  bottle: Bottle;
  /** The entry to edit. Without it the sheet adds one. */
  entry?: ValueEntry;
  onClose: () => void;
};

export function ValueSheet({ bottle, entry, onClose }: ValueSheetProps): ReactNode {
  const commitChange = useCommitChange();
  const formatters = useFormatters();
  const defaultCurrency = useSetting("defaultCurrency");
  const { getCurrentTime } = useServices();
  const pricePaid = getPricePaid(bottle);

  const form = useEditorForm({
    initialValues: {
      amount: formatNumberInput(entry?.amount, formatters),
      currency: entry?.currency ?? getBottleCurrency(bottle) ?? defaultCurrency,
      date: entry ? getCalendarDate(entry.recordedAt) : toCalendarDate(getCurrentTime()),
      note: entry?.note ?? "",
    },
    createSchema: createValueFormSchema,
    onSave: (input) =>
      commitChange(
        entry ? editValueEntry(bottle.id, entry.id, input) : addValueEntry(bottle.id, input),
      ),
  });

  return (
    <FormSheet
      form={form}
      title={entry ? "Edit value" : "Add a value"}
      subtitle="Your own estimate. Dunnage never looks up prices."
      submitLabel="Save value"
      onClose={onClose}
    >
      <MoneyFields
        form={form}
        amountName="amount"
        currencyName="currency"
        label="Amount"
        autoFocus={!entry}
      />
      {pricePaid && bottle.valueEntries.length === 0 && (
        <ChipRow>
          <ChoiceChip
            label={`Use the ${formatters.formatMoney(pricePaid)} you paid`}
            onPress={() =>
              form.setValues({
                amount: formatNumberInput(pricePaid.amount, formatters),
                currency: pricePaid.currency,
              })
            }
          />
        </ChipRow>
      )}
      <CalendarDateField form={form} name="date" label="Date" />
      <TextInputField form={form} name="note" label="Note (optional)" kind="sentence" isLastField />
      {entry && (
        <DeleteRecordButton
          form={form}
          variant="text"
          label="Delete value"
          confirmation={{
            title: "Delete this value?",
            message: `${formatters.formatMoney(entry)}, dated ${formatDate(entry.recordedAt)}.`,
          }}
          change={deleteValueEntry(bottle.id, entry.id)}
        />
      )}
    </FormSheet>
  );
}
