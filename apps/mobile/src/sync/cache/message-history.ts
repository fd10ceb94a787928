import {
  DEFAULT_MESSAGE_PAGE_SIZE,
  type ChatMessage,
  type MessagePage,
} from '@potluck/contract/chat';

/** The newest messages of one event: ascending, with consecutive sequence numbers. */
export interface MessageHistory {
  messages: ChatMessage[];
  /** `messages` reflects every deletion up to this version. */
  eventVersion: number;
}

export function getFirstSequenceNumber({ messages }: MessageHistory): number {
  return messages[0]?.sequenceNumber ?? 1;
}

export function getLastSequenceNumber({ messages }: MessageHistory): number {
  return messages.at(-1)?.sequenceNumber ?? 0;
}

/** A page requested after `history` was cached lags behind it only if the server restored a backup. */
export function isPageBehind(history: MessageHistory, page: MessagePage): boolean {
  return (
    page.eventVersion < history.eventVersion ||
    page.lastSequenceNumber < getLastSequenceNumber(history)
  );
}

/** Cached messages that a gap separates from `page` are dropped; they load again on scroll. */
export function mergeNewestPage(
  history: MessageHistory | undefined,
  page: MessagePage,
): MessageHistory {
  const pageStart = getFirstSequenceNumber(page);
  if (!history || getLastSequenceNumber(history) < pageStart - 1) {
    return { messages: page.messages, eventVersion: page.eventVersion };
  }
  const deletedSequenceNumbers = new Set(page.deletedSequenceNumbers);
  const olderMessages = history.messages
    .filter(({ sequenceNumber }) => sequenceNumber < pageStart)
    .map((message): ChatMessage =>
      deletedSequenceNumbers.has(message.sequenceNumber)
        ? { ...message, body: '', visibility: 'deleted' }
        : message,
    );
  // Frames may have appended messages while the page was in transit.
  const newerMessages = history.messages.filter(
    ({ sequenceNumber }) => sequenceNumber > page.lastSequenceNumber,
  );
  return {
    messages: [...olderMessages, ...page.messages, ...newerMessages],
    eventVersion: page.eventVersion,
  };
}

/** Ignores a page that no longer adjoins `history`. */
export function mergeOlderPage(history: MessageHistory, page: MessagePage): MessageHistory {
  if (getLastSequenceNumber(page) !== getFirstSequenceNumber(history) - 1) return history;
  return {
    messages: [...page.messages, ...history.messages],
    eventVersion: Math.min(history.eventVersion, page.eventVersion),
  };
}

export function trimToNewestPage(history: MessageHistory): MessageHistory {
  return { ...history, messages: history.messages.slice(-DEFAULT_MESSAGE_PAGE_SIZE) };
}
