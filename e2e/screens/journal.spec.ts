import { getButton, getTextBox } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

testScreenState("journal", {
  url: "/journal?sample=12",
  mainAction: (page) => page.getByRole("searchbox"),
});

testScreenState("journal-empty", { url: "/journal?sample=0", mainAction: "Go to Collection" });

testScreenState("journal-no-results", {
  url: "/journal?sample=12",
  prepare: (page) => page.getByRole("searchbox").fill("bubblegum"),
  mainAction: "Show all entries",
});

testScreenState("tasting-note", {
  url: "/bottles/springbank/notes/springbank-note-0?sample=12",
  prepare: (page) => getTextBox(page, "Palate").focus(),
  mainAction: "Save note",
});

testScreenState("tasting-note-error", {
  url: "/bottles/talisker/notes/new?sample=extreme",
  prepare: (page) => getButton(page, "Save note").click(),
  mainAction: "Save note",
});
