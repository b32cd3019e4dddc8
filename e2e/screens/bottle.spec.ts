import { getButton, getTextBox } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const url = "/bottles/springbank?sample=12";

async function chooseMenuItem(page, name) {
  await getButton(page, "More actions").click();
  await getButton(page, name).click();
}

async function pourLastDram(page) {
  await getButton(page, "Log dram").click();
  await getTextBox(page, "Pour size in ml").fill("525");
  await getButton(page, "Pour 525 ml").click();
}

testScreenState("bottle", { url, mainAction: "Log dram" });

testScreenState("bottle-long-text", {
  url: "/bottles/springbank?sample=extreme",
  mainAction: "Log dram",
});

testScreenState("bottle-history", {
  url,
  prepare: (page) => getButton(page, "Undo latest dram").scrollIntoViewIfNeeded(),
  mainAction: "Undo latest dram",
});

testScreenState("bottle-menu", {
  url,
  prepare: (page) => getButton(page, "More actions").click(),
  mainAction: "Delete",
});

testScreenState("bottle-archive", {
  url,
  prepare: async (page) => {
    await chooseMenuItem(page, "Archive");
    await page.getByRole("radio", { name: "Sold" }).click();
  },
  mainAction: "Archive",
});

testScreenState("bottle-archive-details", {
  url,
  prepare: async (page) => {
    await chooseMenuItem(page, "Archive");
    await page.getByRole("radio", { name: "Sold" }).click();
    await getButton(page, "Archive").click();
    await chooseMenuItem(page, "Edit archive details");
  },
  mainAction: "Save",
});

testScreenState("bottle-delete", {
  url,
  prepare: (page) => chooseMenuItem(page, "Delete"),
  mainAction: "Delete bottle",
});

testScreenState("bottle-finished", {
  url,
  prepare: async (page) => {
    await pourLastDram(page);
    await page.getByRole("dialog").getByRole("button", { name: "Mark finished" }).click();
  },
  mainAction: "Reopen",
});

testScreenState("bottle-not-found", {
  url: "/bottles/unknown?sample=0",
  mainAction: "Go to Collection",
});

testScreenState("dram", {
  url,
  prepare: (page) => getButton(page, "Log dram").click(),
  mainAction: "Pour 30 ml",
});

testScreenState("dram-poured", {
  url,
  prepare: async (page) => {
    await getButton(page, "Log dram").click();
    await getButton(page, "Pour 30 ml").click();
  },
  mainAction: "Log dram",
});

testScreenState("dram-last", { url, prepare: pourLastDram, mainAction: "Not yet" });

testScreenState("dram-size-missing", {
  url,
  prepare: async (page) => {
    await getButton(page, "Edit bottle").click();
    await getTextBox(page, "Size").fill("");
    await getButton(page, "Save bottle").click();
    await getButton(page, "Log dram").click();
  },
  mainAction: "Continue",
});

testScreenState("value", {
  url,
  prepare: (page) => getButton(page, "Add value").click(),
  mainAction: "Save value",
});

testScreenState("value-currency", {
  url,
  prepare: async (page) => {
    await getButton(page, "Add value").click();
    await getButton(page, /^Currency/).click();
  },
  mainAction: (page) => page.getByRole("radio", { name: /^GBP/ }),
});

testScreenState("value-date", {
  url,
  prepare: async (page) => {
    await getButton(page, "Add value").click();
    await getButton(page, /^Date/).click();
  },
  mainAction: "Today",
});
