import { encodePhoto } from "@/lib/adapters/photo-encoding";
import type { FilePicker } from "@/lib/services/file-picker";
import type { PhotoPicker, PickedPhoto } from "@/lib/services/photo-picker";

import type { BrowserFileStore } from "./browser-file-store";

/** Opens the browser's file dialog. Resolves to no files on a cancel. */
function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept, multiple: maxCount > 1 });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export function createBrowserFilePicker(fileStore: BrowserFileStore): FilePicker {
  return {
    async pickFile(maxBytes) {
      const [file] = await chooseFiles("", 1);
      if (!file) return { status: "cancelled" };
      const fileInfo = { name: file.name, sizeBytes: file.size };
      if (file.size > maxBytes) return { status: "tooLarge", ...fileInfo };
      const path = await fileStore.writeTemporaryBlob(file.name, file);
      return { status: "picked", file: { path, ...fileInfo } };
    },
  };
}

/** The camera and the library both open the file dialog. */
export function createBrowserPhotoPicker(fileStore: BrowserFileStore): PhotoPicker {
  function encodeFile(file: File): Promise<PickedPhoto> {
    return encodePhoto(URL.createObjectURL(file), async (uri, fileName) =>
      fileStore.writeTemporaryBlob(fileName, await (await fetch(uri)).blob()),
    );
  }

  return {
    getPendingPhoto: async () => null,
    async pickPhotos(_source, maxCount) {
      const files = await chooseFiles("image/*", maxCount);
      const [firstPhoto, ...otherPhotos] = await Promise.all(files.map(encodeFile));
      if (!firstPhoto) return { status: "cancelled" };
      return { status: "picked", photos: [firstPhoto, ...otherPhotos] };
    },
  };
}
