import { expect } from "@playwright/test";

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
      // The whole line is in view only once the carousel has stopped moving.
      await expect(page.getByText(`Step ${stepIndex + 1} of 5`)).toBeInViewport({ ratio: 0.99 });
    },
    mainAction: /^(Next|Done)$/,
  });
}
