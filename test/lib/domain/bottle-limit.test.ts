import { unarchiveBottles } from "@/lib/domain/archiving";
import { getActiveBottleCount } from "@/lib/domain/bottle-limit";
import { addBottles, editBottle, finishBottle } from "@/lib/domain/bottles";
import { combineChanges } from "@/lib/domain/catalog-change";
import { logDram, undoDram } from "@/lib/domain/drams";
import { ProRequiredError } from "@/lib/domain/errors";
import {
  applyChange,
  createBottleFixture,
  createBottleFixtures,
  createCatalogFixture,
} from "@test/support/fixtures";

const archivedBottle = createBottleFixture({ archived: true });
const finishedBottle = createBottleFixture({ status: "finished", fillPercent: 0 });
const addOneBottle = addBottles([createBottleFixture()]);

function createCatalogWithActiveCount(activeCount, settings = {}) {
  const bottles = [...createBottleFixtures(activeCount), archivedBottle, finishedBottle];
  return createCatalogFixture({ bottles, settings });
}

it.each([
  ["adding", addOneBottle],
  ["unarchiving", unarchiveBottles([archivedBottle.id])],
  ["reopening", editBottle(finishedBottle.id, { status: "open" })],
])("requires Pro for %s at 15 active bottles", (_name, change) => {
  expect(() => applyChange(createCatalogWithActiveCount(15), change)).toThrow(ProRequiredError);
});

it("allows the 15th active bottle", () => {
  const { bottles } = applyChange(createCatalogWithActiveCount(14), addOneBottle);

  expect(getActiveBottleCount(bottles)).toBe(15);
});

it("refuses a quantity that fits only in part", () => {
  const change = addBottles(createBottleFixtures(3));

  expect(() => applyChange(createCatalogWithActiveCount(13), change)).toThrow(ProRequiredError);
});

it("allows adding a finished bottle at the limit", () => {
  const { bottles } = applyChange(createCatalogWithActiveCount(15), addBottles([finishedBottle]));

  expect(bottles).toHaveLength(18);
});

it("keeps a restored collection above the limit editable", () => {
  const catalog = createCatalogWithActiveCount(200);

  const { bottles } = applyChange(catalog, editBottle(catalog.bottles[0].id, { name: "Renamed" }));

  expect(bottles[0].name).toBe("Renamed");
});

it("allows an undo that reopens a 16th bottle", () => {
  const fullCatalog = createCatalogWithActiveCount(15);
  const { id } = fullCatalog.bottles[0];
  const catalog = applyChange(
    fullCatalog,
    combineChanges(logDram(id, { pouredMl: 700 }), finishBottle(id), addOneBottle),
  );

  const { bottles } = applyChange(catalog, undoDram(id, catalog.bottles[0].drams[0].id));

  expect(getActiveBottleCount(bottles)).toBe(16);
});

it("allows a 16th bottle with Pro", () => {
  const { bottles } = applyChange(
    createCatalogWithActiveCount(15, { proUnlocked: true }),
    addOneBottle,
  );

  expect(getActiveBottleCount(bottles)).toBe(16);
});

it("names the limit of 10,000 bottles, even with Pro", () => {
  const catalog = createCatalogWithActiveCount(9998, { proUnlocked: true });

  expect(() => applyChange(catalog, addOneBottle)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining("10,000 bottles") }),
  );
});
