import pLimit from 'p-limit';
import { ObservableValue } from '../observable-value';
import { listStoredLinkParticipantIds, PrincipalStorage } from '../principal-storage';
import type { SyncClient } from '../sync-client';
import type { SyncEnvironment } from '../sync-environment';
import type { AccountSession } from './account-session';
import type { LinkSessions } from './link-sessions';
import { importUnsentData, listPossiblySentEntryIds, loadUnsentData } from './unsent-data';

/**
 * Moves a link's outboxes and drafts to the signed-in account, if the server says it is the same
 * guest. The link and its cache are erased, so that they do not outlast the account's sign-out.
 */
export class LinkWriteTransfer {
  /** Advances after each transfer, which may have changed the account's drafts. */
  readonly transferCount = new ObservableValue(0);
  private readonly runSerially = pLimit(1);

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly account: AccountSession,
    private readonly links: LinkSessions,
  ) {
    const triggers = [account.state, links.removalCount, environment.connectionMonitor.resumeCount];
    for (const trigger of triggers) trigger.subscribe(() => void this.transferWrites());
  }

  /** Never rejects. After a refusal or a failure, a link keeps its data until the next call. */
  transferWrites(): Promise<void> {
    return this.runSerially(() => this.transferAllLinks()).catch(() => {});
  }

  private async transferAllLinks(): Promise<void> {
    const accountClient = this.account.getSyncClient();
    if (!accountClient) return;
    const participantIds = await listStoredLinkParticipantIds(this.environment.storage);
    await Promise.allSettled([...participantIds].map((id) => this.transferLink(id, accountClient)));
  }

  private async transferLink(participantId: string, accountClient: SyncClient): Promise<void> {
    const linkStorage = new PrincipalStorage(this.environment.storage, {
      type: 'link',
      participantId,
    });
    const requestTransfer = (idempotencyKeys: string[]) =>
      accountClient.apiClient.callApi('transferLinkWrites', {
        body: { participantId, idempotencyKeys },
      });

    // The first request only proves ownership: the entries are final once the link has stopped.
    const { eventId } = await requestTransfer([]);
    if ((await this.links.getParticipantId(eventId)) === participantId)
      await this.links.forgetLink(eventId);
    const unsentData = await loadUnsentData(linkStorage);
    const idempotencyKeys = listPossiblySentEntryIds(unsentData);
    if (idempotencyKeys.length > 0) await requestTransfer(idempotencyKeys);

    await importUnsentData(accountClient.storage, unsentData);
    // The storage of a stopped client ignores writes.
    if (accountClient.isStopped) return;
    await linkStorage.removeAllItems();
    await accountClient.outboxes.resumeStoredEntries();
    this.transferCount.setValue(this.transferCount.getValue() + 1);
  }
}
