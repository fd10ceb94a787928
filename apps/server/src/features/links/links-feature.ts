import { linkEndpoints } from '@potluck/contract/links';
import { omitCredential } from '../../infrastructure/access/authentication';
import type { Feature } from '../../infrastructure/feature';
import { setLinkCookie } from '../../infrastructure/http/credential-cookies';
import { defineRoute } from '../../infrastructure/http/define-route';
import { hasAllowedOrigin } from '../../infrastructure/http/request-principal';
import { isAccountParticipant } from './account-participant';
import { disableGroupLink, enableGroupLink, getGroupLink, requireEventPreview } from './group-link';
import { joinEventWithAccount, joinEventWithName } from './join-event';
import { linkParticipantToAccount, listLinkableParticipants } from './link-participant-to-account';
import { mergeGuests } from './merge-guests';
import { getSharedLink, requirePersonalLink, revokePersonalLinks } from './personal-links';
import { findRequestSession, listRequestLinkTokens } from './request-credentials';
import { transferLinkWrites } from './transfer-link-writes';

export const linksFeature: Feature = {
  routes: [
    defineRoute(linkEndpoints.resolvePersonalLink, async ({ context, body, request, reply }) => {
      const link = await requirePersonalLink(context, body.token);
      const session = await findRequestSession(context, request);
      const isParticipant =
        session && (await isAccountParticipant(context.database, link.eventId, session.userId));
      if (hasAllowedOrigin(context.config, request)) setLinkCookie(reply, context.config, link);
      return { eventId: link.eventId, principal: omitCredential(isParticipant ? session : link) };
    }),
    defineRoute(linkEndpoints.getSharedLink, ({ context, caller, params }) =>
      getSharedLink(context, caller, params.participantId),
    ),
    defineRoute(linkEndpoints.revokePersonalLinks, ({ context, caller, params }) =>
      revokePersonalLinks(context, caller, params.participantId),
    ),
    defineRoute(
      linkEndpoints.listLinkableParticipants,
      async ({ context, session, body, request }) => {
        const tokens = listRequestLinkTokens(context, request, body.tokens);
        return { participants: await listLinkableParticipants(context, session, tokens) };
      },
    ),
    defineRoute(linkEndpoints.linkParticipantToAccount, ({ context, session, body, request }) => {
      const tokens = listRequestLinkTokens(context, request, body.tokens);
      return linkParticipantToAccount(context, session, { ...body, tokens });
    }),
    defineRoute(linkEndpoints.transferLinkWrites, ({ context, session, body }) =>
      transferLinkWrites(context, session, body),
    ),
    defineRoute(linkEndpoints.mergeGuests, ({ context, caller, params, body }) =>
      mergeGuests(context, caller, params.participantId, body.duplicateParticipantId),
    ),
    defineRoute(linkEndpoints.getGroupLink, ({ context, caller }) => getGroupLink(context, caller)),
    defineRoute(linkEndpoints.enableGroupLink, ({ context, caller }) =>
      enableGroupLink(context, caller),
    ),
    defineRoute(linkEndpoints.replaceGroupLink, ({ context, caller }) =>
      enableGroupLink(context, caller, { shouldReplace: true }),
    ),
    defineRoute(linkEndpoints.disableGroupLink, ({ context, caller }) =>
      disableGroupLink(context, caller),
    ),
    defineRoute(linkEndpoints.resolveGroupLink, async ({ context, body, request }) => {
      const event = await requireEventPreview(context, body.token);
      const session = await findRequestSession(context, request);
      const isParticipant =
        session !== null &&
        (await isAccountParticipant(context.database, event.id, session.userId));
      return { event, isParticipant };
    }),
    defineRoute(linkEndpoints.joinEventWithName, ({ context, body, request }) =>
      joinEventWithName(context, request.ip, body),
    ),
    defineRoute(linkEndpoints.joinEventWithAccount, ({ context, session, body, request }) =>
      joinEventWithAccount(context, session, request.ip, body),
    ),
  ],
};
