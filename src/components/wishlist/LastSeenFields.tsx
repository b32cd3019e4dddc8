import type { ReactNode } from "react";

import { AmountField } from "@/components/form/AmountField";
import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FieldRow } from "@/components/form/FieldRow";
import { useServices } from "@/contexts/services-context";
import type { EditorForm } from "@/hooks/use-editor-form";
import type { WishItemFormValues } from "@/lib/fields/wish-item-form";
import { toCalendarDate } from "@/lib/format/dates";

type LastSeenFieldsProps = { form: EditorForm<WishItemFormValues>; storedDate: string | undefined };

/** A price and its date. Typing a price dates it today, unless the user has picked a new date. */
export function LastSeenFields({ form, storedDate }: LastSeenFieldsProps): ReactNode {
  const { getCurrentTime } = useServices();

  function setPrice(lastSeenPrice: string): void {
    const { lastSeenAt } = form.getValues();
    const hasPickedDate = lastSeenAt !== "" && lastSeenAt !== storedDate;
    const priceDate = hasPickedDate ? lastSeenAt : toCalendarDate(getCurrentTime());
    form.setValues({ lastSeenPrice, lastSeenAt: lastSeenPrice === "" ? "" : priceDate });
  }

  return (
    <FieldRow form={form} names={["lastSeenPrice", "lastSeenAt"]}>
      <AmountField
        form={form}
        amountName="lastSeenPrice"
        currencyName="currency"
        label="Last seen price"
        onChange={setPrice}
      />
      <CalendarDateField form={form} name="lastSeenAt" label="Seen on" isClearable />
    </FieldRow>
  );
}
