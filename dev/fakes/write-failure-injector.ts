/** Counts the writes of the fake stores, and makes them fail from a chosen write onwards. */
export class WriteFailureInjector {
  writeCount = 0;
  private firstFailingWriteIndex = Infinity;

  /** Lets `successCount` more writes succeed. Every later one fails, as after a crash. */
  failAfterWrites(successCount: number): void {
    this.firstFailingWriteIndex = this.writeCount + successCount;
  }

  stopFailing(): void {
    this.firstFailingWriteIndex = Infinity;
  }

  /** Throws if this write must fail. */
  registerWrite(target: string): void {
    const writeIndex = this.writeCount;
    this.writeCount += 1;
    if (writeIndex >= this.firstFailingWriteIndex) {
      throw new Error(`injected failure at write ${writeIndex} of ${target}`);
    }
  }
}
