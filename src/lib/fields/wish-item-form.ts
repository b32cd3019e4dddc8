import * as z from "zod";

import type { WishItemInput } from "@/lib/domain/wishlist";
import type { FormatOptions } from "@/lib/format/formatters";
import { currencySchema, nameSchema } from "@/lib/schemas/primitives";

import {
  createAmountField,
  createDateField,
  type FieldOptions,
  formatNumberInput,
  lineField,
  noteField,
} from "./field-schemas";

export type WishItemFormValues = Record<keyof WishItemInput, string>;

export function createWishItemFormSchema(
  options: FieldOptions,
): z.ZodType<WishItemInput, WishItemFormValues> {
  return z.object({
    name: z.string().trim().pipe(nameSchema),
    distillery: lineField,
    targetPrice: createAmountField(options),
    currency: currencySchema,
    lastSeenPrice: createAmountField(options),
    lastSeenAt: createDateField(options),
    note: noteField,
  });
}

export function getWishItemFormValues(
  item: WishItemInput,
  options: FormatOptions,
): WishItemFormValues {
  return {
    name: item.name,
    distillery: item.distillery ?? "",
    targetPrice: formatNumberInput(item.targetPrice, options),
    currency: item.currency,
    lastSeenPrice: formatNumberInput(item.lastSeenPrice, options),
    lastSeenAt: item.lastSeenAt ?? "",
    note: item.note ?? "",
  };
}
