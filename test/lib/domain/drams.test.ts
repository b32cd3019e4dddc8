import fc from "fast-check";

import { editBottle, finishBottle } from "@/lib/domain/bottles";
import { findUndoableDram, logDram, undoDram } from "@/lib/domain/drams";
import { applyToBottle, BOTTLE_ID } from "@test/support/bottle-changes";

const pourDram = (pouredMl, input = {}) => logDram(BOTTLE_ID, { pouredMl, ...input });
const undoDramAt = (index) => (catalog, context) =>
  undoDram(BOTTLE_ID, catalog.bottles[0].drams.at(index).id)(catalog, context);

const openedInJanuary = { status: "open", openedAt: "2027-01-05" };
const pourInDecember = pourDram(30, { date: "2026-12-24" });

describe("logDram", () => {
  it("reaches exactly 0 after fourteen 50 ml drams from 700 ml", () => {
    const bottle = applyToBottle({ sizeMl: 700 }, ...Array(14).fill(pourDram(50)));

    expect(bottle.fillPercent).toBe(0);
  });

  it("reaches exactly 0 whenever the pours add up to the size", () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 5, max: 100 }), { minLength: 10, maxLength: 45 }),
        (pours) => {
          const sizeMl = pours.reduce((sum, pouredMl) => sum + pouredMl);

          const bottle = applyToBottle({ sizeMl }, ...pours.map((pouredMl) => pourDram(pouredMl)));

          expect(bottle.fillPercent).toBe(0);
        },
      ),
    );
  });

  it("stops at 0 when the pour exceeds what is left", () => {
    expect(applyToBottle({ fillPercent: 2 }, pourDram(50)).fillPercent).toBe(0);
  });

  it("dates the dram, its note and the opening on a backdated day", () => {
    const bottle = applyToBottle({}, pourDram(30, { date: "2026-12-24", note: "Smoky" }));

    expect(bottle).toMatchObject({
      openedAt: "2026-12-24",
      drams: [{ at: expect.stringMatching(/^2026-12-24T/) }],
      journalEntries: [{ date: "2026-12-24" }],
    });
  });

  it("moves the opening date back to an earlier dram", () => {
    expect(applyToBottle(openedInJanuary, pourInDecember).openedAt).toBe("2026-12-24");
  });

  it("keeps the opening date for a later dram", () => {
    expect(applyToBottle(openedInJanuary, pourDram(30)).openedAt).toBe("2027-01-05");
  });

  it("invents no opening date for a bottle that was already open", () => {
    expect(applyToBottle({ status: "open" }, pourInDecember).openedAt).toBeUndefined();
  });

  it("links a note to its dram", () => {
    const { drams, journalEntries } = applyToBottle({}, pourDram(30, { note: "Smoky" }));

    expect(journalEntries).toMatchObject([{ text: "Smoky", dramId: drams[0].id }]);
  });

  it("saves the size given for a bottle without one", () => {
    const bottle = applyToBottle({ sizeMl: undefined }, pourDram(50, { sizeMl: 500 }));

    expect(bottle).toMatchObject({ sizeMl: 500, fillPercent: 90 });
  });

  it.each([
    ["finished", { status: "finished", fillPercent: 0 }],
    ["archived", { archived: true }],
  ])("refuses a %s bottle", (_name, overrides) => {
    expect(() => applyToBottle(overrides, pourDram(30))).toThrow("must be active");
  });

  it.each([0, -5, 1.5, NaN])("refuses a pour of %d ml", (pouredMl) => {
    expect(() => applyToBottle({}, pourDram(pouredMl))).toThrow("positive integer");
  });
});

