import type { LogFile } from "@/lib/diagnostics/stored-log";

export class FakeLogFile implements LogFile {
  /** Null while the file does not exist. */
  text: string | null = null;

  readText(): string {
    if (this.text === null) throw new Error("the log file does not exist");
    return this.text;
  }

  writeText(text: string): void {
    this.text = text;
  }

  delete(): void {
    this.text = null;
  }
}
