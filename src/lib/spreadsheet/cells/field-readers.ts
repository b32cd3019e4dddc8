import type * as z from "zod";

import type { DecimalMark } from "@/lib/format/decimal";
import type { SizeUnit } from "@/lib/format/quantity-parsing";
import { bottleDetailsSchema } from "@/lib/schemas/bottle";
import { journalEntrySchema } from "@/lib/schemas/bottle-records";
import { amountSchema, calendarDateSchema, createRangeSchema } from "@/lib/schemas/primitives";
import type { StrengthUnit } from "@/lib/schemas/settings";

import { type DateOrder, parseDate } from "./date-parsing";
import {
  parseArchiveReason,
  parseBoolean,
  parseCategory,
  parseStatus,
  type StatusKeyword,
} from "./keyword-parsing";
import {
  parseAge,
  parseBottleCount,
  parseFill,
  parseMixedSize,
  parseRating,
  parseSize,
  parseStrength,
  parseYear,
} from "./measure-parsing";
import {
  type CurrencyCandidates,
  parseAmount,
  parseCurrency,
  type ParsedAmount,
} from "./money-parsing";
import { parseStatusWithRemark } from "./status-remark";

/** What a column's header and cells say about reading it. Each property has a default. */
export type ColumnFormat = {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  headerCurrencies?: CurrencyCandidates;
  /** The status that a yes means, under a header such as "Opened?". */
  headerStatus?: StatusKeyword;
  headerSizeUnit?: SizeUnit;
  inferredSizeUnit?: SizeUnit;
  strengthUnit?: StrengthUnit | "mixed";
  /** The bare number that means a full bottle or the top rating. */
  scale?: number;
};

/** A value, which is undefined for a cell such as "NAS", or the reason shown to the user. */
export type ReadResult<TValue> = { value: TValue | undefined } | { reason: string };

type FieldReader<TValue> = (
  text: string,
  format: ColumnFormat,
  today: string,
) => ReadResult<TValue>;

const QUANTITY_MESSAGE = "Quantity must be a whole number up to 999.";
const quantitySchema = createRangeSchema(0, 999, QUANTITY_MESSAGE).int(QUANTITY_MESSAGE);
const { shape } = bottleDetailsSchema;

/** The status that a no means, by the status that a yes means. */
const NEGATED_STATUSES: Partial<Record<StatusKeyword, StatusKeyword>> = {
  sealed: "open",
  open: "sealed",
  owned: "finished",
};

export function validateValue<TValue>(value: TValue, schema?: z.ZodType): ReadResult<TValue> {
  const reason = schema?.safeParse(value).error?.issues[0]?.message;
  return reason === undefined ? { value } : { reason };
}

/** `parseText` returns null for text that it cannot read, which gives `reason`. */
function createReader<TValue>(
  parseText: (text: string, format: ColumnFormat) => TValue | null | undefined,
  reason: string,
  schema?: z.ZodType,
): FieldReader<TValue> {
  return (text, format) => {
    const value = parseText(text, format);
    return value === null ? { reason } : validateValue(value, schema);
  };
}

function readDate(text: string, format: ColumnFormat, today: string): ReadResult<string> {
  const date = parseDate(text, format.dateOrder ?? "dayFirst");
  if (date === null) return { reason: "A date needs a day, a month and a year." };
  if (!calendarDateSchema.safeParse(date).success) return { reason: "That date doesn't exist." };
  return date > today ? { reason: "The date can't be in the future." } : { value: date };
}

function readAmount(text: string, format: ColumnFormat): ReadResult<ParsedAmount> {
  const value = parseAmount(text, format.decimalMark ?? ".");
  if (!value) return { reason: "Use an amount such as 59.90 or £59.90." };
  const result = validateValue(value.amount, amountSchema);
  return "reason" in result ? result : { value };
}

function parseStatusCell(text: string, { headerStatus }: ColumnFormat): StatusKeyword | null {
  const isYes = parseBoolean(text);
  if (isYes === null || !headerStatus) {
    return parseStatus(text) ?? parseStatusWithRemark(text)?.status ?? null;
  }
  return isYes ? headerStatus : (NEGATED_STATUSES[headerStatus] ?? "owned");
}

function parseSizeCell(text: string, format: ColumnFormat): number | null {
  if (format.headerSizeUnit) return parseSize(text, format.headerSizeUnit);
  return parseMixedSize(text, format.inferredSizeUnit ?? "ml");
}

const readCurrency = createReader(parseCurrency, "Use a currency code such as GBP, EUR or USD.");
const readCount = createReader(parseBottleCount, QUANTITY_MESSAGE, quantitySchema);
const readYear = createReader(parseYear, "Use one four-digit year.", shape.vintageYear);

/** The reader of each field that is not plain text. */
export const FIELD_READERS = {
  category: createReader(parseCategory, "Other, and kept in the notes"),
  age: createReader(parseAge, "Use a number of years, or NAS.", shape.age),
  strengthAbv: createReader(
    (text, { strengthUnit = "abv" }) => parseStrength(text, strengthUnit),
    "Use a strength such as 46% or 92 proof.",
    shape.strengthAbv,
  ),
  sizeMl: createReader(parseSizeCell, "Use a size such as 700 ml or 70 cl.", shape.sizeMl),
  quantity: readCount,
  openCount: readCount,
  sealedCount: readCount,
  vintageYear: readYear,
  bottlingYear: readYear,
  status: createReader(parseStatusCell, "Use a status such as sealed, open or finished."),
  fillPercent: createReader(
    (text, { scale }) => parseFill(text, scale),
    "Use a fill level such as 75%, 3/4 or half.",
    shape.fillPercent,
  ),
  remainingMl: createReader(
    (text, { headerSizeUnit = "ml" }) => parseSize(text, headerSizeUnit),
    "Use a volume such as 350 ml.",
  ),
  openedAt: readDate,
  finishedAt: readDate,
  purchaseDate: readDate,
  price: readAmount,
  currency: readCurrency,
  value: readAmount,
  valueCurrency: readCurrency,
  valueDate: readDate,
  rating: createReader(
    (text, { scale }) => parseRating(text, scale),
    "Use a rating such as 88 or 4/5.",
    journalEntrySchema.shape.rating,
  ),
  tastingDate: readDate,
  archived: createReader(parseBoolean, "Use yes or no."),
  archiveReason: createReader(parseArchiveReason, "Use sold, gifted, traded, broken or other."),
  archivedAt: readDate,
  salePrice: readAmount,
  saleCurrency: readCurrency,
} satisfies Record<string, FieldReader<unknown>>;

export type ParsedField = keyof typeof FIELD_READERS;

export type ParsedValues = {
  [TField in ParsedField]: NonNullable<
    Extract<ReturnType<(typeof FIELD_READERS)[TField]>, { value: unknown }>["value"]
  >;
};
