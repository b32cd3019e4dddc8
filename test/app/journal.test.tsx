import { fireEvent, screen } from "@testing-library/react-native";

import { renderBottleScreen } from "@test/support/bottle-screen";
import { runAccessibilityAction } from "@test/support/collection";
import { createBottleFixture, createJournalEntryFixture } from "@test/support/fixtures";
import { enterText, pressButton, pressControl, setSliderValue } from "@test/support/interactions";
import { createDramFixture } from "@test/support/journal-fixtures";
import { renderApp } from "@test/support/render-app";

function renderBottleWithNotes(...entries) {
  return renderBottleScreen({ journalEntries: entries.map(createJournalEntryFixture) });
}

describe("tasting note", () => {
  it("shows a new note on its bottle, dated today", async () => {
    await renderBottleWithNotes();

    await pressButton("Add note");
    await setSliderValue("Rating", 90);
    await pressButton("Raise rating");
    await enterText("Nose", "Fig");
    await pressButton("Save note");

    expect(screen.getByRole("button", { name: /Nose Fig/ })).toHaveTextContent(/^919 Jan 2027/);
  });

  it("lets a screen reader raise the rating, up to 100", async () => {
    await renderBottleWithNotes({ rating: 97, text: "Tight" });
    await pressButton(/Tight/);

    await runAccessibilityAction(screen.getByRole("adjustable", { name: "Rating" }), "increment");

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 100 });
  });

  it("removes a cleared rating and keeps the words", async () => {
    const { loadCatalog } = await renderBottleWithNotes({ rating: 88, text: "Tight" });

    await pressButton(/Tight/);
    await pressButton("Clear rating");
    await pressButton("Save note");

    const [{ rating, text }] = (await loadCatalog()).bottles[0].journalEntries;
    expect({ rating, text }).toEqual({ rating: undefined, text: "Tight" });
  });

  it("refuses an empty note", async () => {
    await renderBottleWithNotes();

    await pressButton("Add note");
    await pressButton("Save note");

    expect(screen.getByText("Add a rating, or a few words in any field.")).toBeVisible();
  });

  it("keeps the form when the write fails", async () => {
    const { services } = await renderBottleWithNotes();
    await pressButton("Add note");
    await enterText("Palate", "Walnut");
    services.writeFailures.failAfterWrites(0);

    await pressButton("Save note");

    expect(screen.getByText(/^Couldn't save/)).toBeVisible();
    expect(screen.getByLabelText("Palate")).toHaveDisplayValue("Walnut");
  });

  it("deletes a note after confirmation", async () => {
    await renderBottleWithNotes({ text: "Tight" });

    await pressButton(/Tight/);
    await pressButton("Delete note");
    await pressButton("Delete");

    expect(screen.getByText(/^No notes yet/)).toBeVisible();
  });

  it("offers the user's most used word first for the focused field", async () => {
    await renderBottleWithNotes({ nose: "Fig", palate: "Tar, kippers" }, { palate: "Kippers" });
    await pressButton("Add note");

    fireEvent(screen.getByLabelText("Palate"), "focus");
    await pressButton(screen.getAllByText(/^\+ /)[0].props.children);

    expect(screen.getByLabelText("Palate")).toHaveDisplayValue("Kippers");
  });
});

describe("journal", () => {
  const bottles = [
    createBottleFixture({
      name: "Ardbeg 10",
      journalEntries: [createJournalEntryFixture({ date: "2026-06-01", nose: "Bonfire" })],
    }),
    createBottleFixture({
      name: "Talisker 18",
      drams: [createDramFixture({ at: "2026-12-24T21:00:00Z" })],
    }),
  ];

  function getListedNames() {
    return screen.queryAllByText(/^(Ardbeg|Talisker)/).map(({ props }) => props.children);
  }

  it("lists the notes and drams of all bottles, newest first", async () => {
    await renderApp({ bottles, initialUrl: "/journal" });

    expect(getListedNames()).toEqual(["Talisker 18", "Ardbeg 10"]);
  });

  it("finds a note by a misspelled word", async () => {
    await renderApp({ bottles, initialUrl: "/journal" });

    await enterText("Search notes and bottles", "bonfyre");

    expect(getListedNames()).toEqual(["Ardbeg 10"]);
  });

  it("drops a deleted note from the search results", async () => {
    await renderApp({ bottles, initialUrl: "/journal" });
    await enterText("Search notes and bottles", "bonfire");

    await pressButton("Ardbeg 10");
    await pressButton("Delete note");
    await pressButton("Delete");

    expect(screen.getByText("No entries match")).toBeVisible();
  });

  it("clears the search and the filter when nothing matches both", async () => {
    await renderApp({ bottles, initialUrl: "/journal" });
    await enterText("Search notes and bottles", "ardbeg");
    await pressControl("radio", "Drams");

    await pressButton("Show all entries");

    expect(getListedNames()).toHaveLength(2);
  });

  it("says so when there is nothing to list", async () => {
    await renderApp({ initialUrl: "/journal" });

    expect(screen.getByText("No notes or drams yet")).toBeVisible();
  });
});
