import * as z from "zod";

import type { BottleInput } from "@/lib/domain/bottles";
import { parseAgeYears } from "@/lib/format/quantity-parsing";
import { bottleDetailsSchema } from "@/lib/schemas/bottle";
import { sizeMlSchema } from "@/lib/schemas/bottle-records";
import { createRangeSchema, currencySchema } from "@/lib/schemas/primitives";
import type { PhotoFiles } from "@/lib/services/photo-picker";

import {
  createAmountField,
  createDateField,
  createOptionalField,
  createStrengthField,
  createVolumeField,
  type FieldOptions,
  lineField,
  noteField,
  requireField,
} from "./field-schemas";

const QUANTITY_MESSAGE = "Quantity must be a whole number from 1 to 99.";
const quantitySchema = createRangeSchema(1, 99, QUANTITY_MESSAGE).int(QUANTITY_MESSAGE);
const filePathSchema = z.templateLiteral([z.enum(["documents", "cache"]), "/", z.string()]);

export type BottleFormValues = Record<
  | keyof typeof bottleDetailsSchema.shape
  | "purchasePrice"
  | "purchaseCurrency"
  | "purchaseDate"
  | "seller"
  | "quantity"
  | "photoPath"
  | "thumbnailPath",
  string
>;

export type BottleFormOutput = { input: BottleInput; quantity: number; photo?: PhotoFiles };

/** The form hides the dates that its status rules out, so an error in one could not be shown. */
function clearHiddenDates(values: BottleFormValues): BottleFormValues {
  return {
    ...values,
    openedAt: values.status === "sealed" ? "" : values.openedAt,
    finishedAt: values.status === "finished" ? values.finishedAt : "",
  };
}

/** Reads a year that is not in the future. */
function createYearField({ getCurrentTime }: FieldOptions): z.ZodType<number | undefined, string> {
  const yearSchema = bottleDetailsSchema.shape.vintageYear
    .unwrap()
    .refine((year) => year <= getCurrentTime().getFullYear(), "The year can't be in the future.");
  return createOptionalField(yearSchema, Number);
}

/** Compares two years or two calendar dates. A missing one is in order. */
function isChronological<TValue extends number | string>(start?: TValue, end?: TValue): boolean {
  return start === undefined || end === undefined || start <= end;
}

export function createBottleFormSchema(
  options: FieldOptions,
): z.ZodType<BottleFormOutput, BottleFormValues> {
  const { shape } = bottleDetailsSchema;
  const fieldsSchema = z
    .object({
      photoPath: createOptionalField(filePathSchema),
      thumbnailPath: createOptionalField(filePathSchema),
      name: requireField(lineField, "Enter a name."),
      distillery: lineField,
      category: createOptionalField(shape.category).transform((category) => category ?? "other"),
      age: createOptionalField(shape.age, (text) => parseAgeYears(text, options.decimalMark)),
      strengthAbv: createStrengthField(options),
      sizeMl: createVolumeField(sizeMlSchema, "Size", options),
      status: z.string().pipe(shape.status),
      fillPercent: z.string().transform(Number).pipe(shape.fillPercent),
      region: lineField,
      caskNumber: lineField,
      caskType: lineField,
      purchasePrice: createAmountField(options),
      purchaseCurrency: currencySchema,
      purchaseDate: createDateField(options),
      quantity: createOptionalField(quantitySchema, Number),
      seller: lineField,
      location: lineField,
      country: lineField,
      bottler: lineField,
      vintageYear: createYearField(options),
      bottlingYear: createYearField(options),
      batch: lineField,
      bottleNumber: lineField,
      openedAt: createDateField(options),
      finishedAt: createDateField(options),
      notes: noteField,
    })
    .refine(({ vintageYear, bottlingYear }) => isChronological(vintageYear, bottlingYear), {
      path: ["bottlingYear"],
      error: "The year bottled can't be before the vintage.",
    })
    .refine(({ openedAt, finishedAt }) => isChronological(openedAt, finishedAt), {
      path: ["finishedAt"],
      error: "A bottle can't be finished before it was opened.",
    })
    .transform(({ photoPath, thumbnailPath, quantity = 1, ...fields }) => {
      const {
        purchasePrice: price,
        purchaseCurrency: currency,
        purchaseDate: date,
        seller,
        ...details
      } = fields;
      const hasPurchase = [price, date, seller].some((value) => value !== undefined);
      return {
        input: {
          ...details,
          purchase: hasPurchase ? { price, currency, date, seller } : undefined,
        },
        quantity,
        photo: photoPath && thumbnailPath && { path: photoPath, thumbnailPath },
      };
    });
  return z.preprocess(clearHiddenDates, fieldsSchema);
}
