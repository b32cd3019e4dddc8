import type { ReactNode } from "react";

import { ChipRow } from "@/components/ChipRow";
import { FieldRow } from "@/components/form/FieldRow";
import { TextInputField } from "@/components/form/TextInputField";
import { RadioChips } from "@/components/RadioChips";
import { useFormValue } from "@/hooks/use-form-field";
import { useFormatters } from "@/hooks/use-formatters";
import { BOTTLE_CATEGORIES } from "@/lib/constants/bottle-options";

import type { SuggestingFormProps } from "./bottle-form-props";
import { NameField } from "./NameField";
import { getNumberFieldOptions } from "./number-field-options";
import { SuggestingField } from "./SuggestingField";

export function IdentityFields({ form, suggestions }: SuggestingFormProps): ReactNode {
  const numberOptions = getNumberFieldOptions(useFormatters());
  const selectedCategory = useFormValue(form, "category");
  return (
    <>
      <NameField form={form} />
      <SuggestingField form={form} suggestions={suggestions} name="distillery" label="Distillery" />
      <ChipRow>
        <RadioChips
          values={BOTTLE_CATEGORIES}
          selectedValue={selectedCategory}
          onSelect={(category) => form.setValues({ category })}
        />
      </ChipRow>
      <FieldRow form={form} names={["age", "strengthAbv", "sizeMl"]}>
        <TextInputField form={form} name="age" {...numberOptions.age} />
        <TextInputField form={form} name="strengthAbv" {...numberOptions.strengthAbv} />
        <TextInputField form={form} name="sizeMl" {...numberOptions.sizeMl} />
      </FieldRow>
    </>
  );
}
