import { screen } from "@testing-library/react-native";

import { renderBottleScreen } from "@test/support/bottle-screen";
import { pickDate } from "@test/support/calendar";
import { createJournalEntryFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl, pressToastAction } from "@test/support/interactions";
import { advanceTime } from "@test/support/render-app";

const dram = {
  id: "dram",
  pouredMl: 35,
  at: "2026-12-01T20:00:00Z",
  fillBefore: 100,
  fillAfter: 95,
  statusBefore: "open",
  sizeMl: 700,
  undone: false,
};
const pouredBottle = { status: "open", fillPercent: 95, drams: [dram] };

async function pourDefaultDram() {
  await pressButton("Log dram");
  await pressButton("Pour 30 ml");
}

it("offers Undo for 8 seconds", async () => {
  await renderBottleScreen();
  await pourDefaultDram();

  await advanceTime(7500);
  expect(screen.getByText("30 ml poured · 96% left")).toBeVisible();
  await advanceTime(500);
  expect(screen.queryByText("30 ml poured · 96% left")).toBeNull();
});

it("asks for a missing size before the pour", async () => {
  const { loadCatalog } = await renderBottleScreen({ sizeMl: undefined });

  await pressButton("Log dram");
  await pressControl("radio", "500 ml");
  await pressButton("Continue");
  await pressButton("Pour 30 ml");

  expect((await loadCatalog()).bottles[0]).toMatchObject({ sizeMl: 500, fillPercent: 94 });
});

it("offers to mark the bottle finished at 0", async () => {
  await renderBottleScreen({ status: "open", fillPercent: 3 });

  await pourDefaultDram();
  expect(screen.getByText("That was the last dram")).toBeVisible();
  await pressButton("Mark finished");

  expect(screen.getByText("Finished on 9 Jan")).toBeVisible();
});

it("withdraws the offer to finish when the last dram is undone", async () => {
  await renderBottleScreen({ status: "open", fillPercent: 3 });
  await pourDefaultDram();

  await pressToastAction("Undo");

  expect(screen.queryByText("That was the last dram")).toBeNull();
});

it("saves a note on the day of a backdated dram", async () => {
  const { loadCatalog } = await renderBottleScreen();

  await pressButton("Log dram");
  await enterText("Add a note (optional)", "Hogmanay leftovers");
  await pickDate("Date", "2027-01-02");
  await pressButton("Pour 30 ml");

  expect((await loadCatalog()).bottles[0].journalEntries).toMatchObject([
    { date: "2027-01-02", text: "Hogmanay leftovers" },
  ]);
});

it("stores a 1.5 oz pour as 44 ml and shows it as 1.5 oz", async () => {
  const { loadCatalog } = await renderBottleScreen({}, { settings: { volumeUnit: "oz" } });

  await pressButton("Log dram");
  await pressButton("Pour more");
  await pressButton("Pour more");
  await pressButton("Pour 1.5 oz");

  expect((await loadCatalog()).bottles[0].drams[0].pouredMl).toBe(44);
  expect(screen.getByText("1.5 oz")).toBeVisible();
});

it("reports a failed write and keeps the note", async () => {
  const { services } = await renderBottleScreen();
  await pressButton("Log dram");
  await enterText("Add a note (optional)", "Smoky");
  services.writeFailures.failAfterWrites(0);

  await pressButton("Pour 30 ml");

  expect(screen.getByText(/^Couldn't save/)).toBeVisible();
  expect(screen.getByDisplayValue("Smoky")).toBeOnTheScreen();
});

it("asks before the backdrop discards a note", async () => {
  await renderBottleScreen();
  await pressButton("Log dram");
  await enterText("Add a note (optional)", "Smoky");

  await pressButton("Dismiss");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("undoes the latest dram from the history", async () => {
  await renderBottleScreen(pouredBottle);

  await pressButton("Undo latest dram");

  expect(screen.getByText("100%")).toBeVisible();
});

it("undoes one dram for a double tap", async () => {
  const secondDram = { ...dram, id: "second", fillBefore: 95, fillAfter: 90 };
  await renderBottleScreen({ status: "open", fillPercent: 90, drams: [dram, secondDram] });

  await pressButton("Undo latest dram");
  await pressButton("Undo latest dram");

  expect(screen.getByText("95%")).toBeVisible();
});

it("asks before an undo deletes an edited note", async () => {
  const entry = createJournalEntryFixture({ text: "Smoky", dramId: dram.id, editedAt: dram.at });
  const { loadCatalog } = await renderBottleScreen({ ...pouredBottle, journalEntries: [entry] });

  await pressButton("Undo latest dram");
  await pressButton("Cancel");

  expect((await loadCatalog()).bottles[0].journalEntries).toEqual([entry]);
});
