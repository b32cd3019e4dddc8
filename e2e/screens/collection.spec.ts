import { getButton } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const url = "/?sample=12";
const DAY_MS = 24 * 60 * 60 * 1000;

function enterQuery(page, query) {
  return page.getByRole("searchbox", { name: "Search bottles" }).fill(query);
}

async function selectOpenBottles(page) {
  await page.getByRole("radio", { name: "Open" }).click();
  await getButton(page, "Select all").click();
  await page.getByRole("checkbox", { name: /^Ardbeg/ }).click();
}

testScreenState("collection", { url, mainAction: /^Ardbeg/ });

testScreenState("collection-empty", { url: "/?sample=0", mainAction: "Import a spreadsheet" });

testScreenState("collection-long-text", { url: "/?sample=extreme", mainAction: "Sort" });

testScreenState("collection-5000", { url: "/?sample=5000&pro=on", mainAction: "Sort" });

testScreenState("collection-shelves", {
  url,
  prepare: async (page) => {
    await getButton(page, "Show as shelves").click();
    await getButton(page, /^Ardbeg Uigeadail, 62%/).scrollIntoViewIfNeeded();
  },
  mainAction: /^Ardbeg/,
});

testScreenState("collection-search", {
  url,
  prepare: (page) => enterQuery(page, "sprinbank"),
  mainAction: "1 on wishlist",
});

testScreenState("collection-no-results", {
  url,
  prepare: (page) => enterQuery(page, "Port Ellen"),
  mainAction: "Show all active bottles",
});

testScreenState("collection-filter", {
  url,
  prepare: async (page) => {
    await getButton(page, "Filter").click();
    await page.getByRole("checkbox", { name: "Single malt" }).click();
  },
  mainAction: /^Show \d+ bottles/,
});

testScreenState("collection-sort", {
  url,
  prepare: (page) => getButton(page, "Sort").click(),
  mainAction: "Done",
});

testScreenState("collection-selection", {
  url,
  prepare: selectOpenBottles,
  mainAction: "Stop selecting",
});

testScreenState("collection-move", {
  url,
  prepare: async (page) => {
    await selectOpenBottles(page);
    if (await getButton(page, "Actions").isVisible()) await getButton(page, "Actions").click();
    await getButton(page, "Move").click();
  },
  mainAction: /^Move \d+ bottles/,
});

testScreenState("collection-backup-reminder", {
  url,
  prepare: async (page) => {
    await getButton(page, "Sort").waitFor();
    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
    await page.goto("/");
  },
  mainAction: "Back up",
});
