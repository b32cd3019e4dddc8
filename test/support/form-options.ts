import { createCatalogFixture, TEST_NOW } from "./fixtures";

/** Returns the defaults and field options of the bottle form, for a user in Britain. */
export function createFormOptions(overrides = {}) {
  const { settings, mediaDirectory } = createCatalogFixture();
  return {
    locale: "en-GB",
    decimalMark: ".",
    volumeUnit: "ml",
    strengthUnit: "abv",
    getCurrentTime: () => TEST_NOW,
    settings,
    mediaDirectory,
    ...overrides,
  } as const;
}
