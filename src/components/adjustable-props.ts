import type { AccessibilityProps } from "react-native";

/** Makes a View a slider for screen readers. `direction` is 1 to increase and -1 to decrease. */
export function getAdjustableProps(onAdjust: (direction: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    // role="slider" does not set the iOS trait that lets VoiceOver adjust a control.
    accessibilityRole: "adjustable",
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
