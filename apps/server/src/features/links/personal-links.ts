import { buildPersonalLinkUrl } from '@potluck/contract/links';
import type { Database } from '../../database/database';
import {
  authenticateLink,
  type AuthenticatedLink,
} from '../../infrastructure/access/authentication';
import {
  requireEventAccess,
  requireParticipant,
  requirePermission,
  type EventAccess,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import { generatePersonalLinkTokens } from '../../infrastructure/access/link-token';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { createLinkNotFoundError } from './link-errors';

export async function requirePersonalLink(
  context: ServerContext,
  token: string,
): Promise<AuthenticatedLink> {
  const link = await authenticateLink(context, token);
  if (!link) throw createLinkNotFoundError();
  return link;
}

/** A link acts as its participant, so a co-host cannot obtain that of another host. */
async function requireLinkOwner(database: Database, access: EventAccess, participantId: string) {
  const participant = await requireParticipant(database, access, participantId);
  if (participant.role !== 'guest' && participant.id !== access.actor.id)
    requirePermission('manageRoles', access);
  return participant;
}

export async function getSharedLink(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
) {
  const access = await requireEventAccess(context, caller, 'manageGuests');
  const { sharedLinkToken } = await requireLinkOwner(context.database, access, participantId);
  if (!sharedLinkToken) throw createLinkNotFoundError();
  return { url: buildPersonalLinkUrl(context.config.publicUrl, sharedLinkToken) };
}

export function revokePersonalLinks(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
) {
  return runEventCommand(
    context,
    caller,
    { action: 'manageGuests', changedResourceTypes: ['participants'] },
    async (command) => {
      const { id } = await requireLinkOwner(command.transaction, command, participantId);
      await command.transaction
        .updateTable('participant')
        .set(generatePersonalLinkTokens())
        .where('id', '=', id)
        .execute();
      await command.transaction
        .updateTable('mergedParticipant')
        .set({ linkToken: null })
        .where('targetId', '=', id)
        .execute();
      command.publishAfterCommit({ type: 'credentialsRevoked', participantId: id });
    },
  );
}
