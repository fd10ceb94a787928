import type { OutboxEntry } from '../outbox/outbox-entry';
import { DRAFT_NAME_PREFIX, OUTBOX_NAME_PREFIX, type PrincipalStorage } from '../principal-storage';

type StoredItem<Value> = [name: string, value: Value];

/** The outboxes and drafts of one principal, without the empty ones. */
export interface UnsentData {
  outboxes: StoredItem<OutboxEntry<unknown>[]>[];
  drafts: StoredItem<unknown>[];
}

async function loadItems<Value>(storage: PrincipalStorage, namePrefix: string) {
  const items: StoredItem<Value>[] = [];
  for (const name of await storage.listItemNames(namePrefix)) {
    const storedText = await storage.getItem(name);
    if (storedText && storedText !== '[]') items.push([name, JSON.parse(storedText)]);
  }
  return items;
}

export async function loadUnsentData(storage: PrincipalStorage): Promise<UnsentData> {
  return {
    outboxes: await loadItems(storage, OUTBOX_NAME_PREFIX),
    drafts: await loadItems(storage, DRAFT_NAME_PREFIX),
  };
}

/** A link has one event, whose entries go one at a time, so an outbox has at most one such entry. */
export function listPossiblySentEntryIds({ outboxes }: UnsentData): string[] {
  return outboxes.flatMap(
    ([, entries]) => entries.find(({ status }) => status === 'pending')?.id ?? [],
  );
}

/** The link's entries precede the account's, as they precede the sign-in. */
function mergeEntries(linkEntries: OutboxEntry<unknown>[], accountEntries: OutboxEntry<unknown>[]) {
  const accountEntryIds = new Set(accountEntries.map(({ id }) => id));
  const newEntries = linkEntries
    .filter(({ id }) => !accountEntryIds.has(id))
    .map((entry) =>
      entry.error?.code === 'SIGN_IN_REQUIRED'
        ? { ...entry, status: 'pending', error: undefined }
        : entry,
    );
  return [...newEntries, ...accountEntries];
}

function mergeDrafts(linkDraft: unknown, accountDraft: unknown): unknown {
  if (typeof linkDraft !== 'string' || typeof accountDraft !== 'string')
    return accountDraft ?? linkDraft;
  return accountDraft.includes(linkDraft) ? accountDraft : `${linkDraft}\n${accountDraft}`;
}

/** A repeated call adds nothing, so an interrupted transfer can start again. */
export async function importUnsentData(
  accountStorage: PrincipalStorage,
  { outboxes, drafts }: UnsentData,
): Promise<void> {
  for (const [name, entries] of outboxes) {
    await accountStorage.updateItem(name, (storedText) =>
      JSON.stringify(mergeEntries(entries, JSON.parse(storedText ?? '[]'))),
    );
  }
  for (const [name, draft] of drafts) {
    await accountStorage.updateItem(name, (storedText) =>
      JSON.stringify(mergeDrafts(draft, JSON.parse(storedText ?? 'null'))),
    );
  }
}
