import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./interactions";
import { advanceTime } from "./render-app";

/** The accessible name of a row, and of a bottle on a shelf, is "name, ..., 62% full". */
const BOTTLE_LABEL_PATTERN = /% full/;

/** Returns the names of the bottles that the Collection has mounted, in list order. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(BOTTLE_LABEL_PATTERN)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((element) => element.props.accessibilityLabel.split(", ")[0]);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

export function getBottleControl(name: string) {
  return screen.getByLabelText(new RegExp(`^${name}, .*% full`));
}

export async function longPressBottle(name: string) {
  fireEvent(getBottleControl(name), "longPress");
  await advanceTime();
}

/** Runs an action as a screen reader does. Every swipe action is also one of these. */
export async function runAccessibilityAction(element, actionName: string) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}

export async function pourDefaultDram(name: string) {
  await runAccessibilityAction(getBottleControl(name), "Log dram");
  await pressButton("Pour 30 ml");
}
