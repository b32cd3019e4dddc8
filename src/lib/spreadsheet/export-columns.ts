import { getCalendarDate } from "@/lib/format/dates";
import { capitalizeText } from "@/lib/format/text";
import type { Bottle } from "@/lib/schemas/bottle";
import type { ValueEntry } from "@/lib/schemas/bottle-records";

import { escapeCsvText } from "./csv-escaping";

type GetCell = (bottle: Bottle, latestValue: ValueEntry | undefined) => string | number | undefined;

function escapeText(text: string | undefined): string | undefined {
  return text && escapeCsvText(text);
}

/** The export's columns in order, by header. The importer recognizes each header but the last two. */
export const EXPORT_COLUMNS: Record<string, GetCell> = {
  Name: ({ name }) => escapeText(name),
  Distillery: ({ distillery }) => escapeText(distillery),
  Category: ({ category }) => capitalizeText(category),
  Age: ({ age }) => age,
  "ABV (%)": ({ strengthAbv }) => strengthAbv,
  "Size (ml)": ({ sizeMl }) => sizeMl,
  Status: ({ status }) => capitalizeText(status),
  "Fill (%)": ({ fillPercent }) => fillPercent,
  Location: ({ location }) => escapeText(location),
  "Latest value": (_, latestValue) => latestValue?.amount,
  "Value currency": (_, latestValue) => latestValue?.currency,
  "Value date": (_, latestValue) => latestValue && getCalendarDate(latestValue.recordedAt),
  "Value note": (_, latestValue) => escapeText(latestValue?.note),
  "Price paid": ({ purchase }) => purchase?.price,
  "Purchase currency": ({ purchase }) => purchase?.currency,
  "Purchase date": ({ purchase }) => purchase?.date,
  Seller: ({ purchase }) => escapeText(purchase?.seller),
  Region: ({ region }) => escapeText(region),
  Country: ({ country }) => escapeText(country),
  Bottler: ({ bottler }) => escapeText(bottler),
  "Cask type": ({ caskType }) => escapeText(caskType),
  "Cask number": ({ caskNumber }) => escapeText(caskNumber),
  Vintage: ({ vintageYear }) => vintageYear,
  "Year bottled": ({ bottlingYear }) => bottlingYear,
  Batch: ({ batch }) => escapeText(batch),
  "Bottle number": ({ bottleNumber }) => escapeText(bottleNumber),
  "Date opened": ({ openedAt }) => openedAt,
  "Date finished": ({ finishedAt }) => finishedAt,
  Notes: ({ notes }) => escapeText(notes),
  Archived: ({ archived }) => (archived ? "Yes" : "No"),
  "Archive reason": ({ archiveReason }) => archiveReason && capitalizeText(archiveReason),
  "Date archived": ({ archivedAt }) => archivedAt,
  "Sale price": ({ salePrice }) => salePrice,
  "Sale currency": ({ saleCurrency }) => saleCurrency,
  "Date added": ({ createdAt }) => getCalendarDate(createdAt),
  "Date changed": ({ updatedAt }) => getCalendarDate(updatedAt),
};

export const EXPORT_HEADERS = Object.keys(EXPORT_COLUMNS);

export function hasExportHeaders(headers: readonly string[]): boolean {
  return EXPORT_HEADERS.every((header) => headers.includes(header));
}
