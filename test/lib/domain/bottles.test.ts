import { archiveBottles, editArchiveDetails, unarchiveBottles } from "@/lib/domain/archiving";
import { editBottle, finishBottle, moveBottles } from "@/lib/domain/bottles";
import { applyToBottle, BOTTLE_ID } from "@test/support/bottle-changes";

const sale = {
  archiveReason: "sold",
  archivedAt: "2026-11-02",
  salePrice: 200,
  saleCurrency: "GBP",
} as const;

describe("editBottle", () => {
  it("empties and dates a bottle that becomes finished", () => {
    const bottle = applyToBottle(
      { fillPercent: 40 },
      editBottle(BOTTLE_ID, { status: "finished" }),
    );

    expect(bottle).toMatchObject({ fillPercent: 0, finishedAt: "2027-01-09" });
  });

  it("allows a sealed bottle under 100%", () => {
    const bottle = applyToBottle({ status: "sealed" }, editBottle(BOTTLE_ID, { fillPercent: 92 }));

    expect(bottle).toMatchObject({ status: "sealed", fillPercent: 92 });
  });

  it("invents no opening date for a bottle that was already open", () => {
    const bottle = applyToBottle({ status: "open" }, editBottle(BOTTLE_ID, { name: "Renamed" }));

    expect(bottle.openedAt).toBeUndefined();
  });

  it("clears the finishing date of a reopened bottle", () => {
    const finished = { status: "finished", fillPercent: 0, finishedAt: "2026-05-01" };

    const bottle = applyToBottle(
      finished,
      editBottle(BOTTLE_ID, { status: "open", fillPercent: 10 }),
    );

    expect(bottle.finishedAt).toBeUndefined();
  });
});

it("does not finish a bottle that has been refilled", () => {
  const bottle = applyToBottle({ status: "open", fillPercent: 5 }, finishBottle(BOTTLE_ID));

  expect(bottle).toMatchObject({ status: "open", fillPercent: 5 });
});

it("refuses a bulk change that names a deleted bottle", () => {
  expect(() => applyToBottle({}, moveBottles([BOTTLE_ID, "deleted"], "Cellar"))).toThrow(
    "not in the catalog",
  );
});

describe("archiving", () => {
  it("records a sale", () => {
    expect(applyToBottle({}, archiveBottles([BOTTLE_ID], sale))).toMatchObject({
      archived: true,
      ...sale,
    });
  });

  it("keeps the sale when an archived bottle is archived again", () => {
    const change = archiveBottles([BOTTLE_ID], { archiveReason: "gifted" });

    expect(applyToBottle({ archived: true, ...sale }, change)).toMatchObject(sale);
  });

  it("removes the sale price when the sale is corrected to a gift", () => {
    const change = editArchiveDetails(BOTTLE_ID, { archiveReason: "gifted" });

    expect(applyToBottle({ archived: true, ...sale }, change)).toMatchObject({
      archiveReason: "gifted",
      salePrice: undefined,
    });
  });

  it("removes the sale when the bottle is unarchived", () => {
    const bottle = applyToBottle({ archived: true, ...sale }, unarchiveBottles([BOTTLE_ID]));

    expect(bottle).toEqual({ ...applyToBottle({}), updatedAt: bottle.updatedAt });
  });
});
