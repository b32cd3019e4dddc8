import { buildTimeline, filterTimeline } from "@/lib/domain/journal-timeline";
import { generateBottles } from "@dev/sample-data/generated-bottles";
import { createBottleFixture, createJournalEntryFixture, TEST_NOW } from "@test/support/fixtures";
import { createDramFixture } from "@test/support/journal-fixtures";

function getIds(records) {
  return records.map(({ id }) => id);
}

function buildBottleTimeline(overrides) {
  return buildTimeline([createBottleFixture(overrides)]);
}

describe("buildTimeline", () => {
  const bottles = generateBottles({ bottleCount: 100, photosPerBottle: 0, now: TEST_NOW });

  it("lists every note and dram once", () => {
    const records = bottles.flatMap(({ drams, journalEntries }) => [...drams, ...journalEntries]);

    expect(getIds(buildTimeline(bottles)).sort()).toEqual(getIds(records).sort());
  });

  it("puts the newest date first", () => {
    const dates = buildTimeline(bottles).map(({ date }) => date);

    expect(dates).toEqual([...dates].sort().reverse());
  });

  it("puts the later dram of one day first, across bottles", () => {
    const drams = ["21:00", "23:30", "19:00"].map((time) =>
      createDramFixture({ id: time, at: `2027-01-03T${time}:00-08:00` }),
    );

    const timeline = buildTimeline(drams.map((dram) => createBottleFixture({ drams: [dram] })));

    expect(getIds(timeline)).toEqual(["23:30", "21:00", "19:00"]);
  });

  it("joins a dram and its note in one record", () => {
    const dram = createDramFixture({ at: "2027-01-03T20:00:00Z" });
    const entry = createJournalEntryFixture({ date: "2027-01-03", dramId: dram.id });

    const timeline = buildBottleTimeline({ drams: [dram], journalEntries: [entry] });

    expect(timeline).toMatchObject([{ dram, entry }]);
  });

  it("keeps a dram on its own date when its note has moved to another", () => {
    const dram = createDramFixture({ at: "2027-01-03T20:00:00Z" });
    const entry = createJournalEntryFixture({ date: "2027-01-05", dramId: dram.id });

    const timeline = buildBottleTimeline({ drams: [dram], journalEntries: [entry] });

    expect(getIds(timeline)).toEqual([entry.id, dram.id]);
  });

  it("leaves out an undone dram", () => {
    expect(buildBottleTimeline({ drams: [createDramFixture({ undone: true })] })).toEqual([]);
  });
});

it.each([
  ["all", ["dram", "linked-note", "note"]],
  ["notes", ["linked-note", "note"]],
  ["drams", ["dram", "linked-note"]],
])("filterTimeline with %s keeps %j", (filter, expectedIds) => {
  const timeline = buildBottleTimeline({
    drams: [createDramFixture({ id: "dram" }), createDramFixture({ id: "linked-dram" })],
    journalEntries: [
      createJournalEntryFixture({ id: "note" }),
      createJournalEntryFixture({ id: "linked-note", dramId: "linked-dram" }),
    ],
  });

  expect(getIds(filterTimeline(timeline, filter)).sort()).toEqual(expectedIds);
});
