import { getButton, getTextBox } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const url = "/insights?sample=12&pro=on";

function scrollToHeading(page, name) {
  return page.getByRole("heading", { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = "32px";
    heading.scrollIntoView();
  });
}

async function addBottle(page) {
  await getButton(page, "Add a bottle").click();
  await getTextBox(page, "Name").fill("Springbank 15");
  await getButton(page, "Save bottle").click();
  await getButton(page, "Save bottle").waitFor({ state: "hidden" });
}

testScreenState("insights", { url, mainAction: "Valuation report" });

testScreenState("insights-month", {
  url: "/insights?sample=5000&pro=on",
  prepare: async (page) => {
    await page.getByRole("radio", { name: "All" }).click();
    await page.getByRole("slider").tap();
    await page.getByText(/^End of /).waitFor();
  },
  mainAction: "Valuation report",
});

testScreenState("insights-breakdowns", {
  url,
  prepare: (page) => scrollToHeading(page, "Value against price paid"),
  mainAction: /^Above price paid/,
});

testScreenState("insights-regions", {
  url,
  prepare: (page) => scrollToHeading(page, "By region"),
  mainAction: /^Islay/,
});

testScreenState("insights-categories", {
  url,
  prepare: (page) => scrollToHeading(page, "By category"),
  mainAction: /^Rated 92/,
});

testScreenState("insights-five-currencies", {
  url: "/insights?sample=extreme&pro=on",
  mainAction: "Valuation report",
});

testScreenState("insights-locked", { url: "/insights?sample=12", mainAction: "Upgrade to Pro" });

testScreenState("insights-empty", { url: "/insights?sample=0&pro=on", mainAction: "Add a bottle" });

testScreenState("insights-no-values", {
  url: "/?sample=0&pro=on",
  prepare: async (page) => {
    await addBottle(page);
    await page.goto("/insights");
  },
  mainAction: "Choose a bottle",
});

testScreenState("insights-single-month", {
  url: "/?sample=0&pro=on",
  prepare: async (page) => {
    await addBottle(page);
    await page.goto("/");
    await getButton(page, /^Springbank 15/).click();
    await getButton(page, "Add value").click();
    await getTextBox(page, "Amount").fill("165");
    await getButton(page, "Save value").click();
    await getButton(page, "Save value").waitFor({ state: "hidden" });
    await page.goto("/insights");
  },
  mainAction: "Valuation report",
});
