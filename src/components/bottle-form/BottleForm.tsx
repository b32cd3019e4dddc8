import type { ReactNode } from "react";

import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FieldRow } from "@/components/form/FieldRow";
import { FormScreen } from "@/components/form/FormScreen";
import { MoneyFields } from "@/components/form/MoneyFields";
import { TextInputField } from "@/components/form/TextInputField";
import { useFormValue } from "@/hooks/use-form-field";
import { useFormPhotos } from "@/hooks/use-form-photos";
import { useSuggestions } from "@/hooks/use-suggestions";
import type { DraftTarget } from "@/lib/fields/bottle-form-draft";

import type { BottleFormProps } from "./bottle-form-props";
import { FormSectionHeading } from "./FormSectionHeading";
import { IdentityFields } from "./IdentityFields";
import { MoreDetailsFields } from "./MoreDetailsFields";
import { PhotoFields } from "./PhotoFields";
import { StatusFields } from "./StatusFields";
import { SuggestingField } from "./SuggestingField";

export function BottleForm({ form, target }: BottleFormProps & { target: DraftTarget }): ReactNode {
  const suggestions = useSuggestions(form);
  const formPhotos = useFormPhotos(form, target);
  const isNew = target.bottleId === undefined;
  const quantity = Number(useFormValue(form, "quantity"));
  const isMultiple = Number.isInteger(quantity) && quantity > 1;
  return (
    <FormScreen
      form={form}
      title={isNew ? "Add bottle" : "Edit bottle"}
      submitLabel={isMultiple ? `Save ${quantity} bottles` : "Save bottle"}
      isSubmitDisabled={formPhotos.pendingPurpose === "bottle"}
    >
      <PhotoFields form={form} formPhotos={formPhotos} />
      <IdentityFields form={form} suggestions={suggestions} />
      <StatusFields form={form} />

      <FormSectionHeading title="Origin and cask" />
      <SuggestingField
        form={form}
        suggestions={suggestions}
        name="region"
        label="Region"
        childName="caskNumber"
      >
        <TextInputField form={form} name="caskNumber" label="Cask number" kind="code" />
      </SuggestingField>
      <SuggestingField form={form} suggestions={suggestions} name="caskType" label="Cask type" />

      <FormSectionHeading title="Purchase and storage" />
      <MoneyFields
        form={form}
        amountName="purchasePrice"
        currencyName="purchaseCurrency"
        label={isMultiple ? "Price paid each" : "Price paid"}
      />
      <FieldRow form={form} names={["purchaseDate", "quantity"]}>
        <CalendarDateField form={form} name="purchaseDate" label="Bought on" isClearable />
        {isNew && <TextInputField form={form} name="quantity" label="Quantity" kind="integer" />}
      </FieldRow>
      <SuggestingField form={form} suggestions={suggestions} name="seller" label="Seller" />
      <SuggestingField form={form} suggestions={suggestions} name="location" label="Location" />

      <MoreDetailsFields form={form} />
    </FormScreen>
  );
}
