import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "@/lib/services/services";

import { excludeMediaFromSystemBackup } from "./backup-exclusion";
import { createDeviceBilling } from "./device-billing";
import { createDeviceBiometrics } from "./device-biometrics";
import { createDeviceCryptoProvider } from "./device-crypto-provider";
import { createDeviceDocumentViewer } from "./device-document-viewer";
import { createDeviceFileExporter } from "./device-file-exporter";
import { createDeviceFilePicker } from "./device-file-picker";
import { createDeviceFileStore } from "./device-file-store";
import { readDeviceInfo } from "./device-info";
import { createDeviceLabelReader } from "./device-label-reader";
import { createDeviceMonitor } from "./device-monitor";
import { createDevicePdfPrinter } from "./device-pdf-printer";
import { createDevicePhotoPicker } from "./device-photo-picker";
import { createDeviceScreenPrivacy } from "./device-screen-privacy";
import { createDeviceSecureStore } from "./device-secure-store";
import { installTextDecoder } from "./text-decoder";

/** Prepares the phone's runtime and returns its services. Call it once per launch. */
export function createDeviceServices(): Services {
  installTextDecoder();
  excludeMediaFromSystemBackup();
  return {
    billing: createDeviceBilling(),
    biometrics: createDeviceBiometrics(),
    cryptoProvider: createDeviceCryptoProvider(),
    deviceInfo: readDeviceInfo(),
    documentViewer: createDeviceDocumentViewer(),
    fileExporter: createDeviceFileExporter(),
    filePicker: createDeviceFilePicker(),
    fileStore: createDeviceFileStore(),
    keyValueStore: AsyncStorage,
    labelReader: createDeviceLabelReader(),
    monitor: createDeviceMonitor(),
    pdfPrinter: createDevicePdfPrinter(),
    photoPicker: createDevicePhotoPicker(),
    screenPrivacy: createDeviceScreenPrivacy(),
    secureStore: createDeviceSecureStore(),
    getCurrentTime: () => new Date(),
  };
}
