import type { ScreenPrivacy } from "@/lib/services/screen-privacy";

// TODO: implement.
export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return {};
}
