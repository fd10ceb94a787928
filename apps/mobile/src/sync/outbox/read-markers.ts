import { isRejection } from '../api-errors';
import type { OutboxDefinition } from './outbox-entry';

/** Chat read positions. They do not advance the event's version, and a refusal is not worth showing. */
export const readMarkerOutbox: OutboxDefinition<{ lastReadSequenceNumber: number }> = {
  name: 'read-markers',
  listChangedResourceTypes: () => [],
  async sendEntry({ eventId, write: body }, apiClient) {
    try {
      await apiClient.callApi('updateChatState', { params: { eventId }, body });
    } catch (error) {
      if (!isRejection(error)) throw error;
    }
    return { eventVersion: 0 };
  },
};
