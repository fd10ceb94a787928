import { setTimeout as waitForTimeout } from 'node:timers/promises';

/**
 * Processes the first entry at once. Entries that arrive during a batch, or within
 * `minimumIntervalMs` of its start, form the next batch. `processBatch` must not reject.
 */
export class BatchProcessor<Entry> {
  private pendingEntries: Entry[] = [];
  private runningLoop: Promise<void> | null = null;

  constructor(
    private readonly processBatch: (entries: Entry[]) => Promise<void>,
    private readonly minimumIntervalMs: number,
  ) {}

  addEntry(entry: Entry): void {
    this.pendingEntries.push(entry);
    this.runningLoop ??= this.runLoop();
  }

  async waitUntilIdle(): Promise<void> {
    await this.runningLoop;
  }

  private async runLoop(): Promise<void> {
    // Entries added in the same tick join the first batch.
    await Promise.resolve();
    while (this.pendingEntries.length > 0) {
      await Promise.all([
        this.processBatch(this.pendingEntries.splice(0)),
        waitForTimeout(this.minimumIntervalMs),
      ]);
    }
    this.runningLoop = null;
  }
}
