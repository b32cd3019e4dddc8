import { nativeModules } from "@test/support/native-modules";

import { Paths } from "expo-file-system";
import { AuthenticationType, SecurityLevel } from "expo-local-authentication";

import { excludeMediaFromSystemBackup } from "@/lib/adapters/backup-exclusion";
import { createDeviceBiometrics } from "@/lib/adapters/device-biometrics";
import { createDeviceMonitor } from "@/lib/adapters/device-monitor";
import { createDeviceSecureStore } from "@/lib/adapters/device-secure-store";

const { BackupExclusion, ExpoLocalAuthentication, ExpoSecureStore, ExponentConstants } =
  nativeModules;
const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;

it("excludes the media root from the system backup", () => {
  excludeMediaFromSystemBackup();

  expect(BackupExclusion.excludeDirectory).toHaveBeenCalledWith(`${Paths.document.uri}media`);
});

it("stores secrets for this device only", async () => {
  await createDeviceSecureStore().setItem("key", "value");

  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith("value", "key", {
    keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

describe("biometrics", () => {
  it.each([
    ["available", "faceId", [FACIAL_RECOGNITION], true, true],
    ["notEnrolled", "touchId", [FINGERPRINT], true, false],
    ["denied", "faceId", [FACIAL_RECOGNITION], false, false],
    ["noHardware", "generic", [], false, false],
  ])("reports %s for %s", async (availability, method, sensorTypes, hasHardware, isEnrolled) => {
    ExpoLocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(sensorTypes);
    ExpoLocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
    ExpoLocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

    expect(await createDeviceBiometrics().getStatus()).toMatchObject({ availability, method });
  });

  it.each([
    [SecurityLevel.NONE, false],
    [SecurityLevel.SECRET, true],
  ])("at security level %d, reports a passcode: %s", async (securityLevel, hasPasscode) => {
    ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(securityLevel);

    expect(await createDeviceBiometrics().getStatus()).toMatchObject({ hasPasscode });
  });

  it.each([true, false])("passes allowsPasscode %s to the prompt", async (allowsPasscode) => {
    await createDeviceBiometrics().authenticateOwner({ promptMessage: "Unlock", allowsPasscode });

    expect(ExpoLocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ disableDeviceFallback: !allowsPasscode }),
    );
  });

  it.each([{ success: true }, { success: false, error: "lockout" }])(
    "resolves to the success of %j",
    async (result) => {
      ExpoLocalAuthentication.authenticateAsync.mockResolvedValue(result);
      const request = { promptMessage: "Unlock", allowsPasscode: false };

      expect(await createDeviceBiometrics().authenticateOwner(request)).toBe(result.success);
    },
  );
});

describe("monitor", () => {
  const event = { type: "timing", operation: "commit", durationMs: 300 };

  function recordEvent(diagnosticsEndpoint) {
    const fetchMock = jest.fn().mockResolvedValue({ ok: true });
    globalThis.fetch = fetchMock;
    ExponentConstants.manifest.extra = { diagnosticsEndpoint };
    const monitor = createDeviceMonitor();
    monitor.setEnabled(true);
    monitor.record(event);
    return { monitor, fetchMock };
  }

  it("posts each entry to the configured endpoint", () => {
    const { monitor, fetchMock } = recordEvent("https://diagnostics.example/events");

    expect(fetchMock).toHaveBeenCalledWith(
      "https://diagnostics.example/events",
      expect.objectContaining({ method: "POST", body: JSON.stringify(monitor.getEntries()[0]) }),
    );
  });

  it.each([undefined, "http://diagnostics.example/events"])("posts nothing to %s", (endpoint) => {
    expect(recordEvent(endpoint).fetchMock).not.toHaveBeenCalled();
  });

  it("keeps its log in the cache directory until it is switched off", () => {
    const { monitor } = recordEvent(undefined);
    expect(Paths.cache.list()).toHaveLength(1);

    monitor.setEnabled(false);

    expect(Paths.cache.list()).toEqual([]);
  });
});
