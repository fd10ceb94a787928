import type { MessageAddedFrame } from '@potluck/contract/socket';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api-client';
import {
  getFirstSequenceNumber,
  getLastSequenceNumber,
  isPageBehind,
  mergeNewestPage,
  mergeOlderPage,
  trimToNewestPage,
  type MessageHistory,
} from './message-history';
import { buildQueryKey } from './query-keys';
import type { QueryRefresher } from './query-refresher';

/** Keeps one `MessageHistory` per event in the query cache. A refetch reads only the newest page. */
export class MessageCache {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly apiClient: ApiClient,
    private readonly refresher: QueryRefresher,
  ) {}

  buildHistoryQuery(eventId: string) {
    return queryOptions({
      queryKey: buildQueryKey('messageHistory', { params: { eventId } }),
      queryFn: async (): Promise<MessageHistory> => {
        const initialHistory = this.getHistory(eventId);
        const page = await this.apiClient.callApi('listMessages', {
          params: { eventId },
          query: { deletedAfterEventVersion: initialHistory?.eventVersion },
        });
        const isObsolete = initialHistory && isPageBehind(initialHistory, page);
        return mergeNewestPage(isObsolete ? undefined : this.getHistory(eventId), page);
      },
    });
  }

  getHistory(eventId: string): MessageHistory | undefined {
    return this.findQuery(eventId)?.state.data;
  }

  addMessage({ eventId, message }: MessageAddedFrame): void {
    const history = this.getHistory(eventId);
    const expectedSequenceNumber = history ? getLastSequenceNumber(history) + 1 : 0;
    if (message.sequenceNumber > expectedSequenceNumber) this.refreshHistory(eventId);
    if (history && message.sequenceNumber === expectedSequenceNumber) {
      this.setHistory(eventId, { ...history, messages: [...history.messages, message] });
    }
  }

  async loadOlderMessages(eventId: string): Promise<void> {
    const initialHistory = this.getHistory(eventId);
    if (!initialHistory) return;
    const page = await this.apiClient.callApi('listMessages', {
      params: { eventId },
      query: { beforeSequenceNumber: getFirstSequenceNumber(initialHistory) },
    });
    const history = this.getHistory(eventId);
    if (!history) return;
    this.setHistory(eventId, mergeOlderPage(history, page));
    // A deletion that overtook the page was not applied to it.
    if (page.eventVersion < history.eventVersion) this.refreshHistory(eventId);
  }

  /** Older pages are not refetched, so a new name or block reaches them only by loading them again. */
  dropOlderMessages(eventId: string): void {
    const history = this.getHistory(eventId);
    if (history) this.setHistory(eventId, trimToNewestPage(history));
  }

  private findQuery(eventId: string) {
    const queryKey = buildQueryKey('messageHistory', { params: { eventId } });
    return this.queryClient.getQueryCache().find<MessageHistory>({ queryKey });
  }

  /** Unlike `setQueryData`, this leaves an invalidated query invalidated. */
  private setHistory(eventId: string, history: MessageHistory): void {
    this.findQuery(eventId)?.setState({ data: history });
  }

  private refreshHistory(eventId: string): void {
    const queryHash = this.findQuery(eventId)?.queryHash;
    void this.refresher.refreshQueries((query) => query.queryHash === queryHash);
  }
}
