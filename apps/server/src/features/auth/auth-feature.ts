import { authEndpoints } from '@potluck/contract/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { authenticateSession } from '../../infrastructure/access/authentication';
import { SECONDS_PER_HOUR } from '../../infrastructure/durations';
import type { Feature } from '../../infrastructure/feature';
import { readSessionCookie, setSessionCookie } from '../../infrastructure/http/credential-cookies';
import { defineRoute } from '../../infrastructure/http/define-route';
import { hasAllowedOrigin } from '../../infrastructure/http/request-principal';
import type { ServerContext } from '../../infrastructure/server-context';
import { clearAccountCookies } from './clear-account-cookies';
import { pruneAuthRecords } from './prune-auth-records';
import { requestCode } from './request-code';
import { revokeSessions } from './sessions';
import { verifyCode } from './verify-code';

/** The browser could no longer sign out of the session whose cookie is overwritten, so it ends. */
async function replaceCookieSession(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
  token: string,
): Promise<void> {
  const previousToken = readSessionCookie(request, context.config);
  const previousSession = previousToken && (await authenticateSession(context, previousToken));
  if (previousSession) await revokeSessions(context, previousSession, 'current');
  setSessionCookie(reply, context.config, token);
}

export const authFeature: Feature = {
  routes: [
    defineRoute(authEndpoints.requestCode, ({ context, body, request }) =>
      requestCode(context, body, request.ip),
    ),
    defineRoute(authEndpoints.verifyCode, async ({ context, body, request, reply }) => {
      const session = await verifyCode(context, body, request.ip);
      // Only the browser build sends `Origin`; a phone keeps the token in secure storage.
      if (hasAllowedOrigin(context.config, request))
        await replaceCookieSession(context, request, reply, session.token);
      return session;
    }),
    defineRoute(authEndpoints.signOut, async ({ context, session, reply }) => {
      await revokeSessions(context, session, 'current');
      await clearAccountCookies(context, reply, session.userId);
      return {};
    }),
    defineRoute(authEndpoints.signOutEverywhere, async ({ context, session, reply }) => {
      await revokeSessions(context, session, 'all');
      await clearAccountCookies(context, reply, session.userId);
      return {};
    }),
  ],
  scheduledTasks: [
    { name: 'prune-auth-records', intervalSeconds: SECONDS_PER_HOUR, runTask: pruneAuthRecords },
  ],
};
