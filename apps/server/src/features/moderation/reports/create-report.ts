import { ApiError } from '@potluck/contract/errors';
import type { CreateReportInput, ReportTargetType } from '@potluck/contract/moderation';
import type { EventAction } from '@potluck/domain/permissions';
import type { Transaction } from '../../../database/database';
import type { EventCaller } from '../../../infrastructure/access/event-access';
import type { ServerContext } from '../../../infrastructure/server-context';
import { runModerationCommand } from '../run-moderation-command';

/** A participant can report whatever they can see. */
const VIEW_ACTIONS: Record<ReportTargetType, EventAction> = {
  event: 'viewHeader',
  message: 'viewChat',
  photo: 'viewPhotos',
};

/** A participant has one report per target; reporting it again can only replace the reason. */
export function createReport(
  context: ServerContext,
  caller: EventCaller,
  { targetType, targetId, reason = '' }: CreateReportInput,
): Promise<void> {
  const { eventId } = caller;
  return runModerationCommand(context, caller, VIEW_ACTIONS[targetType], async (scope, actor) => {
    if (!(await isTargetInEvent(scope.transaction, eventId, { targetType, targetId }))) {
      throw new ApiError('NOT_FOUND', `${targetType} ${targetId} is not in event ${eventId}`);
    }
    await scope.transaction
      .insertInto('report')
      .values({ eventId, reporterId: actor.id, targetType, targetId, reason, createdAt: scope.now })
      .onConflict((conflict) =>
        conflict
          .columns(['reporterId', 'targetType', 'targetId'])
          .doUpdateSet({ reason })
          .where('excluded.reason', '<>', ''),
      )
      .execute();
  });
}

async function isTargetInEvent(
  transaction: Transaction,
  eventId: string,
  { targetType, targetId }: CreateReportInput,
): Promise<boolean> {
  if (targetType === 'event') return targetId === eventId;
  const target = await transaction
    .selectFrom(targetType === 'message' ? 'chatMessage' : 'photo')
    .select('id')
    .where('id', '=', targetId)
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  return target !== undefined;
}
