import * as z from "zod";

import type { ArchiveInput } from "@/lib/domain/archiving";
import { bottleSchema } from "@/lib/schemas/bottle";
import { currencySchema } from "@/lib/schemas/primitives";

import {
  createAmountField,
  createDateField,
  createOptionalField,
  type FieldOptions,
} from "./field-schemas";

type ArchiveFormValues = Record<keyof ArchiveInput, string>;

export function createArchiveFormSchema(
  options: FieldOptions,
): z.ZodType<ArchiveInput, ArchiveFormValues> {
  return z
    .object({
      archiveReason: createOptionalField(bottleSchema.shape.archiveReason),
      archivedAt: createDateField(options),
      salePrice: createAmountField(options),
      saleCurrency: currencySchema,
    })
    .transform(({ salePrice, saleCurrency, ...fields }) =>
      salePrice === undefined ? fields : { ...fields, salePrice, saleCurrency },
    );
}
