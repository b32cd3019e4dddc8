import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** The space kept between the search field and the keyboard, for the filters and the first match. */
const RESULTS_CLEARANCE = 200;

/** The `renderScrollComponent` of a FlashList whose header has a search field. */
export function SearchListScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={RESULTS_CLEARANCE}
      disableScrollOnKeyboardHide
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
