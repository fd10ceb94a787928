import {
  buildGroupLinkUrl,
  buildPersonalLinkUrl,
  joinWithAccountSchema,
  joinWithNameSchema,
} from '@potluck/contract/links';
import { parseInput } from '@potluck/contract/parse-input';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { joinEventWithAccount, joinEventWithName } from '../../features/links/join-event';
import { setLinkCookie } from '../../infrastructure/http/credential-cookies';
import { requireAllowedOrigin } from '../../infrastructure/http/request-principal';
import type { ServerContext } from '../../infrastructure/server-context';
import { createFormFailure, type FormFailure, type FormFields } from '../link-page/form-submission';
import { sendLinkPage } from '../link-page/send-link-page';
import { createTimeView } from '../link-page/time-format';
import { identifyVisitor, type Visitor } from './identify-visitor';
import { JoinPage } from './join-page';

interface JoinRoute {
  Params: { token: string };
  Body: FormFields | undefined;
}

type JoinRequest = FastifyRequest<JoinRoute>;

export function registerJoinRoutes(app: FastifyInstance, context: ServerContext): void {
  function sendJoinPage(
    request: JoinRequest,
    reply: FastifyReply,
    { event, account }: Visitor,
    failure?: FormFailure,
  ) {
    const now = context.clock.getNow();
    const pageUrl = buildGroupLinkUrl(context.config.publicUrl, request.params.token);
    const view = { event, pageUrl, ...createTimeView(request, event, now), failure };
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
