import { getButton } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

testScreenState("more", { url: "/more?sample=12", mainAction: "About" });

testScreenState("preferences", { url: "/preferences?sample=0", mainAction: /^Bottle size/ });

testScreenState("preferences-pour", {
  url: "/preferences?sample=0",
  prepare: (page) => getButton(page, /^Pour/).click(),
  mainAction: "Save",
});

testScreenState("about", { url: "/about?sample=0", mainAction: "Open-source notices" });

testScreenState("notices", { url: "/notices?sample=0", mainAction: /^OFL/ });

testScreenState("notices-license", {
  url: "/notices?sample=0",
  prepare: (page) => getButton(page, /^OFL/).click(),
  mainAction: (page) => page.getByRole("heading", { name: "License text" }),
});
