import { getCalendarDate } from "@/lib/format/dates";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Dram, JournalEntry } from "@/lib/schemas/bottle-records";

/** A note, a dram, or a dram together with its note. `date` is a calendar date. */
export type TimelineRecord = { id: string; date: string; bottle: Bottle } & (
  { entry: JournalEntry; dram?: Dram } | { entry?: undefined; dram: Dram }
);

export const TIMELINE_FILTERS = ["all", "notes", "drams"] as const;
export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

/** Returns the dram that `entry` was written for, unless the entry has moved to another date. */
export function findLinkedDram({ drams }: Bottle, entry: JournalEntry): Dram | undefined {
  if (!entry.dramId) return undefined;
  return drams.find(
    ({ id, at, undone }) => id === entry.dramId && !undone && getCalendarDate(at) === entry.date,
  );
}

function getBottleRecords(bottle: Bottle): TimelineRecord[] {
  const records: TimelineRecord[] = bottle.journalEntries.map((entry) => ({
    id: entry.id,
    date: entry.date,
    bottle,
    entry,
    dram: findLinkedDram(bottle, entry),
  }));
  const linkedDrams = records.map(({ dram }) => dram);
  for (const dram of bottle.drams) {
    if (dram.undone || linkedDrams.includes(dram)) continue;
    records.push({ id: dram.id, date: getCalendarDate(dram.at), bottle, dram });
  }
  return records;
}

/** Orders one day: notes without a dram, which have no time, and then the latest dram first. */
function compareWithinDay({ dram: left }: TimelineRecord, { dram: right }: TimelineRecord): number {
  if (left?.at === right?.at) return 0;
  if (!left || !right) return left ? 1 : -1;
  return left.at < right.at ? 1 : -1;
}

/** Returns every note and dram, newest first. Grouping by date saves most of the comparisons. */
export function buildTimeline(bottles: readonly Bottle[]): TimelineRecord[] {
  const recordsByDate = new Map<string, TimelineRecord[]>();
  for (const bottle of bottles) {
    for (const record of getBottleRecords(bottle)) {
      const dayRecords = recordsByDate.get(record.date);
      if (dayRecords) dayRecords.push(record);
      else recordsByDate.set(record.date, [record]);
    }
  }
  return [...recordsByDate.keys()]
    .sort()
    .reverse()
    .flatMap((date) => recordsByDate.get(date)?.reverse().sort(compareWithinDay) ?? []);
}

export function filterTimeline(
  records: readonly TimelineRecord[],
  filter: TimelineFilter,
): readonly TimelineRecord[] {
  if (filter === "all") return records;
  return records.filter(({ entry, dram }) => (filter === "notes" ? entry : dram));
}

export function getTimelineSearchText({ bottle, entry }: TimelineRecord): string {
  const { name, distillery } = bottle;
  return [name, distillery, entry?.nose, entry?.palate, entry?.finish, entry?.text].join(" ");
}
