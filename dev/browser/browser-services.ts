import { createDeviceCryptoProvider } from "@/lib/adapters/device-crypto-provider";
import { readDeviceInfo } from "@/lib/adapters/device-info";
import type { DeviceInfo } from "@/lib/services/device-info";
import type { DevServices } from "@dev/controls/dev-control";
import { FakeBilling } from "@dev/fakes/fake-billing";
import { FakeBiometrics } from "@dev/fakes/fake-biometrics";
import { FakeLabelReader } from "@dev/fakes/fake-label-reader";
import { FakeMonitor } from "@dev/fakes/fake-monitor";
import { FakeScreenPrivacy } from "@dev/fakes/fake-screen-privacy";

import { createBrowserFileExporter } from "./browser-file-exporter";
import { BrowserFileStore } from "./browser-file-store";
import { createBrowserKeyValueStore } from "./browser-key-value-store";
import { createBrowserPdfPrinter } from "./browser-pdf-printer";
import { createBrowserFilePicker, createBrowserPhotoPicker } from "./browser-pickers";
import { createBrowserSecureStore } from "./browser-secure-store";

/** A browser reports a region but no currency. */
const REGION_CURRENCIES: Record<string, string> = { GB: "GBP", DE: "EUR", FR: "EUR", IE: "EUR" };

function readBrowserInfo(): DeviceInfo {
  const deviceInfo = readDeviceInfo();
  return { ...deviceInfo, currencyCode: REGION_CURRENCIES[deviceInfo.regionCode ?? ""] ?? null };
}

export async function createBrowserServices(): Promise<DevServices> {
  const fileStore = await BrowserFileStore.open();
  const fileExporter = createBrowserFileExporter(fileStore);
  return {
    billing: new FakeBilling(),
    biometrics: new FakeBiometrics(),
    cryptoProvider: createDeviceCryptoProvider(),
    deviceInfo: readBrowserInfo(),
    documentViewer: { openDocument: (path) => fileExporter.shareFile(path, "*/*") },
    fileExporter,
    filePicker: createBrowserFilePicker(fileStore),
    fileStore,
    keyValueStore: createBrowserKeyValueStore(),
    labelReader: new FakeLabelReader(),
    monitor: new FakeMonitor(),
    pdfPrinter: createBrowserPdfPrinter(fileStore),
    photoPicker: createBrowserPhotoPicker(fileStore),
    screenPrivacy: new FakeScreenPrivacy(),
    secureStore: createBrowserSecureStore(),
    getCurrentTime: () => new Date(),
  };
}
