import { addPhotos } from "../support/attachments";
import { chooseFiles, getButton, getTextBox, PHOTO_FIXTURE_PATH } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const BOTTLE_URL = "/bottles/springbank?sample=12";
const REPORT_URL = "/report?sample=12&pro=on";

async function clickButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

async function pickDocument(page) {
  await getButton(page, "Add document").click();
  await chooseFiles(getButton(page, "Choose a file"), PHOTO_FIXTURE_PATH);
  await getTextBox(page, "Title").fill("Cadenhead's till receipt");
}

testScreenState("pro-sheet", {
  url: "/more?sample=12",
  prepare: (page) => clickButtons(page, /^Dunnage Pro/),
  mainAction: /^Unlock Pro ·/,
});

testScreenState("pro-unavailable", {
  url: `${BOTTLE_URL}&store=offline`,
  prepare: (page) => clickButtons(page, "Add document"),
  mainAction: "Try again",
});

testScreenState("pro-pending", {
  url: "/report?sample=12&store=pending",
  prepare: (page) => clickButtons(page, "Upgrade to Pro", /^Unlock Pro ·/),
  mainAction: "Restore purchase",
});

testScreenState("pro-unlocked", {
  url: "/more?sample=12",
  prepare: (page) => clickButtons(page, /^Dunnage Pro/, /^Unlock Pro ·/),
  mainAction: "Done",
});

testScreenState("attachments", {
  url: `${BOTTLE_URL}&pro=on`,
  prepare: async (page) => {
    await addPhotos(page, 3);
    await pickDocument(page);
    await getButton(page, "Save document").click();
    await getButton(page, /^Edit Cadenhead's/).evaluate((button) => button.scrollIntoView());
  },
  mainAction: "Add document",
});

testScreenState("document-form", {
  url: `${BOTTLE_URL}&pro=on`,
  prepare: pickDocument,
  mainAction: "Save document",
});

testScreenState("document-viewer", {
  url: `${BOTTLE_URL}&pro=on`,
  prepare: async (page) => {
    await pickDocument(page);
    await clickButtons(page, "Save document", /^Cadenhead's till receipt/);
  },
  mainAction: "Share or save",
});

testScreenState("photo-viewer", {
  url: `${BOTTLE_URL}&pro=on`,
  prepare: async (page) => {
    await addPhotos(page, 3);
    await getButton(page, "Open photo 2").click();
  },
  mainAction: "Make cover",
});

testScreenState("report-selection", { url: REPORT_URL, mainAction: /^Continue/ });

testScreenState("report-details", {
  url: REPORT_URL,
  prepare: async (page) => {
    await getButton(page, /^Continue/).click();
    await page.getByRole("radio", { name: "GBP" }).click();
  },
  mainAction: "Create PDF",
});

testScreenState("report-progress", {
  url: `${REPORT_URL}&printer=unresponsive`,
  prepare: (page) => clickButtons(page, /^Continue/, "Create PDF"),
  mainAction: "Cancel",
});

testScreenState("report-ready", {
  url: REPORT_URL,
  prepare: (page) => clickButtons(page, /^Continue/, "Create PDF"),
  mainAction: "Share",
});
