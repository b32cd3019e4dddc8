import { createBottleFixture } from "./fixtures";
import { renderApp } from "./render-app";

/** Starts the app on the screen of a bottle fixture. `appOptions.bottles` are stored beside it. */
export function renderBottleScreen(
  overrides = {},
  appOptions: Parameters<typeof renderApp>[0] = {},
) {
  const bottle = createBottleFixture(overrides);
  const bottles = [bottle, ...(appOptions.bottles ?? [])];
  return renderApp({ ...appOptions, bottles, initialUrl: `/bottles/${bottle.id}` });
}
