import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import type { EventSummary } from '@potluck/contract/events';
import type { Item, ItemClaim } from '@potluck/contract/items';

// A view is a cached response with the outbox applied.

interface Confirmable {
  /** The row shows a write that the server has not acknowledged. */
  isUnconfirmed?: boolean;
}

export type ParticipantView = Participant & Confirmable;
export type ItemClaimView = ItemClaim & Confirmable;
export type EventSummaryView = EventSummary & Confirmable;

export interface ItemView extends Item, Confirmable {
  claims: ItemClaimView[];
}

export interface EventDetailView extends EventDetail {
  participants: ParticipantView[];
  items: ItemView[];
}

/** A message of the viewer that the cached history does not hold yet. */
export interface QueuedMessage extends Required<Confirmable> {
  id: string;
  body: string;
  createdAt: string;
}
