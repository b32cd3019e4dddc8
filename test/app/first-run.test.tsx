import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";

const AGE_QUESTION = "Are you of legal drinking age where you live?";

function renderGuide() {
  return renderApp({ settings: { onboardingDone: false } });
}

describe("age gate", () => {
  it("shows an exit message after declining", async () => {
    await launchApp();

    await pressButton("No, not yet");

    expect(screen.getByText(/only for adults of legal drinking age/)).toBeVisible();
  });

  it("asks again at the launch after declining", async () => {
    const { services, closeApp } = await launchApp();
    await pressButton("No, not yet");
    closeApp();

    await launchApp({ services });

    expect(screen.getByText(AGE_QUESTION)).toBeVisible();
  });

  it("cannot be bypassed by a deep link", async () => {
    await launchApp({ initialUrl: "/bottles/new" });

    expect(screen.getByText(AGE_QUESTION)).toBeVisible();
    expect(screen.queryByText("Save bottle", { includeHiddenElements: true })).toBeNull();
  });
});

describe("guide", () => {
  it("opens the Collection with Done on the fifth step", async () => {
    await renderGuide();
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressButton("Next");

    await pressButton("Done");

    expect(screen.getByRole("heading", { name: "Collection" })).toBeVisible();
  });

  it("is not shown at the launch after skipping it", async () => {
    const { services, closeApp } = await renderGuide();
    await pressButton("Skip");
    closeApp();

    await launchApp({ services });

    expect(screen.getByRole("heading", { name: "Collection" })).toBeVisible();
  });
});
