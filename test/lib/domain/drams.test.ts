import fc from "fast-check";

import { editBottle, finishBottle } from "@/lib/domain/bottles";
import { findUndoableDram, logDram, undoDram } from "@/lib/domain/drams";
import { applyToBottle, BOTTLE_ID } from "@test/support/bottle-changes";

const pourDram = (pouredMl, input = {}) => logDram(BOTTLE_ID, { pouredMl, ...input });
const undoDramAt = (index) => (catalog, context) =>
  undoDram(BOTTLE_ID, catalog.bottles[0].drams.at(index).id)(catalog, context);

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

describe("undoDram", () => {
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
