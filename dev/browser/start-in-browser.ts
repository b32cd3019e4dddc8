import { Appearance } from "react-native";

import { registerApp } from "@/register-app";
import type { DevServices } from "@dev/controls/dev-control";
import { DEV_CONTROLS } from "@dev/controls/dev-controls";

import { createBrowserServices } from "./browser-services";

/** Runs the controls that the URL names, and removes them so that a reload keeps the data. */
async function runUrlControls(services: DevServices): Promise<void> {
  const parameters = new Set(location.search.slice(1).split("&"));
  for (const control of DEV_CONTROLS) {
    if (parameters.delete(control.urlParameter)) await control.run(services);
  }
  const url = new URL(location.href);
  url.search = [...parameters].join("&");
  history.replaceState(null, "", url);
}

/**
 * Keeps a covered screen laid out, as a phone does. Under the navigator's `display: none`,
 * FlashList measures each row as 0 high and mounts all of them.
 */
function preserveCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}

export async function startInBrowser(): Promise<void> {
  preserveCoveredScreenLayout();
  // react-native-web lacks this method, and a browser has no native controls to recolor.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  const services = await createBrowserServices();
  await runUrlControls(services);
  registerApp(services);
}
