import { getFieldText, photographLabel, renderAddBottle } from "@test/support/bottle-form";
import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

it("check 11: proposes the name, age, strength, size and cask number of a clear label", async () => {
  await renderAddBottle();

  await photographLabel();

  const proposals = ["Name", "Age", "Strength", "Size", "Cask number"].map(getFieldText);
  expect(proposals).toEqual(["Caol Ila 14", "14", "57.4", "700", "3107"]);
});

it("saves a bottle from its label in 5 taps from the Collection, without typing", async () => {
  const { loadCatalog } = await renderApp();

  for (const name of ["Add bottle", "Read label", "Take a photo", "Use 8 details", "Save bottle"]) {
    await pressButton(name);
  }

  expect((await loadCatalog()).bottles).toMatchObject([
    {
      name: "Caol Ila 14",
      age: 14,
      strengthAbv: 57.4,
      sizeMl: 700,
      caskNumber: "3107",
      distillery: "Caol Ila",
      region: "Islay",
      country: "Scotland",
      category: "single malt",
      photos: [{ isPrimary: true }],
    },
  ]);
});
