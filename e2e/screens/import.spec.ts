import { getButton } from "../support/interactions";
import { testScreenState } from "../support/screen-state";
import { openSpreadsheet } from "../support/spreadsheets";

const url = "/import?sample=0";
const mainAction = /^Import \d+ bottles?$/;

testScreenState("import-start", { url, mainAction: "Choose a file" });

testScreenState("import-refused", {
  url,
  prepare: (page) => openSpreadsheet(page, "stray-quote.csv"),
  mainAction: "Choose a file",
});

testScreenState("import-mapping", {
  url,
  prepare: (page) => openSpreadsheet(page, "my-whisky.csv"),
  mainAction,
});

testScreenState("import-free-limit", {
  url: "/import?sample=12",
  prepare: (page) => openSpreadsheet(page, "bourbon-proof.csv"),
  mainAction,
});

testScreenState("import-field-picker", {
  url,
  prepare: async (page) => {
    await openSpreadsheet(page, "my-whisky.csv");
    await getButton(page, "Proof: Strength").click();
  },
  mainAction: (page) => page.getByRole("radio", { name: "Notes" }),
});

testScreenState("import-headings", {
  url,
  prepare: async (page) => {
    await openSpreadsheet(page, "formatted-cells.xlsx");
    await getButton(page, /^Change/).click();
    await getButton(page, /^Headings/).click();
  },
  mainAction: (page) => page.getByRole("radio", { name: /^Row 4/ }),
});

testScreenState("import-review", {
  url,
  prepare: async (page) => {
    await openSpreadsheet(page, "bad-rows.csv");
    await getButton(page, "Review").click();
    await page.getByRole("checkbox", { name: "Import row 4 anyway" }).click();
  },
  mainAction: "Done",
});

testScreenState("import-review-sections", {
  url,
  prepare: async (page) => {
    await openSpreadsheet(page, "sections.csv");
    await getButton(page, "Review").click();
  },
  mainAction: "Done",
});

testScreenState("import-result", {
  url: "/import?sample=12",
  prepare: async (page) => {
    await openSpreadsheet(page, "my-whisky.csv");
    await getButton(page, mainAction).click();
  },
  mainAction: "View collection",
});

testScreenState("export", { url: "/export?sample=12", mainAction: "Share" });

testScreenState("export-empty", { url: "/export?sample=0", mainAction: "Add a bottle" });
