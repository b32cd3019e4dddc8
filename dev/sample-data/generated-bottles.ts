import { subDays } from "date-fns/subDays";

import { BOTTLE_CATEGORIES } from "@/lib/constants/bottle-options";
import { calculateFillAfter } from "@/lib/domain/drams";
import { getCalendarDate, toTimestamp } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Dram, JournalEntry, Photo } from "@/lib/schemas/bottle-records";

import * as vocabulary from "./generated-vocabulary";
import { SeededRandom } from "./seeded-random";

const HISTORY_DAY_COUNT = 3650;
const SIZE_ML = 700;
const CURRENCY_CODES = ["GBP", "GBP", "GBP", "EUR", "USD"];

type GeneratorOptions = {
  bottleCount: number;
  /** Photo records only. No files are created. */
  photosPerBottle: number;
  now: Date;
  seed?: number;
};

function createList<TItem>(length: number, createItem: (index: number) => TItem): TItem[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function generateJournalEntry(random: SeededRandom, timestamp: string): JournalEntry {
  const generateFlavors = (wordCount: number): string =>
    createList(wordCount, () => random.pickItem(vocabulary.FLAVOR_WORDS)).join(", ");
  return {
    id: random.createId(),
    date: getCalendarDate(timestamp),
    nose: generateFlavors(8),
    palate: generateFlavors(8),
    finish: generateFlavors(5),
    text: `Tasted at ${random.pickItem(vocabulary.PLACE_NAMES)}. With water: ${generateFlavors(24)}.`,
    rating: random.getInteger(70, 97),
  };
}

function generateDrams(random: SeededRandom, timestamps: readonly string[]): Dram[] {
  const drams: Dram[] = [];
  for (const at of timestamps) {
    const fillBefore = drams.at(-1)?.fillAfter ?? 100;
    const pour = { fillBefore, pouredMl: random.pickItem([25, 30, 35, 50, 100]), sizeMl: SIZE_ML };
    drams.push({
      ...pour,
      id: random.createId(),
      at,
      fillAfter: calculateFillAfter(pour),
      statusBefore: drams.length === 0 ? "sealed" : "open",
      undone: false,
    });
  }
  return drams;
}

function generatePhoto(random: SeededRandom, isPrimary: boolean): Photo {
  const id = random.createId();
  return { id, fileUri: `${id}.jpg`, thumbnailUri: `${id}-thumbnail.jpg`, isPrimary };
}

/** `timestamps` holds one entry per day of history, oldest first. */
function generateBottle(
  random: SeededRandom,
  timestamps: readonly string[],
  photoCount: number,
): Bottle {
  const ownedTimestamps = timestamps.slice(random.getInteger(0, timestamps.length - 1));
  const [createdAt = ""] = ownedTimestamps;
  const pickTimestamps = (min: number, max: number): string[] =>
    createList(random.getInteger(min, max), () => random.pickItem(ownedTimestamps)).sort();

  const distillery = random.pickItem(vocabulary.DISTILLERY_NAMES);
  const age = random.getInteger(5, 30);
  const currency = random.pickItem(CURRENCY_CODES);
  const price = random.getInteger(30, 400);
  const isSealed = random.getInteger(1, 3) === 1;
  const drams = isSealed ? [] : generateDrams(random, pickTimestamps(3, 12));

  return {
    id: random.createId(),
    name: `${distillery} ${age} ${random.pickItem(vocabulary.PLACE_NAMES)} ${random.pickItem(vocabulary.EDITION_NAMES)}`,
    distillery,
    category: random.pickItem(BOTTLE_CATEGORIES),
    age,
    strengthAbv: random.getInteger(400, 640) / 10,
    sizeMl: SIZE_ML,
    region: random.pickItem(vocabulary.REGION_NAMES),
    caskType: random.pickItem(vocabulary.CASK_TYPES),
    caskNumber: String(random.getInteger(100, 9999)),
    location: `Shelf ${random.pickItem([..."ABCDEFGH"])}${random.getInteger(1, 5)}`,
    status: isSealed ? "sealed" : "open",
    fillPercent: drams.at(-1)?.fillAfter ?? 100,
    openedAt: drams[0] && getCalendarDate(drams[0].at),
    archived: false,
    createdAt,
    updatedAt: createdAt,
    purchase: {
      id: random.createId(),
      date: getCalendarDate(createdAt),
      price,
      currency,
      seller: random.pickItem(vocabulary.SELLER_NAMES),
    },
    photos: createList(photoCount, (index) => generatePhoto(random, index === 0)),
    documents: [],
    drams,
    journalEntries: pickTimestamps(1, 5).map((timestamp) =>
      generateJournalEntry(random, timestamp),
    ),
    valueEntries: pickTimestamps(2, 6).map((recordedAt) => ({
      id: random.createId(),
      amount: price + random.getInteger(-20, 150),
      currency,
      recordedAt,
    })),
  };
}

/** Returns bottles with ten years of history: on average 4 values, 3 notes and 5 drams each. */
export function generateBottles({
  bottleCount,
  photosPerBottle,
  now,
  seed = 1823,
}: GeneratorOptions): Bottle[] {
  const random = new SeededRandom(seed);
  const timestamps = createList(HISTORY_DAY_COUNT, (index) =>
    toTimestamp(subDays(now, HISTORY_DAY_COUNT - index)),
  );
  return createList(bottleCount, () => generateBottle(random, timestamps, photosPerBottle));
}
