import { createErrorEvent } from "@/lib/diagnostics/error-event";
import { updateSettings } from "@/lib/domain/settings";
import { deletePin, savePin } from "@/lib/lock/pin";
import type { BiometricStatus } from "@/lib/services/biometrics";
import { FakeBiometrics } from "@dev/fakes/fake-biometrics";

import type { DevControl, DevServices } from "./dev-control";
import { changeStoredCatalog } from "./stored-catalog";

const TEST_PIN = "1823";
/** A browser runs a control before the app has installed its error handler. */
const CRASH_DELAY_MS = 3000;

async function enableLock(services: DevServices): Promise<void> {
  await savePin(services, TEST_PIN);
  await changeStoredCatalog(services, updateSettings({ lockEnabled: true }));
}

function createBiometricsControl(
  name: string,
  menuLabel: string,
  status: Partial<BiometricStatus>,
): DevControl {
  return {
    menuLabel,
    urlParameter: `biometrics=${name}`,
    needsReload: false,
    run: (services) => {
      const biometrics = new FakeBiometrics();
      biometrics.status = { ...biometrics.status, ...status };
      biometrics.isOwnerRecognized = false;
      services.biometrics = biometrics;
    },
  };
}

export const PRIVACY_CONTROLS: readonly DevControl[] = [
  {
    menuLabel: `Lock with PIN ${TEST_PIN}`,
    urlParameter: "lock=on",
    needsReload: true,
    run: enableLock,
  },
  {
    menuLabel: `Lock with PIN ${TEST_PIN} and biometrics`,
    urlParameter: "lock=biometrics",
    needsReload: true,
    run: async (services) => {
      await enableLock(services);
      await changeStoredCatalog(services, updateSettings({ biometricsEnabled: true }));
    },
  },
  {
    menuLabel: "Lock with an unreadable PIN",
    urlParameter: "lock=unreadable",
    needsReload: true,
    run: async (services) => {
      await enableLock(services);
      await deletePin(services.secureStore);
    },
  },
  createBiometricsControl("mismatch", "Biometrics: never match", {}),
  createBiometricsControl("notEnrolled", "Biometrics: none enrolled", {
    availability: "notEnrolled",
  }),
  createBiometricsControl("none", "Biometrics: no sensor or passcode", {
    availability: "noHardware",
    method: "generic",
    hasPasscode: false,
  }),
  {
    menuLabel: "Add sample diagnostics events",
    urlParameter: "diagnostics=sample",
    needsReload: false,
    run: ({ monitor }) => {
      monitor.record({ type: "timing", operation: "commit", durationMs: 412 });
      monitor.record(createErrorEvent("crash", new TypeError("sample error")));
    },
  },
  {
    menuLabel: "Force a crash",
    urlParameter: "crash=fatal",
    needsReload: false,
    run: () => {
      const error = new Error("forced crash");
      setTimeout(() => ErrorUtils.getGlobalHandler()(error, true), CRASH_DELAY_MS);
    },
  },
  {
    menuLabel: "Force a render error in the Diagnostics log",
    urlParameter: "crash=render",
    needsReload: false,
    run: ({ monitor }) => {
      monitor.getEntries = () => {
        throw new Error("forced render error");
      };
    },
  },
];
