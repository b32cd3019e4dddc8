import { getButton, getTextBox } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

testScreenState("bottle-form-blank", { url: "/bottles/new?sample=12", mainAction: "Save bottle" });

testScreenState("bottle-form-error", {
  url: "/bottles/springbank/edit?sample=12",
  prepare: async (page) => {
    await getTextBox(page, "Strength").fill("5.74");
    await getButton(page, "Save bottle").click();
  },
  mainAction: "Save bottle",
});
