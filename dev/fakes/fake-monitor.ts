import { LogMonitor, type LogMonitorOptions } from "@/lib/diagnostics/log-monitor";

import { FakeLogFile } from "./fake-log-file";

/** The app's own monitor with its log in memory and, unless `sendEntry` is given, no endpoint. */
export class FakeMonitor extends LogMonitor {
  constructor(options: Partial<LogMonitorOptions> = {}) {
    super({
      logFile: new FakeLogFile(),
      appVersion: "1.0.0",
      platform: "development",
      getCurrentTime: () => new Date(),
      ...options,
    });
  }
}
