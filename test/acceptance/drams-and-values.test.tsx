import { screen } from "@testing-library/react-native";

import { renderBottleScreen } from "@test/support/bottle-screen";
import { enterText, pressButton, pressControl, pressToastAction } from "@test/support/interactions";

async function pour35Ml() {
  await pressButton("Log dram");
  await pressControl("radio", "35 ml");
  await pressButton("Pour 35 ml");
}

it("check 3: shows 95% after a 35 ml dram from a full 700 ml bottle", async () => {
  await renderBottleScreen({ status: "open", sizeMl: 700, fillPercent: 100 });

  await pour35Ml();

  expect(screen.getByText("95%")).toBeVisible();
});

it.each([
  ["open", "Open"],
  ["sealed", "Sealed"],
])("check 4: Undo restores 100%% and the %s status", async (status, expectedBadge) => {
  await renderBottleScreen({ status });
  await pour35Ml();

  await pressToastAction("Undo");

  expect(screen.getByText("100%")).toBeVisible();
  expect(screen.getByText(expectedBadge)).toBeVisible();
});

it("check 5: opens a sealed bottle on its first dram", async () => {
  await renderBottleScreen({ status: "sealed" });

  await pour35Ml();

  expect(screen.getByText("Open since 9 Jan")).toBeVisible();
});

it("check 7: dates a new value today", async () => {
  await renderBottleScreen({});

  await pressButton("Add value");
  await enterText("Amount", "165");
  await pressButton("Save value");

  expect(screen.getByRole("button", { name: /£165/ })).toHaveTextContent(/9 Jan 2027/);
});
