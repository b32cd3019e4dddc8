import * as z from "zod";

import { toCalendarDate } from "@/lib/format/dates";
import { formatDecimal } from "@/lib/format/decimal";
import type { FormatOptions } from "@/lib/format/formatters";
import { parseQuantity, parseStrengthAbv, parseVolumeMl } from "@/lib/format/quantity-parsing";
import { convertFromMl, formatStrength, formatVolume } from "@/lib/format/units";
import { bottleDetailsSchema } from "@/lib/schemas/bottle";
import { amountSchema, calendarDateSchema, lineSchema, noteSchema } from "@/lib/schemas/primitives";

export type FieldOptions = FormatOptions & { getCurrentTime: () => Date };

/** Reads a field's text. Blank text gives undefined. */
type OptionalField<TOutput> = z.ZodType<TOutput | undefined, string>;

/** Trims the text, converts it with `parseText`, and validates it with the stored field's schema. */
export function createOptionalField<TOutput>(
  storedSchema: z.ZodType<TOutput>,
  parseText: (text: string) => unknown = (text) => text,
): OptionalField<TOutput> {
  return z
    .string()
    .trim()
    .transform((text) => (text ? parseText(text) : undefined))
    .pipe(storedSchema.optional());
}

/** Refuses a blank `field` with `message`. */
export function requireField<TOutput>(
  field: OptionalField<TOutput>,
  message: string,
): z.ZodType<TOutput, string> {
  return field.transform((value, context) => {
    if (value !== undefined) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export const lineField = createOptionalField(lineSchema);
export const noteField = createOptionalField(noteSchema);

/** Returns `storedSchema` with an error message that states its range through `formatValue`. */
function describeRange(
  storedSchema: z.ZodNumber,
  label: string,
  formatValue: (value: number) => string,
): z.ZodType<number> {
  const bounds = [storedSchema.minValue, storedSchema.maxValue].map(Number).map(formatValue);
  const message = `${label} must be between ${bounds.join(" and ")}.`;
  return z.number(message).refine((value) => storedSchema.safeParse(value).success, message);
}

/** Reads a volume in the user's unit into ml. */
export function createVolumeField(
  storedSchema: z.ZodNumber,
  label: string,
  { decimalMark, volumeUnit }: FormatOptions,
): OptionalField<number> {
  return createOptionalField(
    describeRange(storedSchema, label, (volumeMl) => formatVolume(volumeMl, volumeUnit)),
    (text) => parseVolumeMl(text, decimalMark, volumeUnit),
  );
}

/** Reads a strength in the user's unit into ABV. */
export function createStrengthField(options: FormatOptions): OptionalField<number> {
  const storedSchema = bottleDetailsSchema.shape.strengthAbv.unwrap();
  return createOptionalField(
    describeRange(storedSchema, "Strength", (abv) => formatStrength(abv, options.strengthUnit)),
    (text) => parseStrengthAbv(text, options.decimalMark, options.strengthUnit),
  );
}

/** Reads an amount. A typed currency is refused, because it could contradict the chosen one. */
export function createAmountField({ decimalMark }: FormatOptions): OptionalField<number> {
  const numberSchema = z.number("Enter just the number, and choose its currency.");
  return createOptionalField(numberSchema.pipe(amountSchema), (text) => {
    const quantity = parseQuantity(text, decimalMark);
    return quantity?.unit === "" ? quantity.value : null;
  });
}

/** Reads a calendar date that is not in the future. */
export function createDateField({ getCurrentTime }: FieldOptions): OptionalField<string> {
  return createOptionalField(
    calendarDateSchema.refine(
      (date) => date <= toCalendarDate(getCurrentTime()),
      "The date can't be in the future.",
    ),
  );
}

export function formatNumberInput(value: number | undefined, options: FormatOptions): string {
  return value === undefined ? "" : formatDecimal(value, options.decimalMark);
}

export function formatVolumeInput(volumeMl: number | undefined, options: FormatOptions): string {
  if (volumeMl === undefined) return "";
  return formatNumberInput(convertFromMl(volumeMl, options.volumeUnit), options);
}
