import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

import type { BiometricMethod, Biometrics, BiometricStatus } from "@/lib/services/biometrics";

function getMethod(sensorTypes: readonly AuthenticationType[]): BiometricMethod {
  const onlySensorType = sensorTypes.length === 1 ? sensorTypes[0] : undefined;
  const isIos = Platform.OS === "ios";
  if (onlySensorType === AuthenticationType.FINGERPRINT) return isIos ? "touchId" : "fingerprint";
  if (onlySensorType === AuthenticationType.FACIAL_RECOGNITION && isIos) return "faceId";
  return "generic";
}

async function getAvailability(method: BiometricMethod): Promise<BiometricStatus["availability"]> {
  if (await isEnrolledAsync()) return "available";
  if (await hasHardwareAsync()) return "notEnrolled";
  // iOS reports a refused Face ID permission as missing hardware, but still names the sensor.
  return method === "faceId" ? "denied" : "noHardware";
}

export function createDeviceBiometrics(): Biometrics {
  return {
    getStatus: async () => {
      const method = getMethod(await supportedAuthenticationTypesAsync());
      return {
        method,
        availability: await getAvailability(method),
        hasPasscode: (await getEnrolledLevelAsync()) > SecurityLevel.NONE,
      };
    },
    authenticateOwner: async ({ promptMessage, allowsPasscode }) => {
      const { success } = await authenticateAsync({
        promptMessage,
        disableDeviceFallback: !allowsPasscode,
        // An empty label hides the iOS passcode button.
        ...(!allowsPasscode && { fallbackLabel: "" }),
      });
      return success;
    },
  };
}
