import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenPrivacy } from "@/lib/services/screen-privacy";

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return { setEnabled: Platform.OS === "ios" ? setAppSwitcherBlur : setSecureWindowFlag };
}
