import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./interactions";
import { advanceTime } from "./render-app";

/** Opens the date field named `label` and presses a day of the month that the calendar shows. */
export async function pickDate(label: string, calendarDate: string) {
  await pressButton(new RegExp(`^${label}, `));

  // The calendar draws nothing until it has been measured.
  const nativeEvent = { layout: { width: 390, height: 410 } };
  const measuredViews = screen
    .getByTestId("calendar")
    .findAll((node) => node.type === "View" && node.props.onLayout);
  for (const view of measuredViews) fireEvent(view, "layout", { nativeEvent });
  await advanceTime();

  const [year, month, day] = calendarDate.split("-").map(Number);
  fireEvent.press(screen.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`));
  await advanceTime();
}
