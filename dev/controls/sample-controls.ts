import { updateSettings } from "@/lib/domain/settings";
import { generateBottles } from "@dev/sample-data/generated-bottles";
import { createExtremeSample } from "@dev/sample-data/extreme-sample";
import { createStandardSample, type Sample } from "@dev/sample-data/standard-sample";

import type { DevControl } from "./dev-control";
import { changeStoredCatalog } from "./stored-catalog";

function createSampleControl(
  name: string,
  menuLabel: string,
  createSample: (now: Date) => Sample,
): DevControl {
  return {
    menuLabel,
    urlParameter: `sample=${name}`,
    needsReload: true,
    run: (services) =>
      changeStoredCatalog(services, (catalog, { now }) => ({
        ...catalog,
        ...createSample(now),
        settings: { ...catalog.settings, ageConfirmed: true, onboardingDone: true },
      })),
  };
}

export const SAMPLE_CONTROLS: readonly DevControl[] = [
  createSampleControl("0", "Empty the collection", () => ({ bottles: [], wishlist: [] })),
  createSampleControl("12", "Load 12 sample bottles", createStandardSample),
  createSampleControl("5000", "Load 5,000 sample bottles", (now) => ({
    bottles: generateBottles({ bottleCount: 5000, photosPerBottle: 0, now }),
    wishlist: createStandardSample(now).wishlist,
  })),
  createSampleControl("extreme", "Load long names and large amounts", createExtremeSample),
  {
    menuLabel: "Unlock Pro",
    urlParameter: "pro=on",
    needsReload: true,
    run: (services) => changeStoredCatalog(services, updateSettings({ proUnlocked: true })),
  },
  {
    menuLabel: "Return to the free tier",
    urlParameter: "pro=off",
    needsReload: true,
    run: (services) => changeStoredCatalog(services, updateSettings({ proUnlocked: false })),
  },
];
