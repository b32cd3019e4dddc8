import Constants from "expo-constants";
import { Platform } from "react-native";

import { LogMonitor, type LogMonitorOptions } from "@/lib/diagnostics/log-monitor";
import type { LogFile } from "@/lib/diagnostics/stored-log";
import type { Monitor } from "@/lib/services/monitor";

import { getFile } from "./device-files";
import { readDeviceInfo } from "./device-info";

/** Neither platform includes the cache directory in a system backup. */
const LOG_PATH = "cache/diagnostics-log.json";

function createLogFile(): LogFile {
  const file = getFile(LOG_PATH);
  return {
    readText: () => file.textSync(),
    writeText: (text) => file.write(text),
    delete: () => {
      if (file.exists) file.delete();
    },
  };
}

/** Returns undefined unless `extra.diagnosticsEndpoint` in app.json is an HTTPS URL. */
function createEntrySender(): LogMonitorOptions["sendEntry"] {
  const endpoint: unknown = Constants.expoConfig?.extra?.diagnosticsEndpoint;
  if (typeof endpoint !== "string" || !endpoint.startsWith("https://")) return undefined;
  return (entry) =>
    fetch(endpoint, {
      method: "POST",
      credentials: "omit",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(entry),
    });
}

export function createDeviceMonitor(): Monitor {
  return new LogMonitor({
    logFile: createLogFile(),
    sendEntry: createEntrySender(),
    appVersion: readDeviceInfo().appVersion,
    platform: `${Platform.OS} ${Platform.Version}`,
    getCurrentTime: () => new Date(),
  });
}
