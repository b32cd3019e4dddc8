import { type ReactNode, useState } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import { useFormValue } from "@/hooks/use-form-field";
import { SEAL_STATUSES } from "@/lib/constants/bottle-options";
import { capitalizeText } from "@/lib/format/text";

import type { BottleFormProps } from "./bottle-form-props";
import { FillField } from "./FillField";

const STATUS_CHOICES = SEAL_STATUSES.map((value) => ({ value, label: capitalizeText(value) }));

export function StatusFields({ form }: BottleFormProps): ReactNode {
  const selectedStatus = useFormValue(form, "status");
  // Choosing Sealed fills the bottle. Choosing Open again brings its level back.
  const [fillBeforeSealing, setFillBeforeSealing] = useState<string>();

  function selectStatus(status: string): void {
    if (status === selectedStatus) return;
    form.setValues({ status });
    if (status === "sealed") {
      setFillBeforeSealing(form.getValues().fillPercent);
      form.setValues({ fillPercent: "100" });
    } else if (selectedStatus === "sealed" && fillBeforeSealing !== undefined) {
      form.setValues({ fillPercent: fillBeforeSealing });
    }
  }

  return (
    <>
      <SegmentedControl
        label="Status"
        choices={STATUS_CHOICES}
        value={selectedStatus}
        onChange={selectStatus}
      />
      {selectedStatus === "open" && <FillField form={form} />}
    </>
  );
}
