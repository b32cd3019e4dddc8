import Constants from "expo-constants";
import { getLocales } from "expo-localization";

import type { DeviceInfo } from "@/lib/services/device-info";

export function readDeviceInfo(): DeviceInfo {
  const [{ languageTag, decimalSeparator, currencyCode, regionCode }] = getLocales();
  return {
    locale: languageTag,
    decimalMark: decimalSeparator === "," ? "," : ".",
    currencyCode,
    regionCode,
    appVersion: Constants.expoConfig?.version ?? "unknown",
  };
}
