import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// expo-router's testing library installs this module as the mock of react-native-reanimated.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));

// Metro bundles the source. In the CommonJS build that Jest finds, Babel misses the worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 92 }),
}));

// A warning or an error on the console fails the test that caused it.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["warn", "error"] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
