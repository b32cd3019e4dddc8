import { useWindowDimensions } from "react-native";

/** Side-by-side layouts need this many points of width at the default text size. */
const MIN_ROW_LAYOUT_WIDTH = 290;
/** With fewer points of width at the default text size, a long word needs the padding too. */
const MIN_PADDED_LAYOUT_WIDTH = 140;

/** Returns whether the text is so large for this screen that rows must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}

/** Returns whether the text is so large for this screen that horizontal padding must shrink. */
export function useIsExtraLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_PADDED_LAYOUT_WIDTH;
}
