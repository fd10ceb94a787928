import type { ChatMessage } from '@potluck/contract/chat';
import { buildParticipantAvatarUrl } from '@potluck/contract/photos';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/database';
import { formatInstantSql } from '../../database/expressions/format-instant';

export function selectMessages(database: Database) {
  return database
    .selectFrom('chatMessage')
    .innerJoin('participant as author', 'author.id', 'chatMessage.authorId')
    .select([
      'chatMessage.id',
      'chatMessage.eventId',
      'chatMessage.sequenceNumber',
      'chatMessage.body',
      'chatMessage.authorId',
      'chatMessage.isViaLink',
      'author.displayName',
      'author.avatarId',
      formatInstantSql('chatMessage.createdAt').as('createdAt'),
    ]);
}

type MessageRow = InferResult<ReturnType<typeof selectMessages>>[number];

function getVisibility(row: MessageRow, isAuthorBlocked: boolean): ChatMessage['visibility'] {
  if (isAuthorBlocked) return 'blocked';
  return row.body === '' ? 'deleted' : 'visible';
}

export function serializeMessage(row: MessageRow, isAuthorBlocked: boolean): ChatMessage {
  return {
    id: row.id,
    sequenceNumber: row.sequenceNumber,
    body: isAuthorBlocked ? '' : row.body,
    visibility: getVisibility(row, isAuthorBlocked),
    authorParticipantId: row.authorId,
    authorName: row.displayName ?? FORMER_MEMBER_NAME,
    authorAvatarUrl: buildParticipantAvatarUrl(row.eventId, row.avatarId),
    isViaLink: row.isViaLink,
    createdAt: row.createdAt,
  };
}
