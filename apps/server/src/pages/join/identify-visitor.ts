import { buildPersonalLinkUrl } from '@potluck/contract/links';
import type { FastifyRequest } from 'fastify';
import { isAccountParticipant } from '../../features/links/account-participant';
import { requireEventPreview } from '../../features/links/group-link';
import { findRequestSession } from '../../features/links/request-credentials';
import { authenticateLink } from '../../infrastructure/access/authentication';
import { readLinkCookie } from '../../infrastructure/http/credential-cookies';
import type { ServerContext } from '../../infrastructure/server-context';

export type Visitor = Awaited<ReturnType<typeof identifyVisitor>>;

/** An account that has no name yet joins like a visitor without one. */
async function findNamedAccount(context: ServerContext, request: FastifyRequest) {
  const session = await findRequestSession(context, request);
  if (!session) return undefined;
  const profile = await context.database
    .selectFrom('profile')
    .select('displayName')
    .where('id', '=', session.userId)
    .executeTakeFirst();
  return profile?.displayName ? { session, displayName: profile.displayName } : undefined;
}

/** `participantPath` is where a visitor who already takes part continues. */
export async function identifyVisitor(
  context: ServerContext,
  request: FastifyRequest<{ Params: { token: string } }>,
) {
  const event = await requireEventPreview(context, request.params.token);
  const account = await findNamedAccount(context, request);
  if (account && (await isAccountParticipant(context.database, event.id, account.session.userId))) {
    return { event, account, participantPath: `/events/${event.id}` };
  }
  const linkToken = readLinkCookie(request, context.config, event.id);
  const link = await authenticateLink(context, linkToken ?? '');
  const participantPath =
    link?.eventId === event.id ? buildPersonalLinkUrl('', link.token) : undefined;
  return { event, account, participantPath };
}
