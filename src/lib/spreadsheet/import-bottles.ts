import { addBottles, type NewBottleInput } from "@/lib/domain/bottles";
import type { CatalogChange } from "@/lib/domain/catalog-change";
import { getCalendarDate, replaceCalendarDate, toTimestamp } from "@/lib/format/dates";
import type { JournalEntry, ValueEntry } from "@/lib/schemas/bottle-records";

import type { PlannedBottle } from "./import-plan";
import { formatImportKey } from "./rows/duplicates";
import type { ImportRow } from "./rows/import-row";
import { getCopyDetails } from "./rows/row-details";
import { toMoney } from "./rows/row-money";

export type MoneyOptions = { assumedCurrency: string; usesPriceAsValue: boolean };

type BuildContext = MoneyOptions & { timestamp: string; createId: () => string };

function buildPurchase(
  { values, amounts }: ImportRow,
  { assumedCurrency }: BuildContext,
): NewBottleInput["purchase"] {
  const { purchaseDate: date, seller, currency: currencies = [] } = values;
  if (!amounts.price && date === undefined && seller === undefined) return undefined;
  const { currency } = toMoney(amounts.price ?? { amount: 0, currencies }, assumedCurrency);
  return { date, price: amounts.price?.amount, currency, seller };
}

/** A value is dated today unless its row has a date. A price used as one takes the purchase date. */
function buildValueEntries({ values, amounts }: ImportRow, context: BuildContext): ValueEntry[] {
  const { amount, date, note } =
    !amounts.value && context.usesPriceAsValue
      ? { amount: amounts.price, date: values.purchaseDate, note: "Price paid" }
      : { amount: amounts.value, date: values.valueDate, note: values.valueNote };
  if (!amount) return [];
  const { currency } = toMoney(amount, context.assumedCurrency);
  const recordedAt = date ? replaceCalendarDate(context.timestamp, date) : context.timestamp;
  return [{ id: context.createId(), amount: amount.amount, currency, recordedAt, note }];
}

function buildJournalEntries({ values }: ImportRow, context: BuildContext): JournalEntry[] {
  const { rating, nose, palate, finish, tastingText: text } = values;
  if ((rating ?? nose ?? palate ?? finish ?? text) === undefined) return [];
  const date = values.tastingDate ?? getCalendarDate(context.timestamp);
  return [{ id: context.createId(), date, rating, nose, palate, finish, text }];
}

function buildInput({ row, copyIndex }: PlannedBottle, context: BuildContext): NewBottleInput {
  const saleAmount = row.details.archived ? row.amounts.salePrice : undefined;
  const sale = saleAmount && toMoney(saleAmount, context.assumedCurrency);
  return {
    ...getCopyDetails(row.details, row.values, copyIndex),
    salePrice: sale?.amount,
    saleCurrency: sale?.currency,
    importKey: formatImportKey(row.keys),
    purchase: buildPurchase(row, context),
    valueEntries: buildValueEntries(row, context),
    // A row of three bottles still describes one tasting.
    journalEntries: copyIndex === 0 ? buildJournalEntries(row, context) : [],
  };
}

/** Appends the planned bottles in one change. */
export function importBottles(
  plannedBottles: readonly PlannedBottle[],
  options: MoneyOptions,
): CatalogChange {
  return (catalog, changeContext) => {
    const { now, createId } = changeContext;
    const context = { ...options, timestamp: toTimestamp(now), createId };
    const inputs = plannedBottles.map((plannedBottle) => buildInput(plannedBottle, context));
    return addBottles(inputs)(catalog, changeContext);
  };
}
