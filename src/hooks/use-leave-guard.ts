import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { type Confirmation, usePrompts } from "@/contexts/prompt-context";

/** Asks before the screen is closed by any means: a button, a swipe or Android Back. */
export function useLeaveGuard(isEnabled: boolean, confirmation: Confirmation): void {
  const navigation = useNavigation();
  const { requestConfirmation } = usePrompts();

  usePreventRemove(isEnabled, async ({ data }) => {
    if (await requestConfirmation(confirmation)) navigation.dispatch(data.action);
  });
}
