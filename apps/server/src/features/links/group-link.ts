import { LINK_TOKEN_PATTERN } from '@potluck/contract/fields';
import { buildGroupLinkUrl, type EventPreview } from '@potluck/contract/links';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { requireEventAccess, type EventCaller } from '../../infrastructure/access/event-access';
import { generateLinkToken } from '../../infrastructure/access/link-token';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { createLinkNotFoundError } from './link-errors';

async function setGroupLinkToken(
  { transaction, event }: EventCommand,
  groupLinkToken: string | null,
): Promise<void> {
  await transaction
    .updateTable('event')
    .set({ groupLinkToken })
    .where('id', '=', event.id)
    .execute();
}

export async function getGroupLink(context: ServerContext, caller: EventCaller) {
  const { event } = await requireEventAccess(context, caller, 'manageGuests');
  const row = await context.database
    .selectFrom('event')
    .select('groupLinkToken')
    .where('id', '=', event.id)
    .executeTakeFirst();
  return {
    eventVersion: event.version,
    url: row?.groupLinkToken
      ? buildGroupLinkUrl(context.config.publicUrl, row.groupLinkToken)
      : null,
  };
}

export function enableGroupLink(
  context: ServerContext,
  caller: EventCaller,
  { shouldReplace = false } = {},
) {
  return runEventCommand(
    context,
    caller,
    { action: 'inviteGuests', changedResourceTypes: ['event'] },
    async (command) => {
      const token = (shouldReplace ? null : command.event.groupLinkToken) ?? generateLinkToken();
      await setGroupLinkToken(command, token);
      return { url: buildGroupLinkUrl(context.config.publicUrl, token) };
    },
  );
}

export function disableGroupLink(context: ServerContext, caller: EventCaller) {
  return runEventCommand(
    context,
    caller,
    { action: 'manageGuests', changedResourceTypes: ['event'] },
    (command) => setGroupLinkToken(command, null),
  );
}

export async function requireEventPreview(
  { database }: ServerContext,
  groupLinkToken: string,
): Promise<EventPreview> {
  if (!LINK_TOKEN_PATTERN.test(groupLinkToken)) throw createLinkNotFoundError();
  const event = await database
    .selectFrom('event')
    .innerJoin('participant', 'participant.eventId', 'event.id')
    .select(['event.id', 'name', 'description', 'startsAt', 'endsAt', 'timeZone'])
    .select(['coverTheme', 'status', 'displayName as hostName'])
    .where('groupLinkToken', '=', groupLinkToken)
    .where('role', '=', 'host')
    .executeTakeFirstOrThrow(createLinkNotFoundError);
  return {
    ...event,
    hostName: event.hostName ?? FORMER_MEMBER_NAME,
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt?.toISOString() ?? null,
  };
}
