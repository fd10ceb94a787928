import {
  buildGroupLinkUrl,
  buildPersonalLinkUrl,
  joinWithAccountSchema,
  joinWithNameSchema,
} from '@potluck/contract/links';
import { parseInput } from '@potluck/contract/parse-input';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isAccountParticipant } from '../../features/links/account-participant';
import { requireEventPreview } from '../../features/links/group-link';
import { joinEventWithAccount, joinEventWithName } from '../../features/links/join-event';
import { findRequestSession } from '../../features/links/request-credentials';
import { authenticateLink } from '../../infrastructure/access/authentication';
import { readLinkCookie, setLinkCookie } from '../../infrastructure/http/credential-cookies';
import { requireAllowedOrigin } from '../../infrastructure/http/request-principal';
import type { ServerContext } from '../../infrastructure/server-context';
import { createFormFailure, type FormFailure, type FormFields } from '../link-page/form-submission';
import { sendLinkPage } from '../link-page/send-link-page';
import { createTimeView } from '../link-page/time-format';
import { JoinPage } from './join-page';

interface JoinRoute {
  Params: { token: string };
  Body: FormFields | undefined;
}

type JoinRequest = FastifyRequest<JoinRoute>;
type Visitor = Awaited<ReturnType<typeof identifyVisitor>>;

/** An account that has no name yet joins like a visitor without one. */
async function findNamedAccount(context: ServerContext, request: JoinRequest) {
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
async function identifyVisitor(context: ServerContext, request: JoinRequest) {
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

export function registerJoinRoutes(app: FastifyInstance, context: ServerContext): void {
  function sendJoinPage(
    request: JoinRequest,
    reply: FastifyReply,
    { event, account }: Visitor,
    failure?: FormFailure,
  ) {
    const now = context.clock.getNow();
    const pageUrl = buildGroupLinkUrl(context.config.publicUrl, request.params.token);
    const view = {
      event,
      pageUrl,
      ...createTimeView(request, event, now),
      failure,
    };
    return sendLinkPage(reply, view, <JoinPage view={view} accountName={account?.displayName} />);
  }

  /** Returns the path at which the new participant continues. */
  async function joinEvent(
    request: JoinRequest,
    reply: FastifyReply,
    { account }: Visitor,
  ): Promise<string> {
    const input = { ...request.body, token: request.params.token };
    if (account) {
      const { eventId } = await joinEventWithAccount(
        context,
        account.session,
        request.ip,
        parseInput(joinWithAccountSchema, input),
      );
      return `/events/${eventId}`;
    }
    const { eventId, personalLinkToken: token } = await joinEventWithName(
      context,
      request.ip,
      parseInput(joinWithNameSchema, input),
    );
    setLinkCookie(reply, context.config, { eventId, token });
    return `${buildPersonalLinkUrl('', token)}?saved=join`;
  }

  app.get<JoinRoute>('/j/:token', async (request, reply) => {
    const visitor = await identifyVisitor(context, request);
    return visitor.participantPath
      ? reply.redirect(visitor.participantPath, 303)
      : sendJoinPage(request, reply, visitor);
  });

  app.post<JoinRoute>('/j/:token', async (request, reply) => {
    // Another site could otherwise replace the link cookie by which this browser is recognized.
    if (request.headers.origin) requireAllowedOrigin(context.config, request);
    const visitor = await identifyVisitor(context, request);
    try {
      return reply.redirect(
        visitor.participantPath ?? (await joinEvent(request, reply, visitor)),
        303,
      );
    } catch (error) {
      return sendJoinPage(request, reply, visitor, createFormFailure(request.body ?? {}, error));
    }
  });
}
