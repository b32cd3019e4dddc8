import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { DocumentViewer } from "@/lib/services/document-viewer";

import { getFile } from "./device-files";

/** The constant of the same name in android.content.Intent. */
const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function createDeviceDocumentViewer(): DocumentViewer {
  return {
    async openDocument(path) {
      const file = getFile(path);
      // The iOS share sheet lists viewers. Android's lists only apps that receive a file.
      if (Platform.OS === "ios") return shareAsync(file.uri);
      await startActivityAsync("android.intent.action.VIEW", {
        data: file.contentUri,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    },
  };
}
