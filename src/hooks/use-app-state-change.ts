import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `onChange` whenever the app becomes active, inactive or backgrounded. */
export function useAppStateChange(onChange: (appState: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
