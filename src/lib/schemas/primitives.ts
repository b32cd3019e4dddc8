import * as z from "zod";

import { CURRENCIES } from "@/lib/constants/currencies";
import { MAX_AMOUNT, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from "@/lib/constants/limits";

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const lineSchema = z.string().max(MAX_LINE_LENGTH, "Keep this to 200 characters or fewer.");

export const nameSchema = lineSchema.regex(/\S/, "Enter a name.");

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, "Keep this to 10,000 characters or fewer.");

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date("Enter a valid date.");

/** ISO 8601 with the local UTC offset, so its first ten characters are the local calendar date. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const amountSchema = z
  .number("Enter an amount.")
  .min(0, "An amount can't be negative.")
  .max(MAX_AMOUNT, "An amount can be 9 billion at most.");

export const currencySchema = z
  .string()
  .refine((code) => CURRENCIES.has(code), "Use a currency code such as GBP, EUR or USD.");

export const fillPercentSchema = createRangeSchema(0, 100, "Fill must be between 0% and 100%.");

/** A file name inside the media directory. The pattern excludes path separators and `..`. */
export const mediaFileNameSchema = z.string().regex(/^[\w-]{1,80}\.[a-z0-9]{1,10}$/);

/** Returns a schema for numbers from `min` to `max` inclusive, with one message for all issues. */
export function createRangeSchema(min: number, max: number, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}
