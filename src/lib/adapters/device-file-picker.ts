import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";

import type { FilePicker, FilePickResult } from "@/lib/services/file-picker";
import type { FilePath } from "@/lib/services/file-store";

import {
  createDeviceTemporaryPath,
  getFile,
  moveToTemporaryStorage,
  prepareDestination,
} from "./device-files";

/** The original name comes from another app, so it is never used in a path. */
const TEMPORARY_FILE_NAME = "picked-file";

async function copyToTemporaryStorage(uri: string): Promise<FilePath> {
  const path = createDeviceTemporaryPath(TEMPORARY_FILE_NAME);
  // File.copy transfers only the size of the file descriptor, which is 0 if the provider uses a pipe.
  await copyAsync({ from: uri, to: prepareDestination(path).uri });
  return path;
}

async function pickFile(maxBytes: number): Promise<FilePickResult> {
  // The Android picker makes its own cache copy on the UI thread, which a large file would freeze.
  const isAndroid = Platform.OS === "android";
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: !isAndroid });
  const [asset] = assets ?? [];
  if (!asset) return { status: "cancelled" };

  const { uri, name, size: reportedBytes } = asset;
  if (reportedBytes && reportedBytes > maxBytes) {
    if (!isAndroid) new File(uri).delete();
    return { status: "tooLarge", name, sizeBytes: reportedBytes };
  }

  const path = isAndroid
    ? await copyToTemporaryStorage(uri)
    : await moveToTemporaryStorage(uri, TEMPORARY_FILE_NAME);
  // An Android provider need not report a size, so the copy is measured too.
  const sizeBytes = getFile(path).size;
  if (sizeBytes > maxBytes) {
    getFile(path).delete();
    return { status: "tooLarge", name, sizeBytes };
  }
  return { status: "picked", file: { path, name, sizeBytes } };
}

export function createDeviceFilePicker(): FilePicker {
  return { pickFile };
}
