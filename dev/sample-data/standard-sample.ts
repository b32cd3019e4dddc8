import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

import { calculateFillAfter } from "@/lib/domain/drams";
import { toCalendarDate, toTimestamp } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Dram, JournalEntry } from "@/lib/schemas/bottle-records";
import type { Catalog } from "@/lib/schemas/catalog";

import {
  BOTTLE_TEMPLATES,
  type BottleTemplate,
  TASTING_NOTES,
  WISH_ITEMS,
} from "./standard-records";

export type Sample = Pick<Catalog, "bottles" | "wishlist">;

const SIZE_ML = 700;
const POUR_ML = 35;
const MONTHS_BETWEEN_VALUES = 4;

/** Returns two drams that end at the template's fill level. */
function createDrams({ id, fillPercent }: BottleTemplate, lastDramDate: Date): Dram[] {
  const percentPerDram = (POUR_ML * 100) / SIZE_ML;
  return [2, 1].map((remainingCount) => {
    const pour = {
      fillBefore: fillPercent + remainingCount * percentPerDram,
      pouredMl: POUR_ML,
      sizeMl: SIZE_ML,
    };
    return {
      ...pour,
      id: `${id}-dram-${remainingCount}`,
      at: toTimestamp(subDays(lastDramDate, (remainingCount - 1) * 19)),
      fillAfter: calculateFillAfter(pour),
      statusBefore: "open",
      undone: false,
    };
  });
}

function createJournalEntries({ id }: BottleTemplate, date: Date): JournalEntry[] {
  return (TASTING_NOTES[id] ?? []).map((note, index) => ({
    ...note,
    id: `${id}-note-${index}`,
    date: toCalendarDate(subDays(date, index * 40)),
    dramId: index === 0 ? `${id}-dram-1` : undefined,
  }));
}

function createBottle(template: BottleTemplate, bottleIndex: number, now: Date): Bottle {
  const { currency, price, amounts, ...details } = template;
  const lastActivityDate = subDays(now, 6 + bottleIndex * 9);
  const purchaseDate = subMonths(lastActivityDate, amounts.length * MONTHS_BETWEEN_VALUES);
  const isOpen = template.status === "open";
  return {
    ...details,
    sizeMl: SIZE_ML,
    archived: false,
    openedAt: isOpen ? toCalendarDate(subDays(lastActivityDate, 83)) : undefined,
    createdAt: toTimestamp(purchaseDate),
    updatedAt: toTimestamp(lastActivityDate),
    purchase: {
      id: `${template.id}-purchase`,
      date: toCalendarDate(purchaseDate),
      price,
      currency,
    },
    photos: [],
    documents: [],
    drams: isOpen ? createDrams(template, lastActivityDate) : [],
    journalEntries: createJournalEntries(template, lastActivityDate),
    valueEntries: amounts.map((amount, index) => ({
      id: `${template.id}-value-${index}`,
      amount,
      currency,
      recordedAt: toTimestamp(
        subMonths(lastActivityDate, (amounts.length - 1 - index) * MONTHS_BETWEEN_VALUES),
      ),
    })),
  };
}

/** Returns twelve bottles and three wishes, with dates that lead up to `now`. */
export function createStandardSample(now: Date): Sample {
  return {
    bottles: BOTTLE_TEMPLATES.map((template, index) => createBottle(template, index, now)),
    wishlist: WISH_ITEMS.map((item, index) => ({
      ...item,
      lastSeenAt: toCalendarDate(subDays(now, 7 + index * 17)),
    })),
  };
}
