import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarDateField } from "@/components/form/CalendarDateField";
import { FieldRow } from "@/components/form/FieldRow";
import { FormScreen } from "@/components/form/FormScreen";
import { MoneyFields } from "@/components/form/MoneyFields";
import { TextInputField } from "@/components/form/TextInputField";
import { useFormValue } from "@/hooks/use-form-field";
import { spacing } from "@/styles/tokens";

import type { BottleFormProps } from "./bottle-form-props";
import { FormSectionHeading } from "./FormSectionHeading";
import { IdentityFields } from "./IdentityFields";
import { MoreDetailsFields } from "./MoreDetailsFields";
import { PhotoField } from "./PhotoField";
import { StatusFields } from "./StatusFields";

export function BottleForm({ form, isNew }: BottleFormProps & { isNew: boolean }): ReactNode {
  const quantity = Number(useFormValue(form, "quantity"));
  const isMultiple = quantity > 1;
  return (
    <FormScreen
      form={form}
      title={isNew ? "Add bottle" : "Edit bottle"}
      submitLabel={isMultiple ? `Save ${quantity} bottles` : "Save bottle"}
    >
      <View style={styles.photoRow}>
        <PhotoField form={form} />
      </View>
      <IdentityFields form={form} />
      <StatusFields form={form} />

      <FormSectionHeading title="Origin and cask" />
      <FieldRow form={form} names={["region", "caskNumber"]}>
        <TextInputField form={form} name="region" label="Region" />
        <TextInputField form={form} name="caskNumber" label="Cask number" kind="code" />
      </FieldRow>
      <TextInputField form={form} name="caskType" label="Cask type" />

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
      <TextInputField form={form} name="seller" label="Seller" />
      <TextInputField form={form} name="location" label="Location" />

      <MoreDetailsFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: "row", gap: spacing.md, marginBottom: spacing.xs },
});
