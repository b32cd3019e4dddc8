import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns `value` while the screen is focused, and otherwise what it was when the focus left. */
export function useLastFocusedValue<TValue>(value: TValue): TValue {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && lastValue !== value) setLastValue(value);
  return isFocused ? value : lastValue;
}
