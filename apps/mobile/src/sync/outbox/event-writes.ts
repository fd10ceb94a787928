import type { ResourceType } from '@potluck/contract/socket';
import type { ApiRequest } from '../api-client';
import type { OutboxDefinition, OutboxEntry } from './outbox-entry';

const CHANGED_RESOURCE_TYPES = {
  setRsvp: ['participants', 'items'],
  confirmScheduleChange: ['participants'],
  createItem: ['items'],
  updateItem: ['items'],
  deleteItem: ['items'],
  setItemClaim: ['items'],
  sendMessage: ['messages'],
} satisfies Record<string, ResourceType[]>;

export type EventWriteName = keyof typeof CHANGED_RESOURCE_TYPES;

export type EventWrite<Name extends EventWriteName = EventWriteName> = {
  [EndpointName in Name]: {
    endpointName: EndpointName;
    request: ApiRequest<EndpointName>;
    /** Names at the time of the write; a rejection may arrive after either is deleted. */
    eventName?: string;
    itemName?: string;
  };
}[Name];

export type EventOutboxEntry = OutboxEntry<EventWrite>;

export function isMessageEntry({ write }: EventOutboxEntry): boolean {
  return write.endpointName === 'sendMessage';
}

function buildRequest({ write, createdAt }: EventOutboxEntry) {
  if (write.endpointName !== 'sendMessage') return write.request;
  return { ...write.request, body: { ...write.request.body, writtenAt: createdAt } };
}

/** RSVPs, items, claims and messages share a queue, because an RSVP decides whether the rest may follow. */
export const eventWriteOutbox: OutboxDefinition<EventWrite> = {
  name: 'writes',
  listChangedResourceTypes: ({ endpointName }) => CHANGED_RESOURCE_TYPES[endpointName],
  sendEntry: (entry, apiClient) =>
    apiClient.callEndpoint(entry.write.endpointName, {
      ...buildRequest(entry),
      idempotencyKey: entry.id,
    }),
};
