import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";
import type { DisplayOptions } from "./support/display-options";

export default defineConfig<DisplayOptions>({
  ...baseConfig,
  projects: [1, 2, 3.1].map((fontScale) => ({
    name: `${fontScale}x`,
    testDir: "screens",
    use: {
      checksAccessibility: false,
      fontScale,
      colorSchemes: ["light", "dark"],
      phoneSizes: ["standard", "small"],
    },
  })),
});
