import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import { useFormValue } from "@/hooks/use-form-field";
import { SEAL_STATUSES } from "@/lib/constants/bottle-options";
import { capitalizeText } from "@/lib/format/text";

import type { BottleFormProps } from "./bottle-form-props";
import { FillField } from "./FillField";

const STATUS_CHOICES = SEAL_STATUSES.map((value) => ({ value, label: capitalizeText(value) }));

export function StatusFields({ form }: BottleFormProps): ReactNode {
  const selectedStatus = useFormValue(form, "status");

  function selectStatus(status: string): void {
    const isResealed = status === "sealed" && selectedStatus !== "sealed";
    form.setValues(isResealed ? { status, fillPercent: "100" } : { status });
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
