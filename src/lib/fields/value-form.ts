import * as z from "zod";

import type { ValueEntryInput } from "@/lib/domain/value-entries";
import { currencySchema } from "@/lib/schemas/primitives";

import {
  createAmountField,
  createDateField,
  type FieldOptions,
  lineField,
  requireField,
} from "./field-schemas";

type ValueFormValues = Record<"amount" | "currency" | "date" | "note", string>;

export function createValueFormSchema(
  options: FieldOptions,
): z.ZodType<ValueEntryInput, ValueFormValues> {
  return z.object({
    amount: requireField(createAmountField(options), "Enter an amount."),
    currency: currencySchema,
    date: createDateField(options),
    note: lineField,
  });
}
