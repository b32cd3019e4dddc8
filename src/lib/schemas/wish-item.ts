import * as z from "zod";

import {
  amountSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  lineSchema,
  nameSchema,
  noteSchema,
} from "./primitives";

export const wishItemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  distillery: lineSchema.optional(),
  targetPrice: amountSchema.optional(),
  lastSeenPrice: amountSchema.optional(),
  currency: currencySchema,
  lastSeenAt: calendarDateSchema.optional(),
  note: noteSchema.optional(),
});
export type WishItem = z.infer<typeof wishItemSchema>;
