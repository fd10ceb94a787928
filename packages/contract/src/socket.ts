import type { ChatMessage } from './chat';
import { API_PREFIX } from './endpoint';

/** A link principal adds the query parameter `eventId`. */
export const SOCKET_PATH = `${API_PREFIX}/socket`;

/** The only text that a client sends. Browsers cannot observe protocol-level pings. */
export const SOCKET_PING_TEXT = 'ping';

/** The session or link of the socket was revoked. After any other close, the client reconnects. */
export const CREDENTIAL_REVOKED_CLOSE_CODE = 4401;

/**
 * `event`, `participants` and `items` are parts of `getEvent`. `messages` means that an existing
 * message changed. `viewer` is the recipient's own chat state or blocks, which do not advance
 * `eventVersion`.
 */
export type ResourceType = 'event' | 'participants' | 'items' | 'messages' | 'photos' | 'viewer';

export interface EventChangedFrame {
  type: 'eventChanged';
  eventId: string;
  eventVersion: number;
  changedResourceTypes: ResourceType[];
}

export interface MessageAddedFrame {
  type: 'messageAdded';
  eventId: string;
  message: ChatMessage;
}

export type SocketFrame = EventChangedFrame | MessageAddedFrame | { type: 'pong' };
