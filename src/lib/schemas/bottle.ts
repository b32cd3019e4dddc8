import * as z from "zod";

import { ARCHIVE_REASONS, BOTTLE_CATEGORIES, SEAL_STATUSES } from "@/lib/constants/bottle-options";
import { MAX_DOCUMENTS_PER_BOTTLE, MAX_PHOTOS_PER_BOTTLE } from "@/lib/constants/limits";

import {
  documentSchema,
  dramSchema,
  journalEntrySchema,
  photoSchema,
  purchaseSchema,
  sizeMlSchema,
  valueEntrySchema,
} from "./bottle-records";
import {
  amountSchema,
  calendarDateSchema,
  createRangeSchema,
  currencySchema,
  fillPercentSchema,
  idSchema,
  lineSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from "./primitives";

const YEAR_MESSAGE = "Enter a four-digit year, such as 2008.";
const yearSchema = createRangeSchema(1700, 2999, YEAR_MESSAGE).int(YEAR_MESSAGE);

/** The fields that the user enters in the bottle form or maps in an import. */
export const bottleDetailsSchema = z.object({
  name: nameSchema,
  distillery: lineSchema.optional(),
  category: z.enum(BOTTLE_CATEGORIES),
  age: createRangeSchema(0, 100, "Age must be between 0 and 100 years.")
    .int("Age must be a whole number of years.")
    .optional(),
  strengthAbv: createRangeSchema(20, 80, "Strength must be between 20% and 80%.").optional(),
  sizeMl: sizeMlSchema.optional(),
  region: lineSchema.optional(),
  country: lineSchema.optional(),
  bottler: lineSchema.optional(),
  caskType: lineSchema.optional(),
  caskNumber: lineSchema.optional(),
  vintageYear: yearSchema.optional(),
  bottlingYear: yearSchema.optional(),
  batch: lineSchema.optional(),
  bottleNumber: lineSchema.optional(),
  status: z.enum(SEAL_STATUSES),
  fillPercent: fillPercentSchema,
  location: lineSchema.optional(),
  notes: noteSchema.optional(),
  openedAt: calendarDateSchema.optional(),
  finishedAt: calendarDateSchema.optional(),
});
export type BottleDetails = z.infer<typeof bottleDetailsSchema>;

/** One physical bottle. Child records are nested in entry order; photos are in display order. */
export const bottleSchema = bottleDetailsSchema.extend({
  id: idSchema,
  archived: z.boolean(),
  archivedAt: calendarDateSchema.optional(),
  archiveReason: z.enum(ARCHIVE_REASONS).optional(),
  salePrice: amountSchema.optional(),
  saleCurrency: currencySchema.optional(),
  importKey: lineSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  purchase: purchaseSchema.optional(),
  photos: z.array(photoSchema).max(MAX_PHOTOS_PER_BOTTLE),
  documents: z.array(documentSchema).max(MAX_DOCUMENTS_PER_BOTTLE),
  drams: z.array(dramSchema),
  journalEntries: z.array(journalEntrySchema),
  valueEntries: z.array(valueEntrySchema),
});
export type Bottle = z.infer<typeof bottleSchema>;
