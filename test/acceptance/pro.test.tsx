import { screen } from "@testing-library/react-native";

import { createBottleFixtures, createPhotoFixture } from "@test/support/fixtures";
import { enterText, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

async function saveSixteenthBottle() {
  const app = await renderApp({ bottles: createBottleFixtures(15) });
  await pressButton("Add bottle");
  await enterText("Name", "Talisker 18");
  await pressButton("Save bottle");
  return app;
}

it("check 2: opens the Pro sheet and saves nothing for a 16th active bottle", async () => {
  const { loadCatalog } = await saveSixteenthBottle();

  expect(screen.getByRole("heading", { name: "Room for every bottle" })).toBeVisible();
  expect((await loadCatalog()).bottles).toHaveLength(15);
});

it("check 2: saves the blocked bottle after a purchase", async () => {
  const { loadCatalog } = await saveSixteenthBottle();

  await pressButton("Unlock Pro · £14.99");

  expect((await loadCatalog()).bottles.map(({ name }) => name)).toContain("Talisker 18");
});

it("check 12: opens a PDF with 3 photo entries in the share sheet", async () => {
  const bottles = createBottleFixtures(3).map((bottle) => ({
    ...bottle,
    photos: [createPhotoFixture({ isPrimary: true })],
  }));
  const settings = { proUnlocked: true };
  const { services } = await renderApp({ bottles, settings, initialUrl: "/report" });

  await pressButton("Continue with 3 bottles");
  await pressButton("Create PDF");

  expect(services.pdfPrinter.jobs[0].html.match(/<img [^>]*data:image\/jpeg/g)).toHaveLength(3);
  expect(services.fileExporter.sharedFiles).toEqual([
    { path: "cache/printed/1/dunnage-valuation-2027-01-09.pdf", mimeType: "application/pdf" },
  ]);
});