describe("finishBottle", () => {
  it("dates the finish on the day of a backdated last dram", () => {
    const lastDram = pourDram(700, { date: "2026-12-31" });

    expect(applyToBottle({}, lastDram, finishBottle(BOTTLE_ID)).finishedAt).toBe("2026-12-31");
  });

  it("never dates the finish before another dram", () => {
    const drams = [pourDram(670, { date: "2027-01-02" }), pourInDecember];

    expect(applyToBottle({}, ...drams, finishBottle(BOTTLE_ID)).finishedAt).toBe("2027-01-02");
  });

  it("dates the finish today when an edit emptied the bottle", () => {
    const changes = [pourInDecember, editBottle(BOTTLE_ID, { fillPercent: 0 })];

    expect(applyToBottle({}, ...changes, finishBottle(BOTTLE_ID)).finishedAt).toBe("2027-01-09");
  });
});

describe("undoDram", () => {
  it("restores the opening date after drams on any dates", () => {
    const dateArbitrary = fc.integer({ min: 1, max: 9 }).map((day) => `2027-01-0${day}`);
    fc.assert(
      fc.property(fc.array(dateArbitrary, { maxLength: 6 }), (dates) => {
        const drams = dates.map((date) => pourDram(30, { date }));
        const undos = dates.map((_, index) => undoDramAt(index)).reverse();

        expect(applyToBottle(openedInJanuary, ...drams, ...undos).openedAt).toBe("2027-01-05");
      }),
    );
  });

  it("keeps an opening date that was edited after the dram", () => {
    const edit = editBottle(BOTTLE_ID, { openedAt: "2026-11-01" });

    const bottle = applyToBottle(openedInJanuary, pourInDecember, edit, undoDramAt(-1));

    expect(bottle.openedAt).toBe("2026-11-01");
  });

  it("restores the exact fill and status", () => {
    const stateArbitrary = fc.record({
      status: fc.constantFrom("sealed", "open"),
      fillPercent: fc.double({ min: 0.01, max: 100, noNaN: true }),
    });
    fc.assert(
      fc.property(stateArbitrary, fc.integer({ min: 1, max: 900 }), (state, pouredMl) => {
        expect(applyToBottle(state, pourDram(pouredMl), undoDramAt(-1))).toMatchObject({
          ...state,
        });
      }),
    );
  });

  it("keeps the dram, marked as undone", () => {
    expect(applyToBottle({}, pourDram(30), undoDramAt(-1)).drams).toMatchObject([{ undone: true }]);
  });

  it("removes only the linked note", () => {
    const changes = [pourDram(30, { note: "First" }), pourDram(30, { note: "Second" })];

    const bottle = applyToBottle({}, ...changes, undoDramAt(-1));

    expect(bottle.journalEntries).toMatchObject([{ text: "First" }]);
  });

  it("reverses finishing and opening", () => {
    const bottle = applyToBottle({}, pourDram(700), finishBottle(BOTTLE_ID), undoDramAt(-1));

    expect(bottle).toMatchObject({ status: "sealed", openedAt: undefined, finishedAt: undefined });
  });

  it("refuses any dram but the latest", () => {
    expect(() => applyToBottle({}, pourDram(30), pourDram(30), undoDramAt(0))).toThrow(
      "not the undoable",
    );
  });

  it("refuses to undo a dram twice", () => {
    expect(() => applyToBottle({}, pourDram(30), undoDramAt(0), undoDramAt(0))).toThrow(
      "not the undoable",
    );
  });
});

describe("findUndoableDram", () => {
  it("returns the last entered dram, whatever its date", () => {
    const bottle = applyToBottle({}, pourDram(30), pourDram(25, { date: "2020-01-01" }));

    expect(findUndoableDram(bottle).pouredMl).toBe(25);
  });

  it.each([{ fillPercent: 50 }, { sizeMl: 1000 }])("returns none after the edit %j", (edit) => {
    expect(
      findUndoableDram(applyToBottle({}, pourDram(30), editBottle(BOTTLE_ID, edit))),
    ).toBeUndefined();
  });

  it("ignores an edit of another field", () => {
    const bottle = applyToBottle({}, pourDram(30), editBottle(BOTTLE_ID, { name: "Renamed" }));

    expect(findUndoableDram(bottle)).toBe(bottle.drams[0]);
  });
});
