import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { CryptoProvider } from "./crypto-provider";
import type { DeviceInfo } from "./device-info";
import type { DocumentViewer } from "./document-viewer";
import type { FileExporter } from "./file-exporter";
import type { FilePicker } from "./file-picker";
import type { FileStore } from "./file-store";
import type { KeyValueStore } from "./key-value-store";
import type { LabelReader } from "./label-reader";
import type { Monitor } from "./monitor";
import type { PdfPrinter } from "./pdf-printer";
import type { PhotoPicker } from "./photo-picker";
import type { ScreenPrivacy } from "./screen-privacy";
import type { SecureStore } from "./secure-store";

/** Everything that the app needs from its host. An entry point passes it to registerApp. */
export type Services = {
  billing: Billing;
  biometrics: Biometrics;
  cryptoProvider: CryptoProvider;
  deviceInfo: DeviceInfo;
  documentViewer: DocumentViewer;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  labelReader: LabelReader;
  monitor: Monitor;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  getCurrentTime: () => Date;
};
