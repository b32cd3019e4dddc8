import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { subDays } from "date-fns/subDays";
import fc from "fast-check";

import { calculateCollectionTotals } from "@/lib/domain/valuation";
import { calculateValueTrend } from "@/lib/domain/value-trend";
import { toCalendarDate } from "@/lib/format/dates";
import { createBottleFixture, createValueEntryFixture, TEST_NOW } from "@test/support/fixtures";

const CURRENCIES = ["GBP", "EUR", "JPY", "KWD"];
const DAYS_PER_STEP = 9;
const MAX_STEP_COUNT = 50;

/** Dates are few, so that ties are common. A negative `minStepCount` allows future dates. */
function createCollectionArbitrary(minStepCount) {
  const date = fc
    .integer({ min: minStepCount, max: MAX_STEP_COUNT })
    .map((stepCount) => toCalendarDate(subDays(TEST_NOW, stepCount * DAYS_PER_STEP)));
  const time = fc.constantFrom("T00:10:00+13:00", "T12:00:00Z", "T23:30:00-08:00");
  const valueEntry = fc.record({
    amount: fc.nat(1_000_000).map((thousandths) => thousandths / 1000),
    currency: fc.constantFrom(...CURRENCIES),
    recordedAt: fc.tuple(date, time).map((parts) => parts.join("")),
  });
  const bottle = fc.record({
    status: fc.constantFrom("sealed", "open", "finished"),
    finishedAt: fc.option(date, { nil: undefined }),
    archived: fc.boolean(),
    archivedAt: fc.option(date, { nil: undefined }),
    valueEntries: fc.array(valueEntry.map(createValueEntryFixture)),
  });
  return fc.array(bottle.map(createBottleFixture));
}

/** The reference: rebuilds the collection as it stood on `date`, and totals it. */
function calculateTotalsOnDate(bottles, date) {
  const hasPassed = (exitDate) => exitDate === undefined || exitDate <= date;
  const pastBottles = bottles.map((bottle) => ({
    ...bottle,
    status: bottle.status === "finished" && hasPassed(bottle.finishedAt) ? "finished" : "open",
    archived: bottle.archived && hasPassed(bottle.archivedAt),
    valueEntries: bottle.valueEntries.filter(({ recordedAt }) => recordedAt.slice(0, 10) <= date),
  }));
  return calculateCollectionTotals(pastBottles);
}

function getTotalAmount({ totals }, currency) {
  return totals.find((total) => total.currency === currency)?.amount ?? 0;
}

function calculateAmounts(overrides, values, currency = "GBP") {
  const bottle = createBottleFixture({
    ...overrides,
    valueEntries: values.map(createValueEntryFixture),
  });
  const points = calculateValueTrend([bottle], TEST_NOW).get(currency) ?? [];
  return Object.fromEntries(points.map(({ month, amount }) => [month, amount]));
}

const OCTOBER_VALUE = { amount: 100, recordedAt: "2026-10-15T12:00:00Z" };

it("equals a month-by-month reference calculation", () => {
  const start = subDays(TEST_NOW, MAX_STEP_COUNT * DAYS_PER_STEP);
  const monthEnds = eachMonthOfInterval({ start, end: TEST_NOW }).map((month) =>
    toCalendarDate(endOfMonth(month)),
  );
  fc.assert(
    fc.property(
      createCollectionArbitrary(0),
      fc.constantFrom(...CURRENCIES),
      (bottles, currency) => {
        const points = calculateValueTrend(bottles, TEST_NOW).get(currency) ?? [];
        const amounts = monthEnds.map(
          (date) => points.find(({ month }) => date.startsWith(month))?.amount ?? 0,
        );
        const expectedAmounts = monthEnds.map((date) =>
          getTotalAmount(calculateTotalsOnDate(bottles, date), currency),
        );
        expect(amounts).toEqual(expectedAmounts);
      },
    ),
    { numRuns: 300 },
  );
});

it("ends at the Collection totals, even with missing or future dates", () => {
  fc.assert(
    fc.property(
      createCollectionArbitrary(-20),
      fc.constantFrom(...CURRENCIES),
      (bottles, currency) => {
        const lastPoint = calculateValueTrend(bottles, TEST_NOW).get(currency)?.at(-1);
        expect(lastPoint?.amount ?? 0).toBe(
          getTotalAmount(calculateCollectionTotals(bottles), currency),
        );
      },
    ),
    { numRuns: 300 },
  );
});

it("carries a value forward to the current month", () => {
  expect(calculateAmounts({}, [OCTOBER_VALUE])).toEqual({
    "2026-10": 100,
    "2026-11": 100,
    "2026-12": 100,
    "2027-01": 100,
  });
});

it("puts a value from 23:30 on the last day in that month", () => {
  expect(calculateAmounts({}, [{ amount: 100, recordedAt: "2026-12-31T23:30:00-08:00" }])).toEqual({
    "2026-12": 100,
    "2027-01": 100,
  });
});

it("counts a sold bottle until the date of its sale", () => {
  const sale = { archived: true, archivedAt: "2026-12-03" };

  expect(Object.values(calculateAmounts(sale, [OCTOBER_VALUE]))).toEqual([100, 100, 0, 0]);
});

it("leaves out a bottle that was finished on an unknown date", () => {
  expect(calculateAmounts({ status: "finished" }, [OCTOBER_VALUE])).toEqual({});
});

it("moves a revalued bottle from its old currency to its new one", () => {
  const values = [
    OCTOBER_VALUE,
    { amount: 130, currency: "EUR", recordedAt: "2026-12-01T12:00:00Z" },
  ];

  expect(Object.values(calculateAmounts({}, values, "GBP"))).toEqual([100, 100, 0, 0]);
  expect(calculateAmounts({}, values, "EUR")).toEqual({ "2026-12": 130, "2027-01": 130 });
});
