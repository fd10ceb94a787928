import type { FastifyReply } from 'fastify';
import { authenticateLink, getEffectiveLink } from '../../infrastructure/access/authentication';
import {
  clearLinkCookie,
  clearSessionCookie,
  readAllLinkCookies,
} from '../../infrastructure/http/credential-cookies';
import type { ServerContext } from '../../infrastructure/server-context';

/** Includes the account's personal links, through which the browser would still act as its owner. */
export async function clearAccountCookies(
  context: ServerContext,
  reply: FastifyReply,
  userId: string,
): Promise<void> {
  const { config, database } = context;
  clearSessionCookie(reply, config);
  for (const token of readAllLinkCookies(reply.request, config)) {
    const link = await authenticateLink(context, token);
    if (!link) continue;
    const participant = await database
      .selectFrom('participant')
      .select('userId')
      .where('id', '=', getEffectiveLink(link).participantId)
      .executeTakeFirst();
    if (participant?.userId === userId) clearLinkCookie(reply, config, link.eventId);
  }
}
