import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileExporter } from "@/lib/services/file-exporter";
import type { FilePath } from "@/lib/services/file-store";

import { getFile } from "./device-files";

const IOS_CANCELLED_CODE = "ERR_FILE_PICKING_CANCELLED";
const ANDROID_CANCELLED_CODE = "ERR_PICKER_CANCELLED";
const ANDROID_NAME_CONFLICT_CODE = "ERR_DESTINATION_ALREADY_EXISTS";

function hasErrorCode(error: unknown, ...codes: unknown[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(error.code);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, IOS_CANCELLED_CODE, ANDROID_CANCELLED_CODE)) return null;
    throw error;
  }
}

/** Resolves to false, without copying, if `directory` already has a file of the same name. */
async function tryCopyFile(file: File, directory: Directory): Promise<boolean> {
  // iOS has no error code for a name conflict, and an Android content URI has no child paths.
  if (Platform.OS === "ios" && new File(directory, file.name).exists) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, ANDROID_NAME_CONFLICT_CODE)) return false;
    throw error;
  }
}

/** Never overwrites: on a name conflict the copy is numbered, as in "Name (2).zip". */
async function saveToDirectory(path: FilePath): Promise<"saved" | "cancelled"> {
  const directory = await pickDirectory();
  if (!directory) return "cancelled";

  const file = getFile(path);
  const { name, extension } = file;
  const baseName = name.slice(0, name.length - extension.length);
  try {
    // A copy into a picked directory takes the name of its source, so the source is renamed.
    for (let copyNumber = 2; !(await tryCopyFile(file, directory)); copyNumber += 1) {
      file.rename(`${baseName} (${copyNumber})${extension}`);
    }
  } finally {
    if (file.name !== name) file.rename(name);
  }
  return "saved";
}

export function createDeviceFileExporter(): FileExporter {
  return {
    shareFile: async (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
    saveToDirectory,
  };
}
