import { buildPersonalLinkUrl } from '@potluck/contract/links';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendCalendarFile } from '../../features/events/calendar-file';
import { requirePersonalLink } from '../../features/links/personal-links';
import type { AuthenticatedLink } from '../../infrastructure/access/authentication';
import { setLinkCookie } from '../../infrastructure/http/credential-cookies';
import { consumeWriteLimit } from '../../infrastructure/http/write-limit';
import type { ServerContext } from '../../infrastructure/server-context';
import { createFormFailure, type FormFailure } from '../link-page/form-submission';
import { sendLinkPage } from '../link-page/send-link-page';
import { submitInvitationForm } from './invitation-forms';
import { InvitationPage } from './invitation-page';
import { prepareInvitationView, type InvitationRoute } from './invitation-view';

export function registerInvitationRoutes(app: FastifyInstance, context: ServerContext): void {
  async function sendInvitationPage(
    request: FastifyRequest<InvitationRoute>,
    reply: FastifyReply,
    link: AuthenticatedLink,
    failure?: FormFailure,
  ) {
    const buildView = await prepareInvitationView(context, request, link, failure);
    const view = buildView();
    return sendLinkPage(reply, view, <InvitationPage view={view} />);
  }

  app.get<InvitationRoute>('/i/:token', async (request, reply) => {
    const link = await requirePersonalLink(context, request.params.token);
    // The cookie admits this browser to the app's tabs, and the group link recognizes it.
    setLinkCookie(reply, context.config, link);
    return sendInvitationPage(request, reply, link);
  });

  // The token in the path is the only credential, so another site cannot forge this request.
  app.post<InvitationRoute>('/i/:token', async (request, reply) => {
    const link = await requirePersonalLink(context, request.params.token);
    const fields = request.body ?? {};
    await consumeWriteLimit(request, link);
    try {
      const formName = await submitInvitationForm(context, link, fields);
      // The browser keeps the fragment of the form's action, and so the scroll position.
      return reply.redirect(`${buildPersonalLinkUrl('', link.token)}?saved=${formName}`, 303);
    } catch (error) {
      return sendInvitationPage(request, reply, link, createFormFailure(fields, error));
    }
  });

  app.get<InvitationRoute>('/i/:token/calendar.ics', async (request, reply) => {
    const link = await requirePersonalLink(context, request.params.token);
    reply.header('cache-control', 'no-store');
    return sendCalendarFile(context, { principal: link, eventId: link.eventId }, reply);
  });

  // Two guests may share a browser, so the cookie is set again for the page that was tapped.
  for (const tabName of ['chat', 'photos']) {
    app.get<InvitationRoute>(`/i/:token/${tabName}`, async (request, reply) => {
      const link = await requirePersonalLink(context, request.params.token);
      setLinkCookie(reply, context.config, link);
      return reply.redirect(`/events/${link.eventId}/${tabName}`, 303);
    });
  }
}
