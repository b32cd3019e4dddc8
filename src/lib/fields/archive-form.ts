import * as z from "zod";

import type { ArchiveInput } from "@/lib/domain/archiving";
import { bottleSchema } from "@/lib/schemas/bottle";
import { currencySchema } from "@/lib/schemas/primitives";

import {
  createAmountField,
  createDateField,
  createOptionalField,
  type FieldOptions,
  formatNumberInput,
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

export function getArchiveFormValues(
  details: ArchiveInput,
  defaultCurrency: string,
  options: FieldOptions,
): ArchiveFormValues {
  return {
    archiveReason: details.archiveReason ?? "",
    archivedAt: details.archivedAt ?? "",
    salePrice: formatNumberInput(details.salePrice, options),
    saleCurrency: details.saleCurrency ?? defaultCurrency,
  };
}
