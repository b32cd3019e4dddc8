import { FakeBilling } from "@dev/fakes/fake-billing";
import { FakeBiometrics } from "@dev/fakes/fake-biometrics";
import { FakeDocumentViewer } from "@dev/fakes/fake-document-viewer";
import { FakeFileExporter } from "@dev/fakes/fake-file-exporter";
import { FakeFilePicker } from "@dev/fakes/fake-file-picker";
import { FakeLabelReader } from "@dev/fakes/fake-label-reader";
import { FakeMonitor } from "@dev/fakes/fake-monitor";
import { FakePdfPrinter } from "@dev/fakes/fake-pdf-printer";
import { FakePhotoPicker } from "@dev/fakes/fake-photo-picker";
import { FakeScreenPrivacy } from "@dev/fakes/fake-screen-privacy";
import { FakeSecureStore } from "@dev/fakes/fake-secure-store";
import { createFakeStorageServices } from "@dev/fakes/fake-storage-services";

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the services of a phone on which the app has just been installed. */
export function createFakeServices() {
  const storageServices = createFakeStorageServices();
  const { fileStore } = storageServices;
  return {
    ...storageServices,
    billing: new FakeBilling(),
    biometrics: new FakeBiometrics(),
    documentViewer: new FakeDocumentViewer(),
    fileExporter: new FakeFileExporter(),
    filePicker: new FakeFilePicker(fileStore),
    labelReader: new FakeLabelReader(),
    monitor: new FakeMonitor(),
    pdfPrinter: new FakePdfPrinter(fileStore),
    photoPicker: new FakePhotoPicker(fileStore),
    screenPrivacy: new FakeScreenPrivacy(),
    secureStore: new FakeSecureStore(),
  };
}
