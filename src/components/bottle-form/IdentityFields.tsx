import type { ReactNode } from "react";

import { ChipRow } from "@/components/ChipRow";
import { ChoiceChip } from "@/components/ChoiceChip";
import { FieldRow } from "@/components/form/FieldRow";
import { TextInputField } from "@/components/form/TextInputField";
import { useFormValue } from "@/hooks/use-form-field";
import { useFormatters } from "@/hooks/use-formatters";
import { BOTTLE_CATEGORIES } from "@/lib/constants/bottle-options";
import { capitalizeText } from "@/lib/format/text";

import type { BottleFormProps } from "./bottle-form-props";

export function IdentityFields({ form }: BottleFormProps): ReactNode {
  const { strengthUnit, volumeUnit } = useFormatters();
  const selectedCategory = useFormValue(form, "category");
  return (
    <>
      <TextInputField form={form} name="name" label="Name" />
      <TextInputField form={form} name="distillery" label="Distillery" />
      <ChipRow>
        {BOTTLE_CATEGORIES.map((category) => (
          <ChoiceChip
            key={category}
            role="radio"
            label={capitalizeText(category)}
            isSelected={category === selectedCategory}
            onPress={() => form.setValues({ category })}
          />
        ))}
      </ChipRow>
      <FieldRow form={form} names={["age", "strengthAbv", "sizeMl"]}>
        <TextInputField form={form} name="age" label="Age" kind="integer" suffix="years" />
        <TextInputField
          form={form}
          name="strengthAbv"
          label="Strength"
          kind="decimal"
          suffix={strengthUnit === "proof" ? "proof" : "%"}
        />
        <TextInputField form={form} name="sizeMl" label="Size" kind="decimal" suffix={volumeUnit} />
      </FieldRow>
    </>
  );
}
