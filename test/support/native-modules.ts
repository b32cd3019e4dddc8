// Stands in for the native side where jest-expo's own mock is missing or returns nothing.
// Import it before any adapter, because each library looks its native module up as it loads.
import { createHash, randomFillSync, randomUUID } from "node:crypto";

import { NativeModules, Platform } from "react-native";

import appConfig from "../../app.json";

const asyncStorageItems = new Map<string, string>();
const secureStoreItems = new Map<string, string>();

const isIos = Platform.OS === "ios";

/** The native function that hides the app in this platform's app switcher. */
export const protectAppSwitcher = jest.fn();

export const nativeModules = {
  ExponentConstants: { executionEnvironment: "bare", manifest: { ...appConfig.expo, extra: {} } },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  ExpoLocalAuthentication: {
    hasHardwareAsync: jest.fn(async () => false),
    isEnrolledAsync: jest.fn(async () => false),
    supportedAuthenticationTypesAsync: jest.fn(async () => []),
    getEnrolledLevelAsync: jest.fn(async () => 0),
    authenticateAsync: jest.fn(async () => ({ success: false, error: "not_available" })),
  },
  ExpoScreenCapture: isIos
    ? { enableAppSwitcherProtection: protectAppSwitcher, disableAppSwitcherProtection: jest.fn() }
    : { preventScreenCapture: protectAppSwitcher, allowScreenCapture: jest.fn() },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: async (key) => secureStoreItems.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => secureStoreItems.set(key, value)),
    deleteValueWithKeyAsync: async (key) => secureStoreItems.delete(key),
  },
  BackupExclusion: isIos ? { excludeDirectory: jest.fn(async () => undefined) } : null,
  StoreBilling: { getTransactions: async () => [], addListener: () => ({ remove: jest.fn() }) },
  TextRecognition: { recognizeLines: async () => [] },
};

Object.assign(globalThis.expo.modules, nativeModules);

// jest-expo prefers a library's own mock, and this one returns empty ids and digests.
Object.assign(jest.requireActual("expo-crypto/mocks/ExpoCrypto"), {
  randomUUID: () => randomUUID(),
  getRandomValues: (array) => randomFillSync(array),
  digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
});

NativeModules.RNCAsyncStorage = {
  getAllKeys: (callback) => callback(null, [...asyncStorageItems.keys()]),
  multiGet: (keys, callback) => {
    const entries = keys.map((key) => [key, asyncStorageItems.get(key) ?? null]);
    callback(null, entries);
  },
  multiSet: (entries, callback) => {
    for (const [key, value] of entries) asyncStorageItems.set(key, value);
    callback(null);
  },
  multiRemove: (keys, callback) => {
    for (const key of keys) asyncStorageItems.delete(key);
    callback(null);
  },
};

beforeEach(() => {
  asyncStorageItems.clear();
  secureStoreItems.clear();
  protectAppSwitcher.mockClear();
});
