import type { Database } from '../../../database/database';

/** Lists the open reports, oldest first, with the current content of their targets. */
export function listReports(database: Database) {
  return database
    .selectFrom('report')
    .innerJoin('event', 'event.id', 'report.eventId')
    .leftJoin('participant as reporter', 'reporter.id', 'report.reporterId')
    .leftJoin('chatMessage', (join) =>
      join.onRef('chatMessage.id', '=', 'report.targetId').on('report.targetType', '=', 'message'),
    )
    .leftJoin('photo', (join) =>
      join.onRef('photo.id', '=', 'report.targetId').on('report.targetType', '=', 'photo'),
    )
    .leftJoin('participant as author', (join) =>
      join.on('author.id', '=', ({ fn }) =>
        fn.coalesce('chatMessage.authorId', 'photo.uploaderId'),
      ),
    )
    .selectAll('report')
    .select([
      'event.name as eventName',
      'event.description as eventDescription',
      'reporter.displayName as reporterName',
      'author.displayName as authorName',
      'chatMessage.body as messageBody',
      'photo.storageId',
    ])
    .orderBy('report.id')
    .execute();
}

export type OpenReport = Awaited<ReturnType<typeof listReports>>[number];
