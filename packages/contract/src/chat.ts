import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import {
  booleanSchema,
  createIntegerSchema,
  createQueryIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from './fields';

export const DEFAULT_MESSAGE_PAGE_SIZE = 50;
const MAX_MESSAGE_PAGE_SIZE = 200;
/** Unread messages are counted up to this value, which the app shows as "99+". */
export const MAX_UNREAD_MESSAGE_COUNT = 100;

/**
 * Sequence numbers of one event have no gaps, so a deleted message and a message of a blocked
 * author are still listed, with an empty `body`.
 */
export interface ChatMessage {
  id: string;
  sequenceNumber: number;
  body: string;
  visibility: 'visible' | 'deleted' | 'blocked';
  authorParticipantId: string;
  authorName: string;
  authorAvatarUrl: string | null;
  isViaLink: boolean;
  createdAt: string;
}

export interface MessagePage extends Versioned {
  /** In ascending order of `sequenceNumber`. */
  messages: ChatMessage[];
  /** The newest sequence number of the event; numbering starts at 1. */
  lastSequenceNumber: number;
  /** Messages deleted after the request's `deletedAfterEventVersion`, in any page. */
  deletedSequenceNumbers: number[];
}

/** Without a cursor, the newest page is returned. */
export const listMessagesSchema = object({
  afterSequenceNumber: createQueryIntegerSchema(0),
  beforeSequenceNumber: createQueryIntegerSchema(0),
  pageSize: createQueryIntegerSchema(1, MAX_MESSAGE_PAGE_SIZE),
  deletedAfterEventVersion: createQueryIntegerSchema(0),
});
export type ListMessagesInput = InferType<typeof listMessagesSchema>;

export const messageBodySchema = createTextSchema(MAX_TEXT_LENGTH.messageBody, {
  isMultiline: true,
}).required();

export const sendMessageSchema = object({
  id: idSchema.required(),
  body: messageBodySchema,
  /** A message written before the event's end is accepted for `MAX_MESSAGE_DELAY_DAYS` after it. */
  writtenAt: instantSchema,
});
export type SendMessageInput = InferType<typeof sendMessageSchema>;

export interface SendMessageResponse extends Versioned {
  messages: [Pick<ChatMessage, 'id' | 'sequenceNumber' | 'body'>];
}

export const updateChatStateSchema = object({
  /** Never moves backwards. */
  lastReadSequenceNumber: createIntegerSchema(0),
  isChatMuted: booleanSchema,
});
export type UpdateChatStateInput = InferType<typeof updateChatStateSchema>;

export const chatEndpoints = {
  listMessages: {
    method: 'GET',
    path: '/events/:eventId/messages',
    access: 'participant',
    querySchema: listMessagesSchema,
    response: declareJsonResponse<MessagePage>(),
  },
  sendMessage: {
    method: 'POST',
    path: '/events/:eventId/messages',
    access: 'participant',
    bodySchema: sendMessageSchema,
    response: declareJsonResponse<SendMessageResponse>(),
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/events/:eventId/messages/:messageId',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  updateChatState: {
    method: 'PATCH',
    path: '/events/:eventId/chat-state',
    access: 'participant',
    bodySchema: updateChatStateSchema,
    response: declareJsonResponse(),
  },
} as const satisfies EndpointTable;
