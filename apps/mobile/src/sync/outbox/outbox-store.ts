import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { ObservableValue } from '../observable-value';
import type { PrincipalStorage } from '../principal-storage';
import type { OutboxEntry } from './outbox-entry';

type EntryTransform<Write> = (entries: OutboxEntry<Write>[]) => OutboxEntry<Write>[];

/**
 * The stored entries of one outbox, oldest first. Every change transforms the stored list
 * atomically and never writes a copy from memory, so browser tabs keep each other's entries.
 */
export class OutboxStore<Write> {
  /** Includes the changes that are still being saved, so that a tap shows at once. */
  readonly entries = new ObservableValue<OutboxEntry<Write>[]>([]);
  storedEntries: OutboxEntry<Write>[] = [];
  private readonly unsavedTransforms = new Set<EntryTransform<Write>>();
  private readonly limitConcurrency = pLimit(1);

  constructor(
    private readonly storage: PrincipalStorage,
    readonly storageName: string,
  ) {}

  loadEntries(): Promise<void> {
    return this.runSerially(async () => {
      this.storedEntries = JSON.parse((await this.storage.getItem(this.storageName)) ?? '[]');
    });
  }

  updateEntries(transform: EntryTransform<Write>): Promise<void> {
    this.unsavedTransforms.add(transform);
    this.publishEntries();
    return this.runSerially(async () => {
      let updatedEntries = this.storedEntries;
      try {
        await this.storage.updateItem(this.storageName, (storedText) => {
          updatedEntries = transform(JSON.parse(storedText ?? '[]'));
          return JSON.stringify(updatedEntries);
        });
        this.storedEntries = updatedEntries;
      } finally {
        this.unsavedTransforms.delete(transform);
      }
    });
  }

  private runSerially(runOperation: () => Promise<void>): Promise<void> {
    return this.limitConcurrency(() => runOperation().finally(() => this.publishEntries()));
  }

  private publishEntries(): void {
    let entries = this.storedEntries;
    for (const transform of this.unsavedTransforms) entries = transform(entries);
    this.entries.setValue(replaceEqualDeep(this.entries.getValue(), entries));
  }
}
