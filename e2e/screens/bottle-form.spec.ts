import type { Page } from "@playwright/test";

import { chooseFiles, getButton, getTextBox, PHOTO_FIXTURE_PATH } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const ADD_BOTTLE_URL = "/bottles/new?sample=12";

async function photographLabel(page: Page) {
  await getButton(page, /^Read label/).click();
  await chooseFiles(getButton(page, "Take a photo"), PHOTO_FIXTURE_PATH);
}

testScreenState("bottle-form-blank", { url: ADD_BOTTLE_URL, mainAction: "Save bottle" });

testScreenState("bottle-form-error", {
  url: "/bottles/springbank/edit?sample=12",
  prepare: async (page) => {
    await getTextBox(page, "Strength").fill("5.74");
    await getButton(page, "Save bottle").click();
  },
  mainAction: "Save bottle",
});

testScreenState("bottle-form-suggestions", {
  url: ADD_BOTTLE_URL,
  prepare: async (page) => {
    await getTextBox(page, "Distillery").fill("Glen");
    await getButton(page, /^Use Glen/)
      .first()
      .scrollIntoViewIfNeeded();
  },
  mainAction: "Save bottle",
});

testScreenState("bottle-form-copy", {
  url: ADD_BOTTLE_URL,
  prepare: async (page) => {
    await getTextBox(page, "Name").fill("Spr");
    await getButton(page, "Copy Springbank 15").scrollIntoViewIfNeeded();
  },
  mainAction: "Save bottle",
});

testScreenState("bottle-form-more-details", {
  url: ADD_BOTTLE_URL,
  prepare: async (page) => {
    await getTextBox(page, "Quantity").fill("3");
    await getTextBox(page, "Price paid each").fill("60");
    await getButton(page, "More details").click();
    await getTextBox(page, "Bottle number").scrollIntoViewIfNeeded();
  },
  mainAction: "Save 3 bottles",
});

testScreenState("bottle-form-from-label", {
  url: ADD_BOTTLE_URL,
  prepare: async (page) => {
    await photographLabel(page);
    await getButton(page, "Use 8 details").click();
  },
  mainAction: "Save bottle",
});

testScreenState("label-source", {
  url: ADD_BOTTLE_URL,
  prepare: (page) => getButton(page, /^Read label/).click(),
  mainAction: "Take a photo",
});

testScreenState("label-reading", {
  url: `${ADD_BOTTLE_URL}&label=pending`,
  prepare: photographLabel,
  mainAction: "Back",
});

testScreenState("label-proposals", {
  url: ADD_BOTTLE_URL,
  prepare: photographLabel,
  mainAction: "Use 8 details",
});

testScreenState("label-replacements", {
  url: "/bottles/springbank/edit?sample=12",
  prepare: async (page) => {
    await photographLabel(page);
    await getButton(page, "Add the back label").scrollIntoViewIfNeeded();
  },
  mainAction: /^Use \d details?$/,
});

testScreenState("label-unreadable", {
  url: `${ADD_BOTTLE_URL}&label=empty`,
  prepare: photographLabel,
  mainAction: "Retake",
});
