import {
  addJournalEntry,
  calculateAverageRating,
  deleteJournalEntry,
  editJournalEntry,
} from "@/lib/domain/journal-entries";
import { toTimestamp } from "@/lib/format/dates";
import {
  applyChange,
  createBottleFixture,
  createCatalogFixture,
  createJournalEntryFixture,
  TEST_NOW,
} from "@test/support/fixtures";
import { createDramFixture } from "@test/support/journal-fixtures";

const dram = createDramFixture();
const entry = createJournalEntryFixture({ text: "Tight", dramId: dram.id });
const bottle = createBottleFixture({ drams: [dram], journalEntries: [entry] });
const input = { date: "2027-01-03", text: "Opened up" };

function changeBottle(change) {
  return applyChange(createCatalogFixture({ bottles: [bottle] }), change).bottles[0];
}

it("appends a new entry with an id", () => {
  const { journalEntries } = changeBottle(addJournalEntry(bottle.id, input));

  expect(journalEntries).toEqual([entry, { ...input, id: expect.any(String) }]);
});

describe("editJournalEntry", () => {
  it("replaces the content and keeps the link to the dram", () => {
    const { journalEntries } = changeBottle(editJournalEntry(bottle.id, entry.id, input));

    expect(journalEntries).toMatchObject([{ ...input, id: entry.id, dramId: dram.id }]);
  });

  it("records the time of the edit", () => {
    const { journalEntries } = changeBottle(editJournalEntry(bottle.id, entry.id, input));

    expect(journalEntries[0].editedAt).toBe(toTimestamp(TEST_NOW));
  });

  it("stores the edit of an entry that was removed meanwhile", () => {
    const { journalEntries } = changeBottle(editJournalEntry(bottle.id, "removed", input));

    expect(journalEntries).toMatchObject([entry, input]);
  });
});

it("deletes an entry and keeps its dram", () => {
  expect(changeBottle(deleteJournalEntry(bottle.id, entry.id))).toMatchObject({
    journalEntries: [],
    drams: [dram],
  });
});

it.each([
  [[], undefined],
  [[undefined], undefined],
  [[87, undefined, 91], 89],
  [[88, 89], 89],
  [[0, 90], 45],
])("averages the ratings %j as %s", (ratings, expectedAverage) => {
  const journalEntries = ratings.map((rating) => createJournalEntryFixture({ rating }));

  expect(calculateAverageRating(createBottleFixture({ journalEntries }))).toBe(expectedAverage);
});
