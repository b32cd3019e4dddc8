import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { PercentSlider } from "@/components/form/PercentSlider";
import { useFormValue } from "@/hooks/use-form-field";
import { formatFillPercent } from "@/lib/format/units";

import type { BottleFormProps } from "./bottle-form-props";

export function FillField({ form }: BottleFormProps): ReactNode {
  const fillPercent = Number(useFormValue(form, "fillPercent"));
  return (
    <PercentSlider
      label="Fill level"
      value={fillPercent}
      onChange={(value) => form.setValues({ fillPercent: String(value) })}
    >
      <AppText variant="title">{formatFillPercent(fillPercent)}</AppText>
    </PercentSlider>
  );
}
