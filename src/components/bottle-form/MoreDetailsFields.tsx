import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FieldRow } from "@/components/form/FieldRow";
import { TextInputField } from "@/components/form/TextInputField";
import { useFormErrors, useFormValue } from "@/hooks/use-form-field";

import type { BottleFormProps } from "./bottle-form-props";
import { FillField } from "./FillField";
import { FormSectionHeading } from "./FormSectionHeading";

const FIELD_NAMES = [
  "country",
  "bottler",
  "vintageYear",
  "bottlingYear",
  "batch",
  "bottleNumber",
  "openedAt",
  "finishedAt",
  "notes",
] as const;

/** The rarer fields. An error in one expands them, and they never collapse again. */
export function MoreDetailsFields({ form }: BottleFormProps): ReactNode {
  const status = useFormValue(form, "status");
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = useFormErrors(form, FIELD_NAMES) !== undefined;
  if (hasError && !isExpanded) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <ActionButton
        variant="text"
        icon="chevron-down"
        label="More details"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <FormSectionHeading title="More details" />
      <FieldRow form={form} names={["country", "bottler"]}>
        <TextInputField form={form} name="country" label="Country" />
        <TextInputField form={form} name="bottler" label="Bottler" />
      </FieldRow>
      <FieldRow form={form} names={["vintageYear", "bottlingYear"]}>
        <TextInputField form={form} name="vintageYear" label="Vintage" kind="integer" />
        <TextInputField form={form} name="bottlingYear" label="Year bottled" kind="integer" />
      </FieldRow>
      <FieldRow form={form} names={["batch", "bottleNumber"]}>
        <TextInputField form={form} name="batch" label="Batch" kind="code" />
        <TextInputField form={form} name="bottleNumber" label="Bottle number" kind="code" />
      </FieldRow>
      {status === "sealed" ? (
        <FillField form={form} />
      ) : (
        <CalendarDateField form={form} name="openedAt" label="Opened on" isClearable />
      )}
      {status === "finished" && (
        <CalendarDateField form={form} name="finishedAt" label="Finished on" isClearable />
      )}
      <TextInputField form={form} name="notes" label="Notes" kind="paragraph" />
    </>
  );
}
