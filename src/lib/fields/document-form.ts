import * as z from "zod";

import type { DocumentDetails } from "@/lib/domain/documents";
import { documentSchema } from "@/lib/schemas/bottle-records";

export function createDocumentFormSchema(): z.ZodType<DocumentDetails, DocumentDetails> {
  const { kind, title } = documentSchema.shape;
  return z.object({ kind, title: z.string().trim().pipe(title) });
}
