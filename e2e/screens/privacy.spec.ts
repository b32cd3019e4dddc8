import { getButton } from "../support/interactions";
import { enterPin } from "../support/pin";
import { testScreenState } from "../support/screen-state";

const pinUrl = "/?sample=12&lock=on";
const biometricsUrl = "/?sample=12&lock=biometrics&biometrics=mismatch";

function getSwitch(page) {
  return page.getByRole("switch");
}

testScreenState("lock", {
  url: biometricsUrl,
  prepare: (page) => enterPin(page, "18"),
  mainAction: "Forgot your PIN?",
});

testScreenState("lock-countdown", {
  url: pinUrl,
  prepare: async (page) => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterPin(page, "0000");
    await page.getByText("Too many wrong PINs").waitFor();
  },
  mainAction: "Forgot your PIN?",
});

testScreenState("lock-forgotten-pin", {
  url: biometricsUrl,
  prepare: (page) => getButton(page, "Forgot your PIN?").click(),
  mainAction: "Use fingerprint",
});

testScreenState("lock-reset-instructions", {
  url: pinUrl,
  prepare: (page) => getButton(page, "Forgot your PIN?").click(),
  mainAction: "Try my PIN again",
});

testScreenState("lock-unreadable-pin", {
  url: "/?sample=12&lock=unreadable",
  mainAction: "Confirm it's me",
});

testScreenState("lock-settings-off", { url: "/lock?sample=12", mainAction: "Set a PIN" });

testScreenState("lock-pin-mismatch", {
  url: "/lock?sample=12",
  prepare: async (page) => {
    await getButton(page, "Set a PIN").click();
    await enterPin(page, "1823");
    await getButton(page, "Continue").click();
    await enterPin(page, "1824");
  },
  mainAction: "0",
});

testScreenState("lock-settings", {
  url: "/lock?sample=12&lock=on&biometrics=notEnrolled",
  prepare: (page) => enterPin(page, "1823"),
  mainAction: "Remove PIN",
});

testScreenState("diagnostics", {
  url: "/diagnostics?sample=12&diagnostics=sample",
  prepare: (page) => getButton(page, /^The app crashed/).click(),
  mainAction: "Share log",
});

testScreenState("diagnostics-off", {
  url: "/diagnostics?sample=12",
  prepare: (page) => getSwitch(page).click(),
  mainAction: getSwitch,
});

testScreenState("render-error", {
  url: "/more?sample=12&crash=render",
  prepare: async (page) => {
    // React logs the caught error, which would open Expo's development overlay.
    await page.evaluate(() => (console.error = () => undefined));
    await getButton(page, "Diagnostics log").click();
  },
  mainAction: "Back to Collection",
});
