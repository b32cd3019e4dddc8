import { protectAppSwitcher } from "@test/support/native-modules";

import { render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import { AppRegistry } from "react-native";

import { enterText, pressButton, pressControl } from "@test/support/interactions";
import { enterNewPin, enterPin, queryLockScreen, TEST_PIN, WRONG_PIN } from "@test/support/lock";
import { advanceTime } from "@test/support/render-app";
import { reportUncaughtError } from "@test/support/uncaught-errors";

/** Runs index.ts, and returns the component that it registers. */
function loadProductionApp() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  // Metro provides require.context. In Jest, each module's `require` shares only its prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext("src/app");
  // Hermes has no Buffer. A library that finds one while loading assumes Node's TextDecoder too.
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    jest.requireActual("../../index");
  } finally {
    delete requirePrototype.context;
    globalThis.Buffer = nodeBuffer;
  }
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

const ProductionApp = loadProductionApp();

async function launchProductionApp() {
  render(<ProductionApp />);
  // Android reads the launch URL asynchronously, and nothing shows until the catalog has loaded.
  await screen.findAllByRole("button");
  await advanceTime();
}

async function relaunchProductionApp() {
  screen.unmount();
  await launchProductionApp();
}

async function openMoreEntry(name) {
  await pressControl("tab", "More");
  await pressButton(name);
}

async function enableLock() {
  await openMoreEntry(/^Lock/);
  await pressButton("Set a PIN");
  await enterNewPin(TEST_PIN);
}

beforeEach(async () => {
  await launchProductionApp();
  await pressButton("Yes, I am");
  await pressButton("Skip");
});

it("reaches the empty Collection on a fresh install", () => {
  expect(screen.getByText("No bottles yet")).toBeVisible();
});

it("shows a saved bottle at the next launch", async () => {
  await pressButton("Add a bottle");
  await enterText("Name", "Brora 30");
  await pressButton("Save bottle");

  await relaunchProductionApp();

  expect(screen.getByText("Brora 30")).toBeVisible();
});

it("opens the next launch only with the PIN", async () => {
  await enableLock();
  await relaunchProductionApp();

  await enterPin(WRONG_PIN);
  expect(queryLockScreen()).toBeVisible();
  await enterPin(TEST_PIN);

  expect(screen.getByText("No bottles yet")).toBeVisible();
});

it("protects the app switcher once the lock is on", async () => {
  expect(protectAppSwitcher).not.toHaveBeenCalled();

  await enableLock();

  expect(protectAppSwitcher).toHaveBeenCalledTimes(1);
});

it("keeps a crash in the log, and sends nothing", async () => {
  const fetchMock = jest.fn();
  globalThis.fetch = fetchMock;
  reportUncaughtError(new RangeError("test crash"), { isFatal: true });

  await relaunchProductionApp();
  await openMoreEntry("Diagnostics log");

  expect(screen.getByText("The app crashed")).toBeVisible();
  expect(fetchMock).not.toHaveBeenCalled();
});
