import * as z from "zod";

import type { ReportRequest } from "@/lib/report/valuation-summary";
import { currencySchema } from "@/lib/schemas/primitives";

import { createOptionalField, lineField } from "./field-schemas";

type ReportOptions = Omit<ReportRequest, "bottles">;

/** An empty `currency` stands for all currencies. */
export type ReportFormValues = Record<keyof ReportOptions, string>;

export function createReportFormSchema(): z.ZodType<ReportOptions, ReportFormValues> {
  return z.object({ currency: createOptionalField(currencySchema), ownerName: lineField });
}
