import type { ChatMessage } from '@potluck/contract/chat';
import dayjs from 'dayjs';

/** Messages of one author that are this close share one caption. */
const GROUP_INTERVAL_MS = 5 * 60_000;

function isSameDay(earlier: ChatMessage, later: ChatMessage): boolean {
  return dayjs(earlier.createdAt).isSame(later.createdAt, 'day');
}

function isSameGroup(earlier: ChatMessage, later: ChatMessage): boolean {
  return (
    earlier.authorParticipantId === later.authorParticipantId &&
    earlier.isViaLink === later.isViaLink &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < GROUP_INTERVAL_MS &&
    isSameDay(earlier, later)
  );
}

export interface MessagePosition {
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

/** Computed per rendered row, so that the cost does not grow with the loaded history. */
export function getMessagePosition(
  previous: ChatMessage | undefined,
  message: ChatMessage,
  next: ChatMessage | undefined,
): MessagePosition {
  return {
    isFirstOfDay: !previous || !isSameDay(previous, message),
    isFirstOfGroup: !previous || !isSameGroup(previous, message),
    isLastOfGroup: !next || !isSameGroup(message, next),
  };
}
