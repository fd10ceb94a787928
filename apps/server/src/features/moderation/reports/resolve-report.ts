import { lockEvents } from '../../../infrastructure/lock-events';
import { runTransaction } from '../../../infrastructure/run-transaction';
import type { ServerContext } from '../../../infrastructure/server-context';
import { buildMessageErasure } from '../../chat/delete-message';
import { deleteLockedEvents } from '../../events/delete-event';

// Both functions return false when `reportId` is not an open report.

export async function dismissReport(
  { database }: ServerContext,
  reportId: number,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('report')
    .where('id', '=', reportId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Deletes the reported message, photo or event, and closes every report of it. */
export function removeReportedContent(context: ServerContext, reportId: number): Promise<boolean> {
  return runTransaction(context, async (scope) => {
    const { transaction } = scope;
    const report = await transaction
      .selectFrom('report')
      .select(['eventId', 'targetType', 'targetId'])
      .where('id', '=', reportId)
      .executeTakeFirst();
    if (!report) return false;

    const { eventId, targetType, targetId } = report;
    const events = await lockEvents(scope, [eventId], ['messages', 'photos']);
    if (targetType === 'event') {
      await deleteLockedEvents(scope, events);
    } else if (targetType === 'message') {
      await buildMessageErasure(transaction).where('id', '=', targetId).execute();
    } else {
      await transaction.deleteFrom('photo').where('id', '=', targetId).execute();
    }
    await transaction
      .deleteFrom('report')
      .where((builder) => builder.and(report))
      .execute();
    return true;
  });
}
