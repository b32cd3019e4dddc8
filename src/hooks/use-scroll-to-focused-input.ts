import { useEffect } from "react";
import { type HostInstance, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

/** For a scroll view that the keyboard shrinks, which on iOS can leave the focused input outside it. */
export function useScrollToFocusedInput(scrollToView: (view: HostInstance) => void): void {
  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(input);
    });
    return () => subscription.remove();
  }, [scrollToView]);
}
