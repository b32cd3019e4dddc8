import { getButton } from "../support/interactions";
import { testScreenState } from "../support/screen-state";

const GUIDE_STATES = ["add-bottle", "label", "dram", "value", "backup"];

testScreenState("age-gate", { url: "/", mainAction: "Yes, I am" });

testScreenState("age-gate-declined", {
  url: "/",
  prepare: (page) => getButton(page, "No, not yet").click(),
  mainAction: "Go back",
});

for (const [stepIndex, stateName] of GUIDE_STATES.entries()) {
  testScreenState(`guide-${stateName}`, {
    url: "/getting-started?sample=0",
    prepare: async (page) => {
      for (let index = 0; index < stepIndex; index += 1) await getButton(page, "Next").click();
      // Hovering waits until the carousel has stopped moving.
      await page.getByText(`Step ${stepIndex + 1} of 5`).hover();
    },
    mainAction: /^(Next|Done)$/,
  });
}
