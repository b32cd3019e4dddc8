import { screen } from "@testing-library/react-native";

import { createBottleFixture, createValueEntryFixture } from "@test/support/fixtures";
import { renderApp } from "@test/support/render-app";

it("check 6: shows separate GBP and EUR totals", async () => {
  const poundValues = [
    createValueEntryFixture({ amount: 120, currency: "GBP", recordedAt: "2026-02-01T12:00:00Z" }),
    createValueEntryFixture({ amount: 165, currency: "GBP", recordedAt: "2026-09-01T12:00:00Z" }),
  ];
  const euroValues = [createValueEntryFixture({ amount: 95, currency: "EUR" })];

  await renderApp({
    bottles: [poundValues, euroValues].map((valueEntries) => createBottleFixture({ valueEntries })),
  });

  expect(screen.getByLabelText(/^GBP total/)).toHaveTextContent("£165GBP · 1 bottle");
  expect(screen.getByLabelText(/^EUR total/)).toHaveTextContent("€95EUR · 1 bottle");
});
