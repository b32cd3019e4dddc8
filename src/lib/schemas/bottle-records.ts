import * as z from "zod";

import { DOCUMENT_KINDS, SEAL_STATUSES } from "@/lib/constants/bottle-options";

import {
  amountSchema,
  calendarDateSchema,
  createRangeSchema,
  currencySchema,
  fillPercentSchema,
  idSchema,
  lineSchema,
  mediaFileNameSchema,
  noteSchema,
  timestampSchema,
} from "./primitives";

export const sizeMlSchema = createRangeSchema(
  50,
  4500,
  "Size must be between 50 and 4,500 ml.",
).int("Size must be a whole number of ml.");

export const pouredMlSchema = createRangeSchema(
  1,
  4500,
  "A pour must be between 1 and 4,500 ml.",
).int("A pour must be a whole number of ml.");

export const purchaseSchema = z.object({
  id: idSchema,
  date: calendarDateSchema.optional(),
  price: amountSchema.optional(),
  currency: currencySchema,
  seller: lineSchema.optional(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const photoSchema = z.object({
  id: idSchema,
  fileUri: mediaFileNameSchema,
  thumbnailUri: mediaFileNameSchema,
  isPrimary: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

export const documentSchema = z.object({
  id: idSchema,
  fileUri: mediaFileNameSchema,
  kind: z.enum(DOCUMENT_KINDS),
  title: lineSchema.regex(/\S/, "Enter a title."),
});
export type BottleDocument = z.infer<typeof documentSchema>;

export const dramSchema = z.object({
  id: idSchema,
  pouredMl: pouredMlSchema,
  at: timestampSchema,
  fillBefore: fillPercentSchema,
  fillAfter: fillPercentSchema,
  statusBefore: z.enum(SEAL_STATUSES),
  /** The bottle's `openedAt`, if this dram replaced it with its own earlier date. */
  openedAtBefore: calendarDateSchema.optional(),
  /** The bottle's size at the time of the pour. Undo compares it to detect an edit. */
  sizeMl: sizeMlSchema,
  undone: z.boolean(),
});
export type Dram = z.infer<typeof dramSchema>;

export const journalEntrySchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  nose: noteSchema.optional(),
  palate: noteSchema.optional(),
  finish: noteSchema.optional(),
  text: noteSchema.optional(),
  rating: createRangeSchema(0, 100, "Rating must be between 0 and 100.")
    .int("Rating must be a whole number.")
    .optional(),
  dramId: idSchema.optional(),
  /** Set by an edit. Undoing the linked dram asks before it removes an edited entry. */
  editedAt: timestampSchema.optional(),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const valueEntrySchema = z.object({
  id: idSchema,
  amount: amountSchema,
  currency: currencySchema,
  recordedAt: timestampSchema,
  note: lineSchema.optional(),
});
export type ValueEntry = z.infer<typeof valueEntrySchema>;
