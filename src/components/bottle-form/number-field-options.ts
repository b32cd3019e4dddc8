import type { TextBoxOptions } from "@/components/form/TextBox";
import type { FormatOptions } from "@/lib/format/formatters";

/** Returns the label, keypad and unit of the fields that the form and Read label both show. */
export function getNumberFieldOptions({
  strengthUnit,
  volumeUnit,
}: FormatOptions): Record<"age" | "strengthAbv" | "sizeMl", TextBoxOptions> {
  return {
    age: { label: "Age", kind: "integer", suffix: "years" },
    strengthAbv: {
      label: "Strength",
      kind: "decimal",
      suffix: strengthUnit === "proof" ? "proof" : "%",
    },
    sizeMl: { label: "Size", kind: "decimal", suffix: volumeUnit },
  };
}
