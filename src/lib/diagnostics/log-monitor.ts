import type { DiagnosticEvent, LogEntry } from "@/lib/schemas/diagnostics";
import type { Monitor } from "@/lib/services/monitor";

import { limitEntries, type LogFile, readLog, type StoredLog, writeLog } from "./stored-log";

export type LogMonitorOptions = Pick<LogEntry, "appVersion" | "platform"> & {
  logFile: LogFile;
  /** Undefined if the build names no endpoint. */
  sendEntry?: (entry: LogEntry) => Promise<unknown>;
  getCurrentTime: () => Date;
};

/** Keeps a bounded log in a file, and sends each entry at most once. */
export class LogMonitor implements Monitor {
  readonly hasEndpoint: boolean;

  private readonly options: LogMonitorOptions;
  private readonly listeners = new Set<() => void>();
  /** Undefined until the settings have loaded. */
  private isEnabled?: boolean;
  /** The entries from before the settings loaded, newest first. */
  private pendingEntries: LogEntry[] = [];

  constructor(options: LogMonitorOptions) {
    this.options = options;
    this.hasEndpoint = options.sendEntry !== undefined;
  }

  record(event: DiagnosticEvent): void {
    if (this.isEnabled === false) return;
    const { appVersion, platform, getCurrentTime } = this.options;
    const entry = { recordedAt: getCurrentTime().toISOString(), appVersion, platform, event };
    if (this.isEnabled) this.addEntry(entry);
    else this.pendingEntries = limitEntries([entry, ...this.pendingEntries]);
  }

  setEnabled(isEnabled: boolean): void {
    const { pendingEntries } = this;
    this.pendingEntries = [];
    this.isEnabled = isEnabled;
    if (isEnabled) {
      this.sendUnsentCrash();
      for (const entry of pendingEntries.toReversed()) this.addEntry(entry);
    } else {
      this.replaceLog(null);
    }
  }

  getEntries(): readonly LogEntry[] {
    return readLog(this.options.logFile).entries;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private replaceLog(log: StoredLog | null): void {
    writeLog(this.options.logFile, log);
    for (const listener of this.listeners) listener();
  }

  private addEntry(entry: LogEntry): void {
    const log = readLog(this.options.logFile);
    log.entries = limitEntries([entry, ...log.entries]);
    // A request that starts during a crash may never finish.
    if (entry.event.type === "crash" && this.hasEndpoint) log.unsentCrash = entry;
    else this.sendEntry(entry);
    this.replaceLog(log);
  }

  private sendUnsentCrash(): void {
    const { entries, unsentCrash } = readLog(this.options.logFile);
    if (!unsentCrash) return;
    this.replaceLog({ entries });
    this.sendEntry(unsentCrash);
  }

  /** A failed delivery is dropped. */
  private sendEntry(entry: LogEntry): void {
    this.options.sendEntry?.(entry).catch(() => undefined);
  }
}
