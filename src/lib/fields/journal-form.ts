import * as z from "zod";

import type { JournalEntryInput } from "@/lib/domain/journal-entries";
import { toCalendarDate } from "@/lib/format/dates";
import { type JournalEntry, journalEntrySchema } from "@/lib/schemas/bottle-records";

import {
  createDateField,
  createOptionalField,
  type FieldOptions,
  formatNumberInput,
  noteField,
  requireField,
} from "./field-schemas";

export type JournalFormValues = Record<keyof JournalEntryInput, string>;

export function createJournalFormSchema(
  options: FieldOptions,
): z.ZodType<JournalEntryInput, JournalFormValues> {
  return z
    .object({
      date: requireField(createDateField(options), "Choose a date."),
      rating: createOptionalField(journalEntrySchema.shape.rating, Number),
      nose: noteField,
      palate: noteField,
      finish: noteField,
      text: noteField,
    })
    .refine(({ date, ...content }) => Object.values(content).some((value) => value !== undefined), {
      path: ["nose"],
      error: "Add a rating, or a few words in any field.",
    });
}

export function getJournalFormValues(
  entry: JournalEntry | undefined,
  options: FieldOptions,
): JournalFormValues {
  return {
    date: entry?.date ?? toCalendarDate(options.getCurrentTime()),
    rating: formatNumberInput(entry?.rating, options),
    nose: entry?.nose ?? "",
    palate: entry?.palate ?? "",
    finish: entry?.finish ?? "",
    text: entry?.text ?? "",
  };
}
