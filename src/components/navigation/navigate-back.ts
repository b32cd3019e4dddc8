import { router } from "expo-router";

/** Closes the current screen. A screen opened by a deep link has the Collection as its parent. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
