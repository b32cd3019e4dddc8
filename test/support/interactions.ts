import Slider from "@react-native-community/slider";
import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";

import { advanceTime } from "./render-app";

type AccessibleName = string | RegExp;

/** Presses the control with `role` and `name`, and waits for the work that the press starts. */
export async function pressControl(role: string, name: AccessibleName, container = screen.root) {
  const user = userEvent.setup({ advanceTimers: advanceTime });
  await user.press(within(container).getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: AccessibleName) {
  return pressControl("button", name);
}

export function pressToastAction(name: AccessibleName) {
  return pressControl("button", name, screen.getByTestId("toast"));
}

/** Replaces the text of the field with the accessible name `label`. */
export async function enterText(label: AccessibleName, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSliderValue(label: AccessibleName, value: number) {
  fireEvent(screen.getByLabelText(label).findByType(Slider), "valueChange", value);
  await advanceTime();
}
