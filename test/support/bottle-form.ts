import { screen } from "@testing-library/react-native";

import { pressButton } from "./interactions";
import { renderApp } from "./render-app";

export function renderAddBottle(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ initialUrl: "/bottles/new", ...options });
}

export async function photographLabel() {
  await pressButton("Read label");
  await pressButton("Take a photo");
}

export function getFieldText(label: string) {
  return screen.getByLabelText(label).props.value;
}

/** Presses Save, and returns the stored bottles. */
export async function saveBottles({ loadCatalog }) {
  await pressButton(/^Save (bottle|\d+ bottles)$/);
  return (await loadCatalog()).bottles;
}
